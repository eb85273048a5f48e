import {
  createScreening,
  addScreening,
  getNextLesson,
  getReadingList,
  getReadingMinutes,
  getTemplateSeconds,
  getWeekTemplates,
  INITIAL_HOLD_SECONDS,
  isSeverePain,
  needsClearanceNote,
  type ScreeningAnswers,
  type Track,
} from '@plinth/domain';

import { CareCard } from '../../../components/CareCard';
import { ClearanceNote } from '../../../components/ClearanceNote';
import {
  BulletList,
  DelayedButton,
  Card,
  ErrorMessage,
  Header,
  Heading,
  ListRow,
  Screen,
  Section,
  TopBar,
} from '../../../components/ui';
import { formatMinutes } from '../../../lib/format/numbers';
import { useAsyncAction } from '../../../lib/hooks/useAsyncAction';
import { useNow } from '../../../lib/hooks/useNow';
import { useHistoryStore, useLessonStore } from '../../../state';
import { ANSWER_LABELS, QUESTION_PAGES } from '../questions';
import { describeReasons, formatAnswer } from '../resultText';
import { RetakeChanges } from './RetakeChanges';
import { TrackCard } from './TrackCard';

interface ResultStepProps {
  answers: ScreeningAnswers;
  onEditPage: (pageIndex: number) => void;
  onSaved: () => void;
  onBack: () => void;
  onCancel?: () => void;
}

function getFirstWeekMeanSeconds(track: Track): number {
  const durations = getWeekTemplates(track, 1).map((template) =>
    getTemplateSeconds(template, INITIAL_HOLD_SECONDS),
  );
  return durations.reduce((sum, seconds) => sum + seconds) / durations.length;
}

export function ResultStep({ answers, onEditPage, onSaved, onBack, onCancel }: ResultStepProps) {
  const now = useNow();
  const { history, saveScreening } = useHistoryStore();
  const { readLessonIds } = useLessonStore();
  const previousScreening = history.screenings.at(-1);
  const screening = createScreening(answers, now);
  const resultingHistory = addScreening(history, screening);
  const firstLesson = getNextLesson(getReadingList(resultingHistory, now), readLessonIds);
  const save = useAsyncAction('storage_failed', async () => {
    await saveScreening(createScreening(answers, Date.now()));
    onSaved();
  });

  return (
    <Screen
      topBar={<TopBar onBack={onBack} onCancel={onCancel} eyebrow="From your answers" />}
      footer={
        <>
          {save.hasFailed && <ErrorMessage />}
          <DelayedButton label="Save and continue" isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <Header title="Your track" />
      {isSeverePain(answers.painScore) && <CareCard reason="severePain" />}
      <TrackCard history={resultingHistory} now={now} />
      {needsClearanceNote(resultingHistory, now) && <ClearanceNote />}
      <Card>
        <Heading variant="eyebrow" color="secondary">
          Why
        </Heading>
        <BulletList items={describeReasons(answers)} />
      </Card>
      {previousScreening ? (
        <RetakeChanges previous={previousScreening} screening={screening} />
      ) : (
        <ListRow
          icon="time-outline"
          title={`Twice a day, about ${formatMinutes(getFirstWeekMeanSeconds(screening.track))}`}
          subtitle="8 weeks. The first is free."
        />
      )}
      {firstLesson && (
        <ListRow
          icon="book-outline"
          title={`Read first: ${firstLesson.title}`}
          subtitle={`${getReadingMinutes(firstLesson)} min, in the Lessons tab`}
        />
      )}
      <Section title="Your answers · tap to change">
        {QUESTION_PAGES.flatMap((page, pageIndex) =>
          page.answerKeys.map((key) => (
            <ListRow
              key={key}
              title={ANSWER_LABELS[key]}
              subtitle={formatAnswer(answers, key)}
              onPress={() => onEditPage(pageIndex)}
            />
          )),
        )}
      </Section>
    </Screen>
  );
}
