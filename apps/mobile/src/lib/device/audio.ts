import { type Cue, CUES } from '@plinth/domain';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import breatheIn from '../../../assets/sounds/breatheIn.wav';
import breatheOut from '../../../assets/sounds/breatheOut.wav';
import end from '../../../assets/sounds/end.wav';
import release from '../../../assets/sounds/release.wav';
import rest from '../../../assets/sounds/rest.wav';
import squeeze from '../../../assets/sounds/squeeze.wav';
import type { Audio, CueSounds } from '../services/cues';

const SOUND_ASSETS: Record<Cue, number> = { squeeze, release, rest, breatheIn, breatheOut, end };

/** Obeys silent mode and mixes with other apps' audio. */
export const AUDIO_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' } as const;

function createCueSounds(): CueSounds {
  const players = new Map(
    CUES.map((cue) => [
      cue,
      createAudioPlayer(SOUND_ASSETS[cue], { keepAudioSessionActive: true }),
    ]),
  );
  return {
    async playSound(cue, volume) {
      // A player that has finished stays at the end of its sound.
      await players.get(cue)?.seekTo(0);
      // `releasePlayers` may have run during the seek.
      const player = players.get(cue);
      if (!player) return;
      player.volume = volume;
      player.play();
    },
    releasePlayers() {
      for (const player of players.values()) {
        // On Android, `release` alone leaves the player in the module's registry.
        player.remove();
        player.release();
      }
      players.clear();
    },
  };
}

export function createAudio(): Audio {
  let isAudioModeSet = false;
  return {
    async loadCueSounds() {
      // Set once: on Android each call also resets the system's audio mode and speakerphone flag.
      if (!isAudioModeSet) {
        await setAudioModeAsync(AUDIO_MODE);
        isAudioModeSet = true;
      }
      return createCueSounds();
    },
  };
}
