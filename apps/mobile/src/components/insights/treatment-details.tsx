import type { TreatmentResult } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { TallyBars } from "./mean-bars";
import { Note } from "./note";
import { useFindingWords } from "./use-finding-words";
import { VerdictMark } from "./verdict-mark";

export function TreatmentDetails({ treatment }: { treatment: TreatmentResult }) {
  const { t } = useTranslation(["insights", "season"]);
  const formats = useFormats();
  const words = useFindingWords();
  const { label, from, until, verdict, before, during, likeDays } = treatment;
  const [earlier, later] = [t("treatment.before"), t("treatment.during")];
  return (
    <Sheet title={label}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <VerdictMark verdict={verdict} word={words.treatmentVerdict(treatment)} />
        <Note>{until ? formats.span({ from, to: until }) : t("treatment.since", { from: formats.day(from) })}</Note>
      </View>
      <Text>{words.treatmentReason(treatment)}</Text>
      {likeDays ? (
        <Section label={t(likeDays.ofSeason ? "treatment.sameSeason" : "season:sameDates")}>
          <TallyBars
            groups={[
              [`${earlier} · ${formats.span(likeDays.earlier)}`, likeDays.earlier],
              [`${later} · ${formats.span(likeDays.later)}`, likeDays.later],
            ]}
          />
        </Section>
      ) : (
        <TallyBars
          groups={[
            [earlier, before],
            [later, during],
          ]}
        />
      )}
      <Text variant="caption" tone="faint">
        {t("treatment.caveat")}
      </Text>
    </Sheet>
  );
}
