const CAUSES_FOLLOWED = 3;
const FRAMES_KEPT = 3;
const CODE_FIELDS = ["name", "reason", "kind", "code", "status"];
const STORAGE_FAULTS =
  /disk is full|database is locked|not a database|image is malformed|disk I\/O error|unable to open database|constraint failed|no such (table|column)|no space left/i;
const FRAME = /^\s+at (?:async )?([\w$.<>]+) .*:(\d+:\d+)\)?$/gm;

function describeOne(error: Partial<Error>) {
  const message = String(error.message);
  const codes = CODE_FIELDS.map((field) => String(Reflect.get(error, field) ?? "")).filter((code) =>
    /^\w+$/.test(code),
  );
  const frames = [...String(error.stack).replace(message, "").matchAll(FRAME)].slice(0, FRAMES_KEPT);
  return [
    [...codes, ...(message.match(STORAGE_FAULTS)?.slice(0, 1) ?? [])].join(", "),
    ...frames.map(([, name, position]) => `  at ${name} ${position}`),
  ];
}

/** What kind of error it was and where in the code, with its causes. Never its message, which could quote the diary. */
export function describeError(error: unknown) {
  const chain: Partial<Error>[] = [];
  for (let link = error; link && typeof link === "object" && chain.length < CAUSES_FOLLOWED; link = chain.at(-1)?.cause)
    chain.push(link);
  return chain.flatMap(describeOne).join("\n") || typeof error;
}

/** The part of a description that means something without the source code. */
export const withoutFrames = (description: string) => description.replace(/\n {2}at .*/g, "");
