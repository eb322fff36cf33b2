import { remediesQuery } from "@allergy-diary/data";
import type { Course, Day, Slots } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useMedicines } from "~/hooks/use-medicines";
import { PLOT_MARGIN } from "./plot-frame";

const LANES_AT_FIRST = 3;

interface Lane extends Course {
  key: string;
  label: string;
  from: Day;
}

/** A band under the chart for each remedy and each dated course of the period. The latest starts come first. */
export function TreatmentLanes({ slots: { slots } }: { slots: Slots }) {
  const { t } = useTranslation(["history", "log"]);
  const { day, span } = useFormats();
  const { data: remedies = [] } = useQuery(remediesQuery(useDatabase()));
  const medicines = useMedicines().query.data ?? [];
  const [showsAll, setShowsAll] = useState(false);

  const all: Lane[] = [
    ...remedies.map(({ id, label, from, until }) => ({ key: id, label, from, until })),
    ...medicines.flatMap(({ id, name, courses }) =>
      courses.flatMap(({ from, until }) => (from ? { key: `${id} ${from}`, label: name, from, until } : [])),
    ),
  ];
  const [first = "", last = ""] = [slots[0]?.from, slots.at(-1)?.to];
  const lanes = all
    .filter(({ from, until }) => from <= last && (until ?? last) >= first)
    .sort((a, b) => b.from.localeCompare(a.from));
  const shown = showsAll ? lanes : lanes.slice(0, LANES_AT_FIRST);

  function lane({ key, label, from, until }: Lane) {
    const before = slots.filter(({ to }) => to < from).length;
    const after = slots.filter((slot) => until !== null && slot.from > until).length;
    return (
      <View key={key} className="gap-1" style={{ marginLeft: PLOT_MARGIN.left, marginRight: PLOT_MARGIN.right }}>
        <View aria-hidden className="h-1 flex-row rounded-full bg-line">
          <View style={{ flex: before }} />
          <View testID="remedy" className="rounded-full bg-soft" style={{ flex: slots.length - before - after }} />
          <View style={{ flex: after }} />
        </View>
        <Text variant="caption" tone="soft">
          {`${label} · ${until ? span({ from, to: until }) : t("chart.since", { day: day(from) })}`}
        </Text>
      </View>
    );
  }

  return (
    <>
      {shown.map(lane)}
      {shown.length < lanes.length && (
        <ChipRow label={t("chart.moreTreatments")}>
          <Chip role="button" label={t("chart.moreTreatments")} onPress={() => setShowsAll(true)} />
        </ChipRow>
      )}
    </>
  );
}
