import { type Analysis, type Finding, isBacked, subjectOf } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "~/components/ui/section";
import { Heading, Text } from "~/components/ui/text";
import { CoverageGaps, NothingYet } from "./coverage-notes";
import { FindingCard } from "./finding-card";

const cards = (findings: Finding[]) =>
  findings.map((finding) => <FindingCard key={subjectOf(finding)} finding={finding} />);

export function FindingLists({ findings, betterDays, coverage }: Analysis) {
  const { t } = useTranslation("insights");
  const hints = findings.filter((finding) => !isBacked(finding));
  return (
    <>
      <Section label={t("sections.worse")}>
        {coverage && findings.length === 0 && <NothingYet {...coverage} />}
        {cards(findings.filter(isBacked))}
        {hints.length > 0 && (
          <View className="pb-1 pt-2">
            <Heading level={3} variant="control">
              {t("sections.hints")}
            </Heading>
            <Text variant="detail" tone="soft">
              {t("sections.hintsBody")}
            </Text>
          </View>
        )}
        {cards(hints)}
        {coverage && <CoverageGaps {...coverage} />}
      </Section>
      {betterDays.length > 0 && <Section label={t("sections.better")}>{cards(betterDays)}</Section>}
    </>
  );
}
