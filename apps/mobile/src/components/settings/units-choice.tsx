import { UNIT_SYSTEMS } from "@allergy-diary/domain";
import { measuresFor, QUANTITIES } from "@allergy-diary/locales/formats";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useLanguage } from "~/hooks/use-formats";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";

const OPTIONS = ["phone", ...UNIT_SYSTEMS] as const;

export function UnitsChoice() {
  const { t } = useTranslation("today");
  const language = useLanguage();
  const setProfile = useProfileSetter();
  return (
    <Section label={t("units.label")}>
      <ChipChoice
        label={t("units.label")}
        options={OPTIONS}
        value={useProfile().units ?? "phone"}
        nameOf={(option) =>
          option === "phone" ? t("units.phone") : QUANTITIES.map(measuresFor(language, option).unit).join(", ")
        }
        onChange={(option) => setProfile({ units: option === "phone" ? null : option })}
      />
    </Section>
  );
}
