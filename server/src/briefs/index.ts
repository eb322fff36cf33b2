import type { Api } from "@allergy-diary/contract";
import { riskScore } from "@allergy-diary/domain";
import { formatsFor } from "@allergy-diary/locales/formats";
import { phrasesIn } from "@allergy-diary/locales/phrases";

export interface BriefOptions {
  dataDir: string;
  /** A GGUF file to use in place of the one that `npm run model` fetches into `dataDir`. */
  modelPath?: string | undefined;
  /** How many threads the model may use. */
  modelThreads?: number | undefined;
  /** Told about the model's state, and never about a request. */
  report?: (message: string) => void;
}

export interface BriefService {
  write(request: Api["BriefRequest"]): Promise<Api["BriefText"]>;
  close(): Promise<void>;
}

export function createBriefService({ report }: BriefOptions): BriefService {
  report?.("Briefs come from the phrase writer.");
  return {
    async write({ language, days, sensitivities }) {
      const say = phrasesIn(language);
      const today = days.find(({ offset }) => offset === 0)?.conditions;
      const risk = today && riskScore({ aqi: null, dustMiteRisk: null, ...today }, sensitivities);
      const text = risk
        ? say("morning.risk", { band: say(`band.${risk.band}`), score: formatsFor(language).number(risk.score, 1) })
        : say("morning.noRisk");
      return { text, writer: "phrases" };
    },
    async close() {},
  };
}
