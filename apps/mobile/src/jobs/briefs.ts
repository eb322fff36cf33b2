import { type BriefLink, keepBrief, readDuePeriod } from "@allergy-diary/data/briefs";
import { type Brief, localDay } from "@allergy-diary/domain";
import { dueMorning } from "@allergy-diary/domain/brief";
import { api } from "~/session/api";
import { unitsOf } from "~/lib/i18n";
import { useShownBriefsStore } from "~/stores/shown-briefs-store";
import { analyse } from "./analysis";
import { readHomeCard } from "./home-card";
import type { Job, Run } from "./job";

const RETRY_STEP_MS = 1500;

function linkFor(kind: Brief["kind"], run: Run): BriefLink {
  const isUnattended = run.causes.has("background");
  return {
    api,
    unitsOf,
    isUnattended,
    isOnline: run.isOnline,
    isShown: () => useShownBriefsStore.getState().onScreen[kind],
    forecast: async () => (await readHomeCard(run)).days,
    analysis: () => analyse(run),
    async pause(retry) {
      // The system may not run timers during the background task.
      if (!isUnattended) await new Promise((resolve) => setTimeout(resolve, retry * RETRY_STEP_MS));
    },
  };
}

/** Each kind is a job of its own, so that one brief never waits for the other. */
export const briefJob = (kind: Brief["kind"]): Job => ({
  name: `${kind}Brief`,
  follows: "conditions",
  dueOn: ({ profile, bursts, forecastAt, showings, now }) => [
    profile.language,
    profile.units,
    profile.sensitivities,
    profile.diaryInBriefs && bursts,
    showings[kind],
    ...(kind === "morning" ? [forecastAt, dueMorning(profile, now)?.periodStart] : [localDay(now)]),
  ],
  async run(run) {
    const period = await readDuePeriod(run.db, kind, run.profile, new Date());
    if (!period || (kind === "morning" && !(await readHomeCard(run)).point)) return;
    await keepBrief(run.db, linkFor(kind, run), period, new Date());
  },
});
