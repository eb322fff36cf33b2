import { localTimestamp, roundPoint, toggleSensitivity } from "@allergy-diary/domain";
import { useEffect, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FoundCopyNotice, RestoreLinks } from "~/components/backup/restore-links";
import { HomePlacePicker } from "~/components/places/home-place-picker";
import { usePlaceName } from "~/components/places/use-place-name";
import { PrivacyPromises } from "~/components/privacy/privacy-promises";
import { ReminderOffer } from "~/components/reminder/reminder-rows";
import { Disclaimer } from "~/components/settings/disclaimer";
import { LanguageChoice } from "~/components/settings/language-choice";
import { Button } from "~/components/ui/button";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { requestNotificationPermission } from "~/lib/notifications";
import { finishOnboarding, NO_ANSWERS, type OnboardingAnswers, onboardingAnswers } from "./answers";
import { NotificationPreview } from "./notification-preview";
import { SensitivityList } from "./sensitivity-list";
import { StepFrame } from "./step-frame";

const STEPS = ["welcome", "sensitivities", "place", "privacy", "notifications"] as const;

function Steps({ saved }: { saved: OnboardingAnswers }) {
  const { t, i18n } = useTranslation(["onboarding", "common"]);
  const db = useDatabase();
  const language = useLanguage();
  const [answers, setAnswers] = useState(saved);
  const { index, sensitivities, home, diaryInBriefs, reminder } = answers;
  const homeName = usePlaceName(home);

  function answer(changes: Partial<OnboardingAnswers>) {
    setAnswers((current) => ({ ...current, ...changes }));
  }
  const next = () => answer({ index: index + 1 });
  const accept = () => answer({ index: index + 1, disclaimerAcceptedAt: localTimestamp(new Date()) });
  const finish = (notify: boolean) => void finishOnboarding(db, answers, language, notify).catch(showWriteFailure);

  useEffect(() => {
    // They are still on screen if this fails, and the last step says so if it cannot store them.
    if (answers !== saved) onboardingAnswers.write(db, answers).catch(() => undefined);
  }, [db, answers, saved]);
  useLayoutEffect(() => {
    if (answers.language) void i18n.changeLanguage(answers.language);
  }, [i18n, answers.language]);

  const steps = {
    welcome: {
      content: (
        <>
          <FoundCopyNotice />
          <Disclaimer />
          <RestoreLinks />
          <LanguageChoice onChange={(chosen) => answer({ language: chosen })} />
        </>
      ),
      footer: <Button label={t("welcome.accept")} onPress={accept} />,
    },
    sensitivities: {
      content: (
        <SensitivityList
          chosen={sensitivities}
          onToggle={(type) => answer({ sensitivities: toggleSensitivity(sensitivities, type) })}
        />
      ),
      footer:
        sensitivities.length > 0 ? (
          <Button label={t("common:actions.continue")} onPress={next} />
        ) : (
          <Button look="secondary" label={t("sensitivities.unsure")} onPress={next} />
        ),
    },
    place: {
      content: (
        <HomePlacePicker
          onChoose={(place) => answer({ index: index + 1, home: { ...roundPoint(place), name: place.name } })}
        />
      ),
      footer: (
        <Button look="secondary" label={home ? t("place.keep", { name: homeName }) : t("later")} onPress={next} />
      ),
    },
    privacy: {
      content: (
        <PrivacyPromises
          diaryInBriefs={diaryInBriefs}
          onDiaryInBriefsChange={(chosen) => answer({ diaryInBriefs: chosen })}
        />
      ),
      footer: <Button label={t("common:actions.continue")} onPress={next} />,
    },
    notifications: {
      content: (
        <>
          <NotificationPreview />
          <ReminderOffer value={reminder} onChange={(chosen) => answer({ reminder: chosen })} />
        </>
      ),
      footer: (
        <>
          <Button
            label={t("notifications.allow")}
            onPress={() => void requestNotificationPermission().then(finish, () => finish(false))}
          />
          <Button look="secondary" label={t("later")} onPress={() => finish(false)} />
        </>
      ),
    },
  };

  const step = STEPS[index] ?? "welcome";
  return (
    <StepFrame
      key={step}
      index={index}
      count={STEPS.length}
      title={t(`${step}.title`)}
      body={t(`${step}.body`)}
      footer={steps[step].footer}
      onBack={() => answer({ index: index - 1 })}
    >
      {steps[step].content}
    </StepFrame>
  );
}

/** Goes on where it was left, also after a restart. */
export function Onboarding() {
  const db = useDatabase();
  const [saved, setSaved] = useState<OnboardingAnswers>();
  useEffect(() => void onboardingAnswers.read(db).then(setSaved, () => setSaved(NO_ANSWERS)), [db]);
  return saved ? <Steps saved={saved} /> : null;
}
