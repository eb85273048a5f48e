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
import { formatDuration } from '../../lib/format/numbers';
import { useAndroidBack } from '../../lib/hooks/useAndroidBack';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useNow } from '../../lib/hooks/useNow';
import { useServices } from '../../lib/services';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore, useSettingsStore } from '../../state';
import { DiscardSheet } from './components/DiscardSheet';
import { type PainDraft, PainForm } from './components/PainForm';
import { SkipCheck } from './components/SkipCheck';

export function PainCheckScreen({ navigation, route }: RootScreenProps<'PainCheck'>) {
  const { sessionId, hasStoppedForPain = false } = route.params;
  const now = useNow();
  const { history, savePainLog } = useHistoryStore();
  const isDiscreet = useSettingsStore().settings.discreet;
  const [painLogId] = useState(useServices().createId);
  const [edits, setEdits] = useState<Partial<PainDraft>>({});
  const [isScoreRequired, setIsScoreRequired] = useState(false);
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const [careReason, setCareReason] = useState<CareReason | null>(null);

  const session = history.sessions.findLast(({ id }) => id === sessionId);
  const draft: PainDraft = {
    pain: null,
    flags: hasStoppedForPain ? ['pain'] : [],
    effort: null,
    note: '',
    ...edits,
  };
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
    const loggedAt = Date.now();
    const localDate = toLocalDate(loggedAt);
    const note = draft.note.trim();
    const painLog = { ...draft, id: painLogId, sessionId, loggedAt, localDate, pain, note };
    await savePainLog(painLog);
    const reason = getCareReason(painLog);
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

  function requestLeave() {
    if (!canLeave) setIsScoreRequired(true);
    else if (Object.keys(edits).length > 0) setIsDiscardRequested(true);
    else returnHome();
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
        <Header
          eyebrow={`${session.status === 'partial' ? 'Partial session' : 'Session'} saved · ${formatDuration(session.practisedSeconds)}`}
          title="How was it?"
        />
      ) : (
        <Header
          eyebrow="Right now"
          title={isDiscreet ? 'New entry' : 'Log pain'}
          action={canLeave && <IconButton icon="close" label="Cancel" onPress={requestLeave} />}
        />
      )}
      <DiscreetContent title="A few questions">
        <PainForm
          draft={draft}
          isAfterSession={session !== undefined}
          onChange={(changes) => setEdits((current) => ({ ...current, ...changes }))}
        />
      </DiscreetContent>
      {session && canLeave && (
        <SkipCheck
          hasHoldTargetNote={countsTowardHoldTarget}
          isDiscreet={isDiscreet}
          onSkip={requestLeave}
        />
      )}
      {isDiscardRequested && (
        <DiscardSheet onDiscard={returnHome} onClose={() => setIsDiscardRequested(false)} />
      )}
      {careReason && <CareSheet reason={careReason} onClose={returnHome} />}
    </Screen>
  );
}
