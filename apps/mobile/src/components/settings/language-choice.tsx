import { type Language, LANGUAGES } from "@allergy-diary/domain";
import { LANGUAGE_NAMES } from "@allergy-diary/locales";
import { useTranslation } from "react-i18next";
import { ChipChoice } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useLanguage } from "~/hooks/use-formats";

export function LanguageChoice({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation("settings");
  return (
    <Section label={t("language")}>
      <ChipChoice
        label={t("language")}
        options={LANGUAGES}
        value={useLanguage()}
        nameOf={(language) => LANGUAGE_NAMES[language]}
        onChange={onChange}
      />
    </Section>
  );
}
