import type { Cue } from '@plinth/domain';

/** One preloaded player for each cue. */
export interface CueSounds {
  playSound(cue: Cue, volume: number): Promise<void>;
  releasePlayers(): void;
}

export interface Audio {
  loadCueSounds(): Promise<CueSounds>;
}

export interface Haptics {
  playPulse(): Promise<void>;
}
