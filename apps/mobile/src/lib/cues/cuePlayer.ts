import { type Cue, HAPTIC_PULSE_OFFSETS_MS, isAudioEnabled, type Settings } from '@plinth/domain';

import type { Services } from '../services';
import type { CueSounds } from '../services/cues';

/** No method throws or rejects: a failed cue is recorded and the session continues. */
export interface CuePlayer {
  preloadSounds: () => void;
  playCue: (cue: Cue) => void;
  cancelPulses: () => void;
  releaseSounds: () => void;
}

export function createCuePlayer(
  { audio, haptics, crashLogger }: Services,
  getSettings: () => Settings,
): CuePlayer {
  let sounds: Promise<CueSounds> | null = null;
  let pulseTimeoutIds: ReturnType<typeof setTimeout>[] = [];

  const recordAudioError = (error: unknown) => crashLogger.recordError('audio_failed', error);
  const recordHapticsError = (error: unknown) => crashLogger.recordError('haptics_failed', error);

  function loadSounds(): Promise<CueSounds> {
    sounds ??= audio.loadCueSounds().catch((error: unknown) => {
      // The next cue tries to load them again.
      sounds = null;
      throw error;
    });
    return sounds;
  }

  function playPulse() {
    haptics.playPulse().catch(recordHapticsError);
  }

  function cancelPulses() {
    pulseTimeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
    pulseTimeoutIds = [];
  }

  function playPattern(cue: Cue) {
    // Every pattern starts at offset 0. A timer would delay that pulse by a frame.
    const [, ...laterOffsets] = HAPTIC_PULSE_OFFSETS_MS[cue];
    playPulse();
    pulseTimeoutIds = laterOffsets.map((offsetMs) => setTimeout(playPulse, offsetMs));
  }

  return {
    cancelPulses,
    preloadSounds() {
      loadSounds().catch(recordAudioError);
    },
    playCue(cue) {
      const settings = getSettings();
      cancelPulses();
      if (settings.haptics) playPattern(cue);
      if (isAudioEnabled(settings)) {
        loadSounds()
          .then((cueSounds) => cueSounds.playSound(cue, settings.volume))
          .catch(recordAudioError);
      }
    },
    releaseSounds() {
      sounds?.then((cueSounds) => cueSounds.releasePlayers()).catch(recordAudioError);
      sounds = null;
    },
  };
}
