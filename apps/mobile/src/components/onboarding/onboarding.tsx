import { newId, useCreateProfile } from "@allergy-diary/data";
import {
  localTimestamp,
  type Point,
  profileSchema,
  roundPoint,
  type Sensitivity,
  toggleSensitivity,
} from "@allergy-diary/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RestoreLink } from "~/components/backup/restore-link";
import { HomePlacePicker } from "~/components/places/home-place-picker";
import { PrivacyPromises } from "~/components/privacy/privacy-promises";
import { Disclaimer } from "~/components/settings/disclaimer";
import { LanguageChoice } from "~/components/settings/language-choice";
import { Button } from "~/components/ui/button";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { requestNotificationPermission } from "~/lib/notifications";
import { NotificationPreview } from "./notification-preview";
import { SensitivityList } from "./sensitivity-list";
import { StepFrame } from "./step-frame";

const STEPS = ["welcome", "sensitivities", "place", "privacy", "notifications"] as const;

export function Onboarding() {
  const { t, i18n } = useTranslation(["onboarding", "common"]);
  const language = useLanguage();
  const createProfile = useCreateProfile(useDatabase());
  const [index, setIndex] = useState(0);
  const [disclaimerAcceptedAt, setDisclaimerAcceptedAt] = useState("");
  const [sensitivities, setSensitivities] = useState<Sensitivity[]>([]);
  const [home, setHome] = useState<Point & { name: string }>();
  const [diaryInBriefs, setDiaryInBriefs] = useState(true);
  const next = () => setIndex(index + 1);

  function accept() {
    setDisclaimerAcceptedAt(localTimestamp(new Date()));
    next();
  }

  function finish(notify: boolean) {
    const point = home && roundPoint(home);
    const place = { homeLat: point?.lat, homeLon: point?.lon, homeName: home?.name };
    const answers = {
      language,
      sensitivities,
      diaryInBriefs,
      disclaimerAcceptedAt,
      notifyBrief: notify,
      notifyInsights: notify,
    };
    createProfile.mutate(profileSchema.parse({ id: newId(), ...answers, ...place }), { onError: showWriteFailure });
  }

  const steps = {
    welcome: {
      content: (
        <>
          <Disclaimer />
          <LanguageChoice onChange={(chosen) => void i18n.changeLanguage(chosen)} />
          <RestoreLink />
        </>
      ),
      footer: <Button label={t("welcome.accept")} onPress={accept} />,
    },
    sensitivities: {
      content: (
        <SensitivityList
          chosen={sensitivities}
          onToggle={(type) => setSensitivities(toggleSensitivity(sensitivities, type))}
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
          onChoose={(place) => {
            setHome(place);
            next();
          }}
        />
      ),
      footer: (
        <Button look="secondary" label={home ? t("place.keep", { name: home.name }) : t("later")} onPress={next} />
      ),
    },
    privacy: {
      content: <PrivacyPromises diaryInBriefs={diaryInBriefs} onDiaryInBriefsChange={setDiaryInBriefs} />,
      footer: <Button label={t("common:actions.continue")} onPress={next} />,
    },
    notifications: {
      content: <NotificationPreview />,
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
      onBack={() => setIndex(index - 1)}
    >
      {steps[step].content}
    </StepFrame>
  );
}
