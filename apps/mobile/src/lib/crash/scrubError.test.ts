import fc from 'fast-check';

import { scrubError } from './scrubError';

const FRAMES = [
  '    at insertPainLog (address at index.android.bundle:1:48213)',
  '    at map (native)',
  '    at anonymous (address at /var/containers/Bundle/Plinth.app/main.jsbundle:1:977)',
];
const SCRUBBED_STACK = ['Error: storage_failed', ...FRAMES].join('\n');

function buildHermesError(message: string): Error {
  const error = new Error(message);
  error.stack = [`Error: ${message}`, ...FRAMES].join('\n');
  return error;
}

it('replaces the message with the code', () => {
  const error = buildHermesError('sore after cycling');

  expect(scrubError('storage_failed', error).message).toBe('storage_failed');
});

it('keeps exactly the stack frames for any multi-line message', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'grapheme' })), (noteLines) => {
      const error = buildHermesError(`Invalid note: ${noteLines.join('\n')}`);

      expect(scrubError('storage_failed', error).stack).toBe(SCRUBBED_STACK);
    }),
    { seed: 1 },
  );
});

it('drops a message line that has the format of a frame', () => {
  const error = buildHermesError('Invalid note: leaked\n    at the gym (Monday 18:30:00)');

  expect(scrubError('storage_failed', error).stack).toBe(SCRUBBED_STACK);
});

it('drops the original message from the stack after the message is reassigned', () => {
  const error = buildHermesError('leaked\nat work 10:30');
  error.message = 'Insert failed';

  expect(scrubError('storage_failed', error).stack).toBe(SCRUBBED_STACK);
});

it('keeps the frames of an error with an empty message', () => {
  expect(scrubError('storage_failed', buildHermesError('')).stack).toBe(SCRUBBED_STACK);
});

it.each([null, undefined, 7, 'text'])('uses the frames of the caller for the value %p', (value) => {
  expect(scrubError('storage_failed', value).stack).toContain(__filename);
});

it('leaves the original error unchanged', () => {
  const error = buildHermesError('sore after cycling');

  scrubError('storage_failed', error);

  expect(error.stack).toBe(buildHermesError('sore after cycling').stack);
});
