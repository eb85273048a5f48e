import {
  canSuggestSqueezes,
  type CareReason,
  getCareReason,
  isSqueezeKind,
  toLocalDate,
} from '@plinth/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CareSheet } from '../../components/CareCard';
import { DiscreetContent } from '../../components/DiscreetContent';
import { Button, ErrorMessage, Header, IconButton, Screen } from '../../components/ui';
import { useAndroidBack } from '../../lib/hooks/useAndroidBack';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useNow } from '../../lib/hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore, useSettingsStore } from '../../state';
import { CheckHeader } from './components/CheckHeader';
import { DiscardSheet } from './components/DiscardSheet';
import { PainForm } from './components/PainForm';
import { SkipCheck } from './components/SkipCheck';
import { usePainDraft } from './usePainDraft';

export function PainCheckScreen({ navigation, route }: RootScreenProps<'PainCheck'>) {
  const { sessionId, hasStoppedForPain = false } = route.params;
  const now = useNow();
  const { history } = useHistoryStore();
  const isDiscreet = useSettingsStore().settings.discreet;
  const session = history.sessions.findLast(({ id }) => id === sessionId);
  const { draft, hasEdits, updateDraft, saveDraft, discardDraft } = usePainDraft(
    session?.id ?? null,
    hasStoppedForPain,
  );
  const [isScoreRequired, setIsScoreRequired] = useState(false);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const [careReason, setCareReason] = useState<CareReason | null>(null);
  const countsTowardHoldTarget =
    session?.status === 'completed' &&
    isSqueezeKind(session.kind) &&
    canSuggestSqueezes(history, now);

  function returnHome() {
    setCareReason(null);
    setIsDiscardRequested(false);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  const save = useAsyncAction('storage_failed', async (pain: number) => {
    const reason = getCareReason(await saveDraft(pain));
    if (reason) setCareReason(reason);
    else returnHome();
  });
  // After "It hurts" the check is mandatory, unless it cannot be saved.
  const canLeave = !hasStoppedForPain || save.hasFailed;

  function submitCheck() {
    Keyboard.dismiss();
    if (draft.pain === null) setIsScoreRequired(true);
    else save.run(draft.pain);
  }

  function discardCheck() {
    discardDraft();
    returnHome();
  }

  function requestLeave() {
    if (!canLeave) setIsScoreRequired(true);
    else if (hasEdits) setIsDiscardRequested(true);
    else discardCheck();
  }

  useAndroidBack(requestLeave);

  return (
    <Screen
      footer={
        <>
          {isScoreRequired && draft.pain === null && (
            <ErrorMessage message="Choose a number from 0 to 10 first." />
          )}
          {save.hasFailed && <ErrorMessage />}
          <Button
            label="Save"
            variant={isDiscreet ? 'secondary' : 'primary'}
            isLoading={save.isPending}
            onPress={submitCheck}
          />
        </>
      }
    >
      {session ? (
        <CheckHeader session={session} today={toLocalDate(now)} />
      ) : (
        <Header
          eyebrow="Right now"
          title={isDiscreet ? 'New entry' : 'Log pain'}
          action={canLeave && <IconButton icon="close" label="Cancel" onPress={requestLeave} />}
        />
      )}
      <DiscreetContent title="A few questions" isRequired={isScoreRequired}>
        <PainForm draft={draft} isAfterSession={session !== undefined} onChange={updateDraft} />
      </DiscreetContent>
      {session && canLeave && (
        <SkipCheck
          hasHoldTargetNote={countsTowardHoldTarget}
          isDiscreet={isDiscreet}
          onSkip={requestLeave}
        />
      )}
      {isDiscardRequested && (
        <DiscardSheet onDiscard={discardCheck} onClose={() => setIsDiscardRequested(false)} />
      )}
      {careReason && <CareSheet reason={careReason} onClose={returnHome} />}
    </Screen>
  );
}
