import type { Api } from "@allergy-diary/contract";
import type { Language } from "@allergy-diary/domain";
import { morningFacts, readRequest, weeklyFacts } from "@allergy-diary/domain/brief";
import { morningStatements } from "./morning";
import { weeklyStatements } from "./weekly";
import { type Statement, wordingIn } from "./wording";

/** A brief's facts, each as a sentence. It holds no text of the request's but tag placeholders. */
export interface Draft {
  kind: Api["BriefRequest"]["kind"];
  language: Language;
  statements: Statement[];
}

export function draftBrief(request: Api["BriefRequest"]): Draft {
  const { kind, language, units = "metric" } = request;
  const [input, wording] = [readRequest(request), wordingIn(language, units)];
  const statements =
    kind === "morning"
      ? morningStatements(morningFacts(input), wording)
      : weeklyStatements(weeklyFacts(input), wording);
  return { kind, language, statements: [...statements] };
}

export const textOf = ({ statements }: Draft) => statements.map(({ text }) => text).join(" ");
