import { type Entry, upgradeEntry, upgradeMedicine } from "@allergy-diary/domain";
import type { SqlDriver } from "./connection";

export type Migration = string | ((driver: SqlDriver) => Promise<void>);

const countsAsChange = (table: string) =>
  ["insert", "update", "delete"]
    .map(
      (event) =>
        `CREATE TRIGGER ${table}_${event} AFTER ${event} ON ${table} BEGIN UPDATE revision SET number = number + 1; END;`,
    )
    .join("\n");

const remembersDeletions = (table: string) => `
  CREATE TRIGGER ${table}_deleted AFTER DELETE ON ${table}
  BEGIN INSERT INTO deletions VALUES ('${table}', old.id); END;
  CREATE TRIGGER ${table}_returned AFTER INSERT ON ${table}
  BEGIN DELETE FROM deletions WHERE source = '${table}' AND id = new.id; END;`;

async function toVersion2(driver: SqlDriver) {
  await driver.exec(`
    CREATE TABLE medicines (
      id TEXT AS (json_extract(record, '$.id')) STORED NOT NULL UNIQUE,
      record TEXT NOT NULL
    );
    CREATE TABLE remedies (
      id TEXT AS (json_extract(record, '$.id')) STORED NOT NULL UNIQUE,
      record TEXT NOT NULL
    );
    CREATE TABLE deletions (
      source TEXT NOT NULL,
      id TEXT NOT NULL,
      PRIMARY KEY (source, id)
    ) WITHOUT ROWID;
    ${["medicines", "remedies"].map(countsAsChange).join("\n")}
    ${["entries", "remedies"].map(remembersDeletions).join("\n")}
    INSERT OR IGNORE INTO tags (record)
    SELECT json_object('id', key, 'label', value, 'isDefault', json('true'))
    FROM json_each('{"bedding": "Bedding", "dampRoom": "Damp room", "sleepingAway": "Slept away"}');
  `);
  const rows = await driver.all<{ record: string }>("SELECT record FROM entries", []);
  const changed = rows.flatMap(({ record }) => {
    const upgraded = JSON.stringify(upgradeEntry(JSON.parse(record) as Entry));
    return upgraded === record ? [] : upgraded;
  });
  await driver.run(
    "INSERT INTO entries (record) SELECT value FROM json_each(?) WHERE true ON CONFLICT DO UPDATE SET record = excluded.record",
    [`[${changed.join()}]`],
  );
}

const notesUnsaved = (table: string) =>
  ["insert", "update", "delete"]
    .map((event) => {
      const id = table !== "entries" ? "''" : event === "delete" ? "old.id" : "new.id";
      return `CREATE TRIGGER ${table}_unsaved_${event} AFTER ${event} ON ${table} BEGIN
        DELETE FROM unsaved WHERE source = '${table}' AND id = ${id};
        INSERT INTO unsaved (source, id) VALUES ('${table}', ${id});
      END;`;
    })
    .join("\n");

async function toVersion3(driver: SqlDriver) {
  for (const { record } of await driver.all<{ record: string }>("SELECT record FROM medicines", [])) {
    const upgraded = JSON.stringify(upgradeMedicine(JSON.parse(record) as object));
    await driver.run("UPDATE medicines SET record = ? WHERE record = ?", [upgraded, record]);
  }
  // In the profile, the tags that the report leaves out go into backups.
  await driver.exec(`
    UPDATE profile SET record = json_set(record, '$.leftOutTags', json(value -> '$.leftOutTags'))
    FROM app_state WHERE key = 'reportChoices';
    UPDATE app_state SET value = json_remove(value, '$.leftOutTags') WHERE key = 'reportChoices';
  `);
  await driver.exec(`
    -- What has changed since the last backup file: each entry, and each other table. A number is never used twice.
    CREATE TABLE unsaved (
      number INTEGER PRIMARY KEY AUTOINCREMENT,
      source TEXT NOT NULL,
      id TEXT NOT NULL,
      UNIQUE (source, id)
    );
    INSERT INTO unsaved (source, id)
    SELECT 'entries', id FROM entries LEFT JOIN app_state ON key = 'backup'
    WHERE entries.rowid > coalesce(value ->> '$.backedUpThrough', 0)
      OR julianday(record ->> '$.updatedAt') > julianday(value ->> '$.lastAt');
    UPDATE app_state SET value = json_object('lastAt', value ->> '$.lastAt', 'dismissedThrough', 0) WHERE key = 'backup';
    ${["profile", "entries", "tags", "medicines", "remedies", "places"].map(notesUnsaved).join("\n")}
    CREATE INDEX entries_with_cold ON entries (day) WHERE record ->> 'ill';
    CREATE TRIGGER places_deleted AFTER DELETE ON places
    BEGIN INSERT INTO deletions VALUES ('places', old.provider_id); END;
    CREATE TRIGGER places_returned AFTER INSERT ON places
    BEGIN DELETE FROM deletions WHERE source = 'places' AND id = new.provider_id; END;
    CREATE TRIGGER remedies_deleted_elsewhere AFTER DELETE ON remedies
    BEGIN INSERT OR IGNORE INTO deletions SELECT 'remedies', value FROM json_each(old.record, '$.sameAs'); END;
    CREATE TRIGGER remedies_returned_elsewhere AFTER INSERT ON remedies
    BEGIN DELETE FROM deletions WHERE source = 'remedies' AND id IN (SELECT value FROM json_each(new.record, '$.sameAs')); END;
  `);
}

/**
 * Migration n is at index n − 1. A released one is never edited: add another.
 * Each row holds its record as JSON, and SQLite derives the columns that are searched.
 */
export const MIGRATIONS: readonly Migration[] = [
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
  toVersion2,
  toVersion3,
];
