import { LANGUAGES } from "@allergy-diary/domain";
import { LANGUAGE_NAMES } from "@allergy-diary/locales";
import Languages from "lucide-react-native/icons/languages";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipChoice } from "~/components/ui/chip";
import { FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { type ChoicesProps, hasReversedDates } from "./choices";
import { PeriodChoice } from "./period-choice";

const FORMATS = ["html", "text", "csv"] as const;

function Dates({ choices, onChange }: ChoicesProps) {
  const { t } = useTranslation("sharing");
  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {(["from", "to"] as const).map((end) => (
          <View key={end} className="max-w-full gap-1">
            <Text aria-hidden variant="caption" tone="soft">
              {t(end)}
            </Text>
            <MomentPicker
              label={t(end)}
              mode="date"
              value={choices.dates[end]}
              onChange={(day) => onChange({ dates: { ...choices.dates, [end]: day } })}
            />
          </View>
        ))}
      </View>
      <FieldError message={hasReversedDates(choices) && t("badDates.reversed")} />
    </>
  );
}

export function ExportOptions({ choices, onChange }: ChoicesProps) {
  const { t } = useTranslation("sharing");
  const [showsLanguages, setShowsLanguages] = useState(false);
  const languageName = LANGUAGE_NAMES[choices.language];
  return (
    <>
      <Section label={t("period")}>
        <PeriodChoice choices={choices} onChange={onChange} />
        {choices.period === "dates" && <Dates choices={choices} onChange={onChange} />}
      </Section>
      <Section label={t("format")}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <ChipChoice
            label={t("format")}
            options={FORMATS}
            value={choices.format}
            nameOf={(format) => t(`formats.${format}`)}
            onChange={(format) => onChange({ format })}
          />
          <Chip
            role="button"
            icon={Languages}
            label={languageName}
            aria-label={`${t("language")}, ${languageName}`}
            aria-expanded={showsLanguages}
            onPress={() => setShowsLanguages(!showsLanguages)}
          />
        </View>
      </Section>
      {showsLanguages && (
        <Section label={t("language")}>
          <ChipChoice
            label={t("language")}
            options={LANGUAGES}
            value={choices.language}
            nameOf={(language) => LANGUAGE_NAMES[language]}
            onChange={(language) => onChange({ language })}
          />
        </Section>
      )}
    </>
  );
}
