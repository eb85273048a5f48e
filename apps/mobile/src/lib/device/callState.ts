import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { callStateModule } from '../../../modules/call-state';
import type { CallState } from '../services';
import type { CrashLogger } from '../services/crashLogger';
import { AUDIO_MODE } from './audio';

/** `AVAudioSession.InterruptionType.began`. */
const INTERRUPTION_BEGAN = 1;
/** `AudioManager.MODE_NORMAL`. Every higher mode is a state of a phone or VoIP call. */
const AUDIO_MODE_NORMAL = 0;
const POLL_INTERVAL_MS = 500;

async function activateAmbientSession(): Promise<void> {
  // The mode comes first: activating the default category would stop other apps' audio.
  await setAudioModeAsync(AUDIO_MODE);
  await setIsAudioActiveAsync(true);
}

/**
 * iOS reports a call as an interruption of an active audio session, and in discreet mode no sound
 * activates one. The session stays active after `remove`: deactivating it would stop the end cue,
 * and an idle ambient session does not affect other apps.
 */
function observeAudioInterruptions(onCall: () => void, onError: (error: unknown) => void) {
  const subscriptions = [
    callStateModule.addListener('onAudioInterruption', ({ interruptionType }) => {
      if (interruptionType === INTERRUPTION_BEGAN) onCall();
    }),
    // Suspension deactivates the session. After an interruption, expo-audio reactivates it.
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') activateAmbientSession().catch(onError);
    }),
  ];
  activateAmbientSession().catch(onError);
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

/**
 * Android's audio mode reveals a call without a permission; a listener for it needs API level 31.
 * A call that is already in progress at the first reading is not reported.
 */
function pollAudioMode(onCall: () => void, onError: (error: unknown) => void) {
  let previousMode: number | null = null;
  let isRemoved = false;

  async function readAudioMode() {
    const mode = await callStateModule.getAudioMode();
    if (isRemoved) return;
    if (previousMode !== null && mode !== previousMode && mode > AUDIO_MODE_NORMAL) onCall();
    previousMode = mode;
    setTimeout(() => void readAudioMode().catch(onError), POLL_INTERVAL_MS);
  }

  readAudioMode().catch(onError);
  return {
    remove() {
      isRemoved = true;
    },
  };
}

export function createCallState(crashLogger: CrashLogger): CallState {
  const observeCalls = Platform.OS === 'ios' ? observeAudioInterruptions : pollAudioMode;
  return {
    addCallListener: (listener) =>
      observeCalls(listener, (error) => crashLogger.recordError('audio_failed', error)),
  };
}
