import type { ErrorCode } from '../services/crashLogger';

/** A Hermes frame: `    at save (address at index.bundle:1:2345)` or `    at map (native)`. */
const STACK_FRAME_PATTERN = /^ {4}at .+ \((native|.+:\d+:\d+)\)$/;

function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || typeof error.stack !== 'string') return [];
  // The stack starts with the message, and a line of the message can look like a frame.
  const lines = error.stack.replace(error.message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new error with `code` as its message and only the stack frames of `error`, whose other
 * properties can contain user input. If `error` has no frames, the result has those of this call.
 */
export function scrubError(code: ErrorCode, error: unknown): Error {
  const scrubbedError = new Error(code);
  const frames = getStackFrames(error);
  if (frames.length > 0) scrubbedError.stack = [`Error: ${code}`, ...frames].join('\n');
  return scrubbedError;
}
