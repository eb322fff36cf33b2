import { localDay } from "@allergy-diary/domain";
import { dueMorning, morningConditions } from "@allergy-diary/domain/brief";
import { daysAhead } from "@allergy-diary/domain/places";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useCachedForecast, useShownPlace } from "~/components/places/use-shown-place";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { BriefCard } from "./brief-card";

export function MorningBriefCard() {
  const { t } = useTranslation("briefs");
  const formats = useFormats();
  const profile = useProfile();
  const now = useNow();
  const place = useShownPlace();
  const forecast = useCachedForecast(place);
  const shown = useMemo(() => {
    const period = { kind: "morning", periodStart: localDay(now) } as const;
    return { period, conditions: morningConditions(period, daysAhead(forecast ?? [], now)) };
  }, [forecast, now]);
  const tooEarly = dueMorning(profile, now) ? null : t("notYet.morning", { time: formats.time(profile.briefTime) });
  return (
    <BriefCard
      {...shown}
      aboutOf={() => place?.name ?? ""}
      unavailable={place ? null : t("needsHome")}
      tooEarly={tooEarly}
    />
  );
}
