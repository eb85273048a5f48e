import { PHASES, runScript, type ScriptStep } from '../../test/playerScript';
import { type Cue, CUES, getTransitionCue, HAPTIC_PULSE_OFFSETS_MS, listSessionCues } from './cues';

it.each<[Cue | null, string, ScriptStep, ScriptStep]>([
  ['squeeze', 'the first phase starts', ['tick', -1], ['tick', 0]],
  [null, 'a phase continues', ['tick', 1], ['tick', 2]],
  ['release', 'a phase is skipped', ['tick', 1], ['skip', 2]],
  ['breatheOut', 'a stall passes over two phases', ['tick', 4], ['tick', 13]],
  ['release', 'a phase resumes', ['pause', 6], ['resume', 60]],
  [null, 'a phase is skipped while paused', ['pause', 1], ['skip', 2]],
  [null, 'the app returns to the foreground', ['leave', 1], ['return', 60]],
  ['end', 'the last phase ends', ['tick', 19], ['tick', 20]],
  [null, 'the user stops early', ['tick', 4], ['stop', 6]],
])('plays %s when %s', (expectedCue, _description, firstStep, secondStep) => {
  expect(getTransitionCue(runScript(firstStep), runScript(firstStep, secondStep))).toBe(
    expectedCue,
  );
});

it('lists each cue of a session once', () => {
  expect(listSessionCues(PHASES)).toEqual(['squeeze', 'release', 'breatheOut', 'end']);
});

it('has a distinct haptic pattern for each cue', () => {
  expect(new Set(CUES.map((cue) => HAPTIC_PULSE_OFFSETS_MS[cue].join())).size).toBe(CUES.length);
});

it.each(CUES)('starts the haptic pattern of %s at offset 0', (cue) => {
  expect(HAPTIC_PULSE_OFFSETS_MS[cue][0]).toBe(0);
});
