import { type Entry, entrySchema, type Profile, profileSchema } from "@allergy-diary/domain";

/** Someone in Luxembourg who has finished onboarding. */
export const sampleProfile = (changes: Partial<Profile> = {}) =>
  profileSchema.parse({
    id: "profile",
    sensitivities: ["grass"],
    homeLat: 49.6,
    homeLon: 6.1,
    homeName: "Luxembourg",
    language: "en",
    notifyBrief: true,
    notifyInsights: true,
    disclaimerAcceptedAt: "2026-01-01T08:00:00+01:00",
    ...changes,
  });

export const sampleEntry = (loggedAt: string, severity: Entry["severity"], changes: Partial<Entry> = {}) =>
  entrySchema.parse({
    id: `entry-${loggedAt}`,
    loggedAt,
    severity,
    createdAt: loggedAt,
    updatedAt: loggedAt,
    ...changes,
  });
