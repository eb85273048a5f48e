/** The only text that accompanies stack frames in a crash report. */
export type ErrorCode =
  | 'audio_failed'
  | 'billing_failed'
  | 'export_failed'
  | 'haptics_failed'
  | 'keep_awake_failed'
  | 'reminders_failed'
  | 'render_failed'
  | 'screen_privacy_failed'
  | 'startup_failed'
  | 'storage_failed'
  | 'uncaught_error'
  | 'unhandled_rejection';

export interface CrashLogger {
  recordError(code: ErrorCode, error: unknown): void;
}
