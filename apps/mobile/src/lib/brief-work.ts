import type { Database } from "@allergy-diary/data";
import { type BriefLink, writeDueBriefs } from "@allergy-diary/data/briefs";
import type { Profile } from "@allergy-diary/domain";
import { onlineManager } from "@tanstack/react-query";
import { api } from "./api";
import { i18n } from "./i18n";
import { notifyDaily } from "./notifications";

const RETRY_STEP_MS = 1500;

const link: BriefLink = {
  api,
  isOnline: () => onlineManager.isOnline(),
  pause: (retry) => new Promise((resolve) => setTimeout(resolve, retry * RETRY_STEP_MS)),
};

/** It rejects only if the diary cannot be read or written, and then the brief stays due for the next call. */
export const catchUpBriefs = (db: Database) => writeDueBriefs(db, link, new Date());

// The system starts the task only when there is a network, and may not run timers during it.
export const writeBriefsUnattended = (db: Database) =>
  writeDueBriefs(db, { api, isOnline: () => true, pause: async () => {}, unattended: true }, new Date());

export function scheduleMorningNotice(profile: Pick<Profile, "notifyBrief" | "briefTime" | "language">) {
  const t = i18n.getFixedT(profile.language, "briefs");
  const words = { title: t("notice.title"), body: t("notice.body"), logLabel: t("notice.log") };
  return notifyDaily(profile.notifyBrief ? { ...words, href: "/", time: profile.briefTime } : null);
}
