const USAGE = `Usage:
  diary analyse FILE...
  diary export --format csv|text|html [--language de] [--no-notes] [--from DAY] [--to DAY] [--whole-diary] FILE
  diary import [--date COLUMN] [--time COLUMN] [--severity COLUMN] [--values "WORD=0,WORD=5"]
               [--tags COLUMN] [--note COLUMN] [--date-order dmy|mdy] FILE`;

const commands = new Map([
  ["analyse", () => import("./analyse")],
  ["export", () => import("./export")],
  ["import", () => import("./import")],
]);

const [name = "", ...args] = process.argv.slice(2);
try {
  const command = await commands.get(name)?.();
  if (!command) throw new Error(USAGE);
  await command.run(args);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

export {};
