import { type Analysis, type Finding, isBacked, subjectOf } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "~/components/ui/section";
import { Heading } from "~/components/ui/text";
import { CoverageGaps, NothingYet } from "./coverage-notes";
import { FindingCard } from "./finding-card";
import { Note } from "./note";

const cards = (findings: Finding[]) =>
  findings.map((finding) => <FindingCard key={subjectOf(finding)} finding={finding} />);

function Group({ title, body, findings }: { title: string; body: string; findings: Finding[] }) {
  if (findings.length === 0) return null;
  return (
    <>
      <View className="pb-1 pt-2">
        <Heading level={3} variant="control">
          {title}
        </Heading>
        <Note>{body}</Note>
      </View>
      {cards(findings)}
    </>
  );
}

export function FindingLists({ findings, maskedFindings, betterDays, coverage }: Analysis) {
  const { t } = useTranslation("insights");
  const hints = findings.filter((finding) => !isBacked(finding));
  return (
    <>
      <Section label={t("sections.worse")}>
        {coverage && findings.length + maskedFindings.length === 0 && <NothingYet {...coverage} />}
        {cards(findings.filter(isBacked))}
        <Group title={t("sections.masked")} body={t("sections.maskedBody")} findings={maskedFindings} />
        <Group title={t("sections.hints")} body={t("sections.hintsBody")} findings={hints} />
        {coverage && <CoverageGaps {...coverage} />}
      </Section>
      {betterDays.length > 0 && <Section label={t("sections.better")}>{cards(betterDays)}</Section>}
    </>
  );
}
