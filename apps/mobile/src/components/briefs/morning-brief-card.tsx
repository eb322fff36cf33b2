import { clockTimeOf, homeOf, localDay } from "@allergy-diary/domain";
import { dueMorning } from "@allergy-diary/domain/brief";
import { useTranslation } from "react-i18next";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { BriefCard } from "./brief-card";

export function MorningBriefCard() {
  const { t } = useTranslation("briefs");
  const formats = useFormats();
  const profile = useProfile();
  const now = useNow();
  const tooEarly = dueMorning(profile, now) ? null : t("notYet.morning", { time: formats.time(profile.briefTime) });
  return (
    <BriefCard
      period={{ kind: "morning", periodStart: localDay(now) }}
      dateOf={({ createdAt }) => formats.time(clockTimeOf(createdAt))}
      notDue={homeOf(profile) ? tooEarly : t("needsHome")}
    />
  );
}
