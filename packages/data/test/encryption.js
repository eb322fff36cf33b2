/** Makes a Node connection read and write SQLCipher 4's format, as the phone does. */
export const KEY = `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${"5a".repeat(32)}'"`;
