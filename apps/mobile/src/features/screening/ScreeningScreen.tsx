import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../../lib/hooks/useAndroidBack';
import type { RootScreenProps } from '../../navigation/routes';
import { QuestionsStep } from './components/QuestionsStep';
import { ResultStep } from './components/ResultStep';
import { StopStep } from './components/StopStep';
import { type AnswerDraft, isDraftComplete } from './draft';
import { QUESTION_PAGES } from './questions';

const LAST_PAGE_INDEX = QUESTION_PAGES.length - 1;

export function ScreeningScreen({ navigation, route }: RootScreenProps<'Screening' | 'Retake'>) {
  const [draft, setDraft] = useState<AnswerDraft>({});
  const [step, setStep] = useState<'questions' | 'stop' | 'result'>('questions');
  const [pageIndex, setPageIndex] = useState(0);
  // True once a page was reopened from the result; Continue then returns straight to the result.
  const [isReviewing, setIsReviewing] = useState(false);
  const isRetake = route.name === 'Retake';
  const cancelRetake = isRetake ? () => navigation.goBack() : undefined;
  const showPreviousPage = pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined;

  function reopenPage(index: number) {
    setIsReviewing(true);
    setPageIndex(index);
    setStep('questions');
  }

  function reopenLastPage() {
    reopenPage(LAST_PAGE_INDEX);
    setIsReviewing(false);
  }

  function showNextStep() {
    if (isDraftComplete(draft) && (isReviewing || pageIndex === LAST_PAGE_INDEX)) {
      setStep(draft.hasBleedingOrFever ? 'stop' : 'result');
    } else {
      setPageIndex(pageIndex + 1);
    }
  }

  function leaveScreening() {
    // After the first screening the navigator replaces this screen by itself.
    if (isRetake) navigation.popTo('Tabs', { screen: 'Home' });
  }

  useAndroidBack(step === 'questions' ? showPreviousPage : reopenLastPage);

  // The questions stay mounted below the later steps, so their inputs keep their state.
  return (
    <>
      <View aria-hidden={step !== 'questions'} style={StyleSheet.absoluteFill}>
        <QuestionsStep
          draft={draft}
          pageIndex={pageIndex}
          onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))}
          onPageChange={setPageIndex}
          onContinue={showNextStep}
          onBack={showPreviousPage}
          onCancel={cancelRetake}
        />
      </View>
      {step !== 'questions' && isDraftComplete(draft) && (
        <View style={StyleSheet.absoluteFill}>
          {step === 'stop' ? (
            <StopStep onBack={reopenLastPage} onContinue={() => setStep('result')} />
          ) : (
            <ResultStep
              answers={draft}
              onEditPage={reopenPage}
              onSaved={leaveScreening}
              onBack={reopenLastPage}
              onCancel={cancelRetake}
            />
          )}
        </View>
      )}
    </>
  );
}
