import Sqlite from "better-sqlite3-multiple-ciphers";
import { phone, phoneState } from "../support/phone";

// `sqlFault` is called with each statement before it runs, and may throw.
phoneState(() => ({ hasSqlCipher: true, sqlFault: () => undefined }));

export const defaultDatabaseDirectory = `${phone.folder}/documents/SQLite`;

/** A real SQLite file, in SQLCipher 4's format once it is given a key. */
export async function openDatabaseAsync(name) {
  const connection = new Sqlite(`${defaultDatabaseDirectory}/${name}`);
  connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  const checked = (statement) => (phone.sqlFault(statement), statement);
  return {
    execAsync: async (script) => void connection.exec(checked(script)),
    runAsync: async (statement, params) => connection.prepare(checked(statement)).run(params),
    async getAllAsync(statement, params) {
      if (statement === "PRAGMA cipher_version") return phone.hasSqlCipher ? [{ cipher_version: "4" }] : [];
      return JSON.parse(JSON.stringify(connection.prepare(checked(statement)).all(params)));
    },
    closeAsync: async () => void connection.close(),
  };
}
