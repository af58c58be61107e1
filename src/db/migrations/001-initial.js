const ADD_NEW_DURATION = `
  INSERT INTO daily_totals (local_date, total_sec) VALUES (new.local_date, new.duration_sec)
  ON CONFLICT (local_date) DO UPDATE SET total_sec = total_sec + new.duration_sec;`;

const SUBTRACT_OLD_DURATION = `
  UPDATE daily_totals SET total_sec = total_sec - old.duration_sec WHERE local_date = old.local_date;
  DELETE FROM daily_totals WHERE local_date = old.local_date AND total_sec = 0;`;

// Timestamps are ISO 8601 text in UTC. Every foreign key has an index, so a delete never scans a child table.
export const initialMigration = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  color TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  priority TEXT NOT NULL CHECK (priority IN ('low', 'medium', 'high', 'urgent')),
  category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
  due_at TEXT,
  reminder_offset_min INTEGER CHECK (reminder_offset_min >= 0),
  status TEXT NOT NULL CHECK (status IN ('open', 'done')),
  completed_at TEXT,
  estimate_min INTEGER CHECK (estimate_min > 0),
  repeat_rule TEXT CHECK (repeat_rule IN ('daily', 'weekly', 'biweekly', 'monthly')),
  repeat_days INTEGER NOT NULL CHECK (repeat_days BETWEEN 0 AND 127),
  repeat_anchor_at TEXT,
  has_successor INTEGER NOT NULL CHECK (has_successor IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT NOT NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 5000),
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
) STRICT;
CREATE INDEX tasks_by_status ON tasks (status, completed_at);
CREATE INDEX tasks_by_category ON tasks (category_id);
CREATE INDEX tasks_with_reminder ON tasks (status, due_at) WHERE reminder_offset_min IS NOT NULL;

CREATE TABLE subtasks (
  id TEXT PRIMARY KEY,
  task_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  position INTEGER NOT NULL CHECK (position >= 0),
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX subtasks_by_task ON subtasks (task_id, done);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('pomodoro', 'stopwatch')),
  started_at TEXT NOT NULL,
  ended_at TEXT NOT NULL,
  duration_sec INTEGER NOT NULL CHECK (duration_sec >= 0),
  completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
  local_date TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_task ON sessions (task_id, duration_sec);
CREATE INDEX sessions_by_date ON sessions (local_date, started_at);

-- Written only by the triggers below. Streaks span the whole history, and read one row a day here.
CREATE TABLE daily_totals (
  local_date TEXT PRIMARY KEY,
  total_sec INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER sessions_after_insert AFTER INSERT ON sessions
  BEGIN ${ADD_NEW_DURATION} END;
CREATE TRIGGER sessions_after_update AFTER UPDATE OF local_date, duration_sec ON sessions
  BEGIN ${SUBTRACT_OLD_DURATION} ${ADD_NEW_DURATION} END;
CREATE TRIGGER sessions_after_delete AFTER DELETE ON sessions
  BEGIN ${SUBTRACT_OLD_DURATION} END;

CREATE TABLE laps (
  id TEXT PRIMARY KEY,
  session_id TEXT REFERENCES sessions (id) ON DELETE CASCADE,
  "index" INTEGER NOT NULL CHECK ("index" >= 0),
  split_ms INTEGER NOT NULL CHECK (split_ms >= 0),
  total_ms INTEGER NOT NULL CHECK (total_ms >= 0)
) STRICT;
CREATE INDEX laps_by_session ON laps (session_id, "index");

CREATE TABLE alarms (
  id TEXT PRIMARY KEY,
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  label TEXT NOT NULL CHECK (length(label) <= 60),
  repeat_days INTEGER NOT NULL CHECK (repeat_days BETWEEN 0 AND 127),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  sound TEXT NOT NULL,
  vibrate INTEGER NOT NULL CHECK (vibrate IN (0, 1)),
  snooze_min INTEGER NOT NULL CHECK (snooze_min BETWEEN 1 AND 30),
  task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  scheduled_ids TEXT NOT NULL CHECK (json_valid(scheduled_ids)),
  next_fire_at TEXT,
  paused_until TEXT,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX alarms_by_task ON alarms (task_id);

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) <= 120),
  color TEXT NOT NULL,
  pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
  task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  body TEXT NOT NULL CHECK (length(body) <= 20000),
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX notes_by_recency ON notes (pinned, updated_at);
CREATE INDEX notes_by_task ON notes (task_id);

CREATE TABLE todos (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX todos_by_creation ON todos (created_at);

CREATE TABLE calendar_events (
  id TEXT PRIMARY KEY,
  task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  due_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX calendar_events_by_task ON calendar_events (task_id);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('light', 'dark', 'system')),
  accent TEXT NOT NULL DEFAULT 'blue',
  focus_min INTEGER NOT NULL DEFAULT 25 CHECK (focus_min BETWEEN 5 AND 120),
  short_break_min INTEGER NOT NULL DEFAULT 5 CHECK (short_break_min BETWEEN 1 AND 30),
  long_break_min INTEGER NOT NULL DEFAULT 15 CHECK (long_break_min BETWEEN 5 AND 60),
  rounds_before_long INTEGER NOT NULL DEFAULT 4 CHECK (rounds_before_long BETWEEN 2 AND 8),
  auto_start_next INTEGER NOT NULL DEFAULT 0 CHECK (auto_start_next IN (0, 1)),
  week_start TEXT NOT NULL DEFAULT 'mon' CHECK (week_start IN ('mon', 'sun')),
  daily_goal_min INTEGER NOT NULL DEFAULT 120 CHECK (daily_goal_min BETWEEN 5 AND 720),
  language TEXT NOT NULL DEFAULT 'system',
  last_exported_at TEXT,
  snapshot_fingerprint TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE timer_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  mode TEXT NOT NULL DEFAULT 'pomodoro' CHECK (mode IN ('pomodoro', 'stopwatch')),
  phase TEXT NOT NULL DEFAULT 'focus' CHECK (phase IN ('focus', 'shortBreak', 'longBreak')),
  round INTEGER NOT NULL DEFAULT 1 CHECK (round >= 1),
  phase_ends_at TEXT,
  paused_remaining_sec INTEGER CHECK (paused_remaining_sec >= 0),
  task_id TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  session_id TEXT,
  phase_started_at TEXT,
  phase_length_sec INTEGER CHECK (phase_length_sec > 0),
  has_cycle_interaction INTEGER NOT NULL DEFAULT 0 CHECK (has_cycle_interaction IN (0, 1)),
  stopwatch_started_at TEXT,
  stopwatch_resumed_at TEXT,
  stopwatch_accumulated_ms INTEGER NOT NULL DEFAULT 0 CHECK (stopwatch_accumulated_ms >= 0),
  CHECK (phase_ends_at IS NULL OR stopwatch_resumed_at IS NULL)
) STRICT;
INSERT INTO timer_state (id) VALUES (1);
`;
