import {
  expandPhases,
  getHoldTargetSeconds,
  getTemplate,
  type PlayerState,
  toSessionRecord,
} from '@plinth/domain';
import { useState } from 'react';

import { Button, EmptyState, Screen } from '../../components/ui';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useServices } from '../../lib/services';
import type { RootScreenProps } from '../../navigation/routes';
import { useHistoryStore, useOnboardingStore, useSettingsStore } from '../../state';
import { CueIntroduction } from './components/CueIntroduction';
import { GuidedPlayer } from './components/GuidedPlayer';
import { leaveWithoutSession } from './leaveWithoutSession';

export function PlayerScreen({ navigation, route }: RootScreenProps<'Player'>) {
  const { createId, crashLogger } = useServices();
  const { history, saveCheckpoint, saveSession } = useHistoryStore();
  const { hasSeenCueIntroduction, completeCueIntroduction } = useOnboardingStore();
  const { discreet } = useSettingsStore().settings;
  // Fixed at mount: a second tap on another template changes the route's params, not the session.
  const [{ id, template, weekIndex, phases }] = useState(() => {
    const template = getTemplate(route.params.templateId);
    const phases = expandPhases(template, getHoldTargetSeconds(history, Date.now()));
    return { id: createId(), template, weekIndex: route.params.weekIndex, phases };
  });
  const [unsavedState, setUnsavedState] = useState<PlayerState | null>(null);
  const details = { id, templateId: template.id, kind: template.kind, weekIndex, discreet };

  function recordCheckpoint(state: PlayerState) {
    const session = toSessionRecord(state, details);
    if (!session) return;
    saveCheckpoint(session).catch((error: unknown) =>
      crashLogger.recordError('storage_failed', error),
    );
  }

  const ending = useAsyncAction('storage_failed', async (state: PlayerState) => {
    const session = toSessionRecord(state, details);
    if (!session) {
      leaveWithoutSession(navigation, state);
      return;
    }
    await saveSession(session).catch((error: unknown) => {
      setUnsavedState(state);
      throw error;
    });
    navigation.replace('PainCheck', {
      sessionId: id,
      hasStoppedForPain: state.endReason === 'pain',
    });
  });

  if (!hasSeenCueIntroduction) {
    return (
      <CueIntroduction
        phases={phases}
        onBack={() => navigation.goBack()}
        onContinue={completeCueIntroduction}
      />
    );
  }
  if (unsavedState) {
    return (
      <Screen
        footer={
          <>
            <Button
              label="Try again"
              isLoading={ending.isPending}
              onPress={() => ending.run(unsavedState)}
            />
            <Button
              label="Leave anyway"
              variant="text"
              onPress={() => leaveWithoutSession(navigation, unsavedState)}
            />
          </>
        }
      >
        <EmptyState
          icon="alert-circle-outline"
          title="Your session didn’t save"
          message="It isn’t lost yet. Check that your phone has free space, then try again."
        />
      </Screen>
    );
  }
  return (
    <GuidedPlayer
      template={template}
      phases={phases}
      endMessage="What you’ve done so far is saved as a partial session."
      onCheckpoint={recordCheckpoint}
      onEnd={ending.run}
    />
  );
}
