import { appState, type Database, newId, putProfile } from "@allergy-diary/data";
import { type Language, type Point, profileSchema, type Sensitivity } from "@allergy-diary/domain";
import type { ReminderChoice } from "~/components/reminder/reminder-rows";

export interface OnboardingAnswers {
  /** The step that is showing. */
  index: number;
  /** Absent while it follows the phone. */
  language?: Language;
  disclaimerAcceptedAt?: string;
  sensitivities: Sensitivity[];
  home?: Point & { name: string };
  diaryInBriefs: boolean;
  reminder: ReminderChoice;
}

export const NO_ANSWERS: OnboardingAnswers = {
  index: 0,
  sensitivities: [],
  diaryInBriefs: true,
  reminder: { notifyReminder: true, reminderTime: profileSchema.shape.reminderTime.parse(undefined) },
};

export const onboardingAnswers = appState("onboarding", NO_ANSWERS);

/** Makes the profile, which takes the place of the answers. */
export function finishOnboarding(db: Database, answers: OnboardingAnswers, language: Language, notify: boolean) {
  const { home, reminder } = answers;
  return db.transaction(async (sql) => {
    const profile = profileSchema.parse({
      ...answers,
      id: newId(),
      language,
      homeLat: home?.lat,
      homeLon: home?.lon,
      homeName: home?.name,
      notifyBrief: notify,
      notifyInsights: notify,
      notifyReminder: notify && reminder.notifyReminder,
      reminderTime: reminder.reminderTime,
    });
    await putProfile(sql, profile);
    await onboardingAnswers.write(sql, NO_ANSWERS);
  });
}
