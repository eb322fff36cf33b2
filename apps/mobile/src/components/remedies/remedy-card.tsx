import { REMEDY_DAYS, type RemedyResult, type Stretch } from "@allergy-diary/domain/analysis";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MeanBars } from "~/components/insights/mean-bars";
import { Note } from "~/components/insights/note";
import { useFindingWords } from "~/components/insights/use-finding-words";
import { VerdictLine } from "~/components/insights/verdict-line";
import { IconButton } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { openRecord } from "~/lib/navigation";

export function RemedyCard({ remedy }: { remedy: RemedyResult }) {
  const { t } = useTranslation("remedies");
  const formats = useFormats();
  const words = useFindingWords();
  const { id, label, from, until, verdict, lacking, before, after, sameWeeks } = remedy;
  const period = (first: string, last: string) => t("period", { from: formats.day(first), to: formats.day(last) });
  const group = (name: string, stretch: Stretch | null) =>
    stretch ? [{ label: `${name} · ${words.days(stretch.days)}`, mean: stretch.mean }] : [];
  const dated = (stretch: Stretch) => group(period(stretch.from, stretch.to), stretch);

  return (
    <Card>
      <VerdictLine title={label} verdict={words.remedyVerdict(remedy)} backed={verdict === "helped"} />
      <Note>
        {lacking || verdict === "tooEarly"
          ? t(`lacking.${lacking ?? "after"}`, { days: REMEDY_DAYS })
          : t(`meaning.${verdict}`)}
      </Note>
      {(before || after) && (
        <View className="gap-2">
          <Text variant="control">{t("scale")}</Text>
          <MeanBars groups={[...group(t("before"), before), ...group(t("after"), after)]} />
        </View>
      )}
      {before && after && before.medicineDays + after.medicineDays > 0 && (
        <Text variant="caption" tone="faint">
          {t("medicine", { before: formats.number(before.medicineDays), after: formats.number(after.medicineDays) })}
        </Text>
      )}
      {sameWeeks && (
        <View className="gap-2 border-t border-line pt-3">
          <Text variant="control">{t("sameWeeks")}</Text>
          <MeanBars groups={[sameWeeks.before, sameWeeks.after].flatMap(dated)} />
        </View>
      )}
      <View className="-my-2.5 -mr-2.5 flex-row items-center justify-between gap-3">
        <Text variant="caption" tone="soft" className="shrink">
          {until ? period(from, until) : t("since", { from: formats.day(from) })}
        </Text>
        <IconButton
          icon={Pencil}
          tone="soft"
          label={`${t("edit")}: ${label}`}
          onPress={() => openRecord("/remedy", id)}
        />
      </View>
    </Card>
  );
}
