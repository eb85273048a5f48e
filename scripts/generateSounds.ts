/** Synthesises the cue sounds in apps/mobile/assets/sounds. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Cue } from '@plinth/domain';
import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/assets/sounds');
const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.7 * 32_767;
const OVERTONE_GAIN = 0.18;

const PITCH_HZ = { E4: 329.63, G4: 392, A4: 440, C5: 523.25, E5: 659.25, G5: 783.99, C6: 1046.5 };

/** Times are in seconds. The pitch glides linearly from `startHz` to `endHz`. */
interface Tone {
  start: number;
  duration: number;
  attack: number;
  startHz: number;
  endHz: number;
}

function createNote(start: number, duration: number, pitchHz: number): Tone {
  return { start, duration, attack: 0.015, startHz: pitchHz, endHz: pitchHz };
}

const CUE_TONES: Record<Cue, Tone[]> = {
  squeeze: [createNote(0, 0.3, PITCH_HZ.C5), createNote(0.12, 0.45, PITCH_HZ.G5)],
  release: [createNote(0, 0.4, PITCH_HZ.E5), createNote(0.2, 0.7, PITCH_HZ.A4)],
  rest: [createNote(0, 0.6, PITCH_HZ.E4)],
  breatheIn: [{ start: 0, duration: 1.4, attack: 0.7, startHz: PITCH_HZ.G4, endHz: PITCH_HZ.C5 }],
  breatheOut: [{ start: 0, duration: 1.7, attack: 0.2, startHz: PITCH_HZ.C5, endHz: PITCH_HZ.E4 }],
  end: [PITCH_HZ.C5, PITCH_HZ.E5, PITCH_HZ.G5, PITCH_HZ.C6].map((pitchHz, index) =>
    createNote(index * 0.18, 1.1, pitchHz),
  ),
};

function getToneSample({ start, duration, attack, startHz, endHz }: Tone, time: number): number {
  const elapsed = time - start;
  if (elapsed < 0 || elapsed > duration) return 0;

  const gain =
    elapsed < attack ? elapsed / attack : ((duration - elapsed) / (duration - attack)) ** 2;
  const meanHz = startHz + ((endHz - startHz) * elapsed) / (2 * duration);
  const angle = 2 * Math.PI * meanHz * elapsed;
  return gain * (Math.sin(angle) + OVERTONE_GAIN * Math.sin(2 * angle));
}

function renderSamples(tones: Tone[]): number[] {
  const duration = Math.max(...tones.map((tone) => tone.start + tone.duration));
  const samples = Array.from({ length: Math.ceil(duration * SAMPLE_RATE) }, (_, index) =>
    tones.reduce((sum, tone) => sum + getToneSample(tone, index / SAMPLE_RATE), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [cue, tones] of Object.entries(CUE_TONES)) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', renderSamples(tones));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${cue}.wav`), wave.toBuffer());
}
