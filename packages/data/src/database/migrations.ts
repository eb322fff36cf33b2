/**
 * Migration n is at index n − 1. A released one is never edited: add another.
 * Each row holds its record as JSON, and SQLite derives the columns that are searched.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE profile (
    record TEXT NOT NULL,
    slot INTEGER NOT NULL UNIQUE DEFAULT 1
  );
  CREATE TABLE entries (
    id TEXT AS (json_extract(record, '$.id')) STORED NOT NULL UNIQUE,
    day TEXT AS (substr(json_extract(record, '$.loggedAt'), 1, 10)) STORED NOT NULL,
    moment REAL AS (julianday(json_extract(record, '$.loggedAt'))) STORED,
    severity INTEGER AS (json_extract(record, '$.severity')) STORED NOT NULL CHECK (severity BETWEEN 0 AND 5),
    record TEXT NOT NULL
  );
  CREATE INDEX entries_in_order ON entries (day, moment, id, severity);
  CREATE TABLE tags (
    id TEXT AS (json_extract(record, '$.id')) STORED NOT NULL UNIQUE,
    record TEXT NOT NULL
  );
  CREATE TABLE conditions (
    date TEXT AS (json_extract(record, '$.date')) STORED NOT NULL,
    lat REAL AS (json_extract(record, '$.lat')) STORED NOT NULL,
    lon REAL AS (json_extract(record, '$.lon')) STORED NOT NULL,
    record TEXT NOT NULL,
    UNIQUE (date, lat, lon)
  );
  CREATE TABLE places (
    provider_id TEXT AS (json_extract(record, '$.providerId')) STORED NOT NULL UNIQUE,
    record TEXT NOT NULL
  );
  CREATE TABLE briefs (
    kind TEXT AS (json_extract(record, '$.kind')) STORED NOT NULL,
    period_start TEXT AS (json_extract(record, '$.periodStart')) STORED NOT NULL,
    record TEXT NOT NULL,
    UNIQUE (kind, period_start)
  );
  CREATE TABLE app_state (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
  -- Counts changes to the diary, so that a stored analysis is known to be current without reading it all.
  CREATE TABLE revision (number INTEGER NOT NULL);
  INSERT INTO revision VALUES (0);
  CREATE TRIGGER entries_insert AFTER INSERT ON entries BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER entries_update AFTER UPDATE ON entries BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER entries_delete AFTER DELETE ON entries BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER tags_insert AFTER INSERT ON tags BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER tags_update AFTER UPDATE ON tags BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER tags_delete AFTER DELETE ON tags BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER conditions_insert AFTER INSERT ON conditions BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER conditions_update AFTER UPDATE ON conditions BEGIN UPDATE revision SET number = number + 1; END;
  CREATE TRIGGER conditions_delete AFTER DELETE ON conditions BEGIN UPDATE revision SET number = number + 1; END;
  INSERT INTO tags (record)
  SELECT json_object('id', key, 'label', value, 'isDefault', json('true'), 'removed', json('false'))
  FROM json_each('{
    "outdoors": "Outdoors", "pets": "Pets", "dust": "Dust", "cleaning": "Cleaning", "smoke": "Smoke",
    "openWindow": "Open window", "exercise": "Exercise", "scent": "Perfume"
  }');
  `,
];
