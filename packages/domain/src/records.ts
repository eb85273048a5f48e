/** The stored records. Timestamps are epoch milliseconds. */

export const GOALS = ['postSurgery', 'exertionLeak', 'urgency', 'painTension'] as const;
export type Goal = (typeof GOALS)[number];

export const TRACKS = ['strengthen', 'balanced', 'releaseFirst'] as const;
export type Track = (typeof TRACKS)[number];

export const SESSION_KINDS = ['strengthen', 'release', 'mixed'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const PAIN_FLAGS = ['pain', 'burning', 'bleeding'] as const;
export type PainFlag = (typeof PAIN_FLAGS)[number];

export type PlanId = 'monthly' | 'annual';

/** The device's calendar date when a record began, as `yyyy-MM-dd`. Sorts as a string. */
export type LocalDate = string;

/** Every field but `id` and `disclaimerAcceptedAt` is null until the first screening. */
export interface Profile {
  id: string;
  disclaimerAcceptedAt: number;
  goal: Goal | null;
  weeksSinceSurgery: number | null;
  track: Track | null;
  screenedAt: number | null;
}

export interface ScreeningAnswers {
  goal: Goal;
  weeksSinceSurgery: number | null;
  painScore: number;
  hasSittingPain: boolean;
  hasUrinationPain: boolean;
  hasEjaculationPain: boolean;
  hasExercisePain: boolean;
  hasDifficultyRelaxing: boolean;
  hasBleedingOrFever: boolean;
}

export interface Screening {
  screenedAt: number;
  localDate: LocalDate;
  answers: ScreeningAnswers;
  track: Track;
}

export interface Session {
  id: string;
  templateId: string;
  kind: SessionKind;
  weekIndex: number;
  startedAt: number;
  endedAt: number;
  localDate: LocalDate;
  status: 'completed' | 'partial';
  plannedSeconds: number;
  practisedSeconds: number;
  longestHoldSec: number;
  discreet: boolean;
}

export interface PainLog {
  id: string;
  sessionId: string | null;
  loggedAt: number;
  localDate: LocalDate;
  pain: number;
  flags: PainFlag[];
  effort: number | null;
  note: string;
}

/** Each array is ordered oldest first. */
export interface PracticeHistory {
  screenings: Screening[];
  sessions: Session[];
  painLogs: PainLog[];
}

export interface LessonRead {
  lessonId: string;
  readAt: number;
}

export interface Settings {
  discreet: boolean;
  sound: boolean;
  haptics: boolean;
  /** From 0 to 1. */
  volume: number;
  /** Up to three `HH:mm` values. */
  reminderTimes: string[];
}

export interface Entitlement {
  premium: boolean;
  plan: PlanId | 'none';
  /** Null on Google Play, which gives the client no expiry date. */
  expiresAt: number | null;
  checkedAt: number;
}
