export const DATABASE_NAME = 'plinth.db';

const VERSION_1 = `
CREATE TABLE profile (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  id TEXT NOT NULL,
  disclaimer_accepted_at INTEGER NOT NULL,
  goal TEXT CHECK (goal IN ('postSurgery', 'exertionLeak', 'urgency', 'painTension')),
  weeks_since_surgery INTEGER CHECK (weeks_since_surgery >= 0),
  track TEXT CHECK (track IN ('strengthen', 'balanced', 'releaseFirst')),
  screened_at INTEGER
) STRICT;

CREATE TABLE screening (
  id INTEGER PRIMARY KEY,
  screened_at INTEGER NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  track TEXT NOT NULL CHECK (track IN ('strengthen', 'balanced', 'releaseFirst'))
) STRICT;

CREATE TABLE screening_answer (
  id TEXT PRIMARY KEY,
  screening_id INTEGER NOT NULL REFERENCES screening (id) ON DELETE CASCADE,
  screened_at INTEGER NOT NULL,
  question_key TEXT NOT NULL,
  value TEXT NOT NULL CHECK (json_valid(value)),
  UNIQUE (screening_id, question_key)
) STRICT;

CREATE TABLE session (
  id TEXT PRIMARY KEY,
  template_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('strengthen', 'release', 'mixed')),
  week_index INTEGER NOT NULL CHECK (week_index BETWEEN 1 AND 8),
  started_at INTEGER NOT NULL,
  ended_at INTEGER NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  status TEXT NOT NULL CHECK (status IN ('completed', 'partial')),
  planned_seconds INTEGER NOT NULL CHECK (planned_seconds > 0),
  practised_seconds INTEGER NOT NULL CHECK (practised_seconds BETWEEN 0 AND planned_seconds),
  longest_hold_sec INTEGER NOT NULL CHECK (longest_hold_sec >= 0),
  discreet INTEGER NOT NULL CHECK (discreet IN (0, 1))
) STRICT;

CREATE INDEX session_started_at ON session (started_at);

CREATE TABLE pain_log (
  id TEXT PRIMARY KEY,
  session_id TEXT REFERENCES session (id) ON DELETE CASCADE,
  logged_at INTEGER NOT NULL,
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  pain INTEGER NOT NULL CHECK (pain BETWEEN 0 AND 10),
  flags TEXT NOT NULL CHECK (json_type(flags) = 'array'),
  effort INTEGER CHECK (effort BETWEEN 1 AND 5),
  note TEXT NOT NULL CHECK (length(note) <= 280)
) STRICT;

CREATE INDEX pain_log_logged_at ON pain_log (logged_at);
CREATE INDEX pain_log_session_id ON pain_log (session_id);

CREATE TABLE lesson_read (
  lesson_id TEXT PRIMARY KEY,
  read_at INTEGER NOT NULL
) STRICT;

CREATE TABLE settings (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  discreet INTEGER NOT NULL CHECK (discreet IN (0, 1)),
  sound INTEGER NOT NULL CHECK (sound IN (0, 1)),
  haptics INTEGER NOT NULL CHECK (haptics IN (0, 1)),
  volume REAL NOT NULL CHECK (volume BETWEEN 0 AND 1),
  reminder_times TEXT NOT NULL
    CHECK (json_type(reminder_times) = 'array' AND json_array_length(reminder_times) <= 3)
) STRICT;

CREATE TABLE entitlement (
  singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
  premium INTEGER NOT NULL CHECK (premium IN (0, 1)),
  plan TEXT NOT NULL CHECK (plan IN ('monthly', 'annual', 'none')),
  expires_at INTEGER,
  checked_at INTEGER NOT NULL
) STRICT;
`;

/** `MIGRATIONS[n]` upgrades schema version n to n + 1. Append only: every entry is released. */
export const MIGRATIONS: readonly string[] = [VERSION_1];
