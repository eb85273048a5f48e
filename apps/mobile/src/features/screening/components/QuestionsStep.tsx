import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, ErrorMessage, ProgressBar, Screen, Text, TopBar } from '../../../components/ui';
import { useAnnouncement } from '../../../lib/hooks/useAnnouncement';
import { useServices } from '../../../lib/services';
import { type AnswerDraft, countAnsweredPages } from '../draft';
import { QUESTION_PAGES } from '../questions';
import { QuestionView } from './QuestionView';

interface QuestionsStepProps {
  draft: AnswerDraft;
  pageIndex: number;
  onChange: (changes: AnswerDraft) => void;
  onPageChange: (pageIndex: number) => void;
  /** Called only when the current page is answered. */
  onContinue: () => void;
  onBack?: () => void;
  onCancel?: () => void;
}

export function QuestionsStep(props: QuestionsStepProps) {
  const { draft, pageIndex, onChange, onPageChange, onContinue, onBack, onCancel } = props;
  const { Pager } = useServices();
  const [rejectedPageIndex, setRejectedPageIndex] = useState<number | null>(null);
  const answeredPageCount = countAnsweredPages(draft);
  const isAnswered = pageIndex < answeredPageCount;
  const isAnswerRequired = !isAnswered && rejectedPageIndex === pageIndex;
  const page = QUESTION_PAGES[pageIndex];
  const hasOwnErrorMessage = page?.answerKeys.includes('weeksSinceSurgery');
  const position = `${pageIndex + 1} of ${QUESTION_PAGES.length}`;

  useAnnouncement(page?.question ?? '');

  function submitPage() {
    if (!isAnswered) {
      setRejectedPageIndex(pageIndex);
      return;
    }
    Keyboard.dismiss();
    onContinue();
  }

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar onBack={onBack} onCancel={onCancel}>
          <ProgressBar
            ratio={(pageIndex + 1) / QUESTION_PAGES.length}
            label={`Question ${position}`}
            style={styles.fill}
          />
          <Text aria-hidden variant="eyebrow" color="secondary">
            {position}
          </Text>
        </TopBar>
      }
      footer={
        <>
          {isAnswerRequired && !hasOwnErrorMessage && (
            <ErrorMessage message="Answer everything on this page to continue." />
          )}
          <Button label="Continue" onPress={submitPage} />
        </>
      }
    >
      <Pager pageIndex={pageIndex} maxPageIndex={answeredPageCount} onPageChange={onPageChange}>
        {QUESTION_PAGES.map((questionPage, index) => (
          <View
            key={questionPage.question}
            collapsable={false}
            aria-hidden={index !== pageIndex}
            style={styles.page}
          >
            <QuestionView
              page={questionPage}
              draft={draft}
              isAnswerRequired={isAnswerRequired && index === pageIndex}
              onChange={onChange}
            />
          </View>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
