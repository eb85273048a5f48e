import { GOALS } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { ScrollView, StyleSheet } from 'react-native';

import { PainScale } from '../../../components/PainScale';
import { Card, ChoiceCard, Heading, Text, useIsNarrowWindow } from '../../../components/ui';
import { GOAL_LABELS } from '../../../lib/format/labels';
import type { AnswerDraft } from '../draft';
import { ANSWER_LABELS, type AnswerKey, GOAL_DESCRIPTIONS, type QuestionPage } from '../questions';
import { SurgeryInput } from './SurgeryInput';
import { YesNoInput } from './YesNoInput';

interface QuestionViewProps {
  page: QuestionPage;
  draft: AnswerDraft;
  isAnswerRequired: boolean;
  onChange: (changes: AnswerDraft) => void;
}

function AnswerInput({
  answerKey,
  page,
  draft,
  isAnswerRequired,
  onChange,
}: QuestionViewProps & { answerKey: AnswerKey }) {
  switch (answerKey) {
    case 'goal':
      return GOALS.map((goal) => (
        <ChoiceCard
          key={goal}
          title={GOAL_LABELS[goal]}
          description={GOAL_DESCRIPTIONS[goal]}
          isSelected={draft.goal === goal}
          onPress={() => onChange({ goal })}
        />
      ));
    case 'weeksSinceSurgery':
      return (
        <SurgeryInput
          weekCount={draft.weeksSinceSurgery}
          isAnswerRequired={isAnswerRequired}
          onChange={(weeksSinceSurgery) => onChange({ weeksSinceSurgery })}
        />
      );
    case 'painScore':
      return (
        <PainScale
          score={draft.painScore ?? null}
          onChange={(painScore) => onChange({ painScore })}
        />
      );
    default:
      return (
        <YesNoInput
          label={page.answerKeys.length > 1 ? ANSWER_LABELS[answerKey] : undefined}
          answer={draft[answerKey]}
          onChange={(answer) => onChange({ [answerKey]: answer })}
        />
      );
  }
}

export function QuestionView(props: QuestionViewProps) {
  const { question, scope, purpose, answerKeys } = props.page;
  const isNarrow = useIsNarrowWindow();
  return (
    <ScrollView
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Card surface="inverse">
        <Heading variant={isNarrow ? 'title' : 'titleLarge'}>{question}</Heading>
        <Text variant={isNarrow ? 'caption' : 'body'} color="secondary">
          {scope}
        </Text>
      </Card>
      {answerKeys.map((answerKey) => (
        <AnswerInput key={answerKey} answerKey={answerKey} {...props} />
      ))}
      <Text variant="caption" color="secondary">
        <Text variant="captionStrong" color="secondary">
          Why we ask:{' '}
        </Text>
        {purpose}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
