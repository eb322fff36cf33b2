import { remediesQuery } from "@allergy-diary/data";
import type { Course, Day, DaySpan, Slots } from "@allergy-diary/domain";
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

type Dated = Course & { from: Day };

interface Lane {
  id: string;
  label: string;
  /** Those of the period, oldest first. */
  courses: Dated[];
  latest: Dated;
}

/** A band under the chart for each treatment of the period. The latest starts come first. */
export function TreatmentLanes({ slots: { slots } }: { slots: Slots }) {
  const { t } = useTranslation("history");
  const { day, span } = useFormats();
  const { data: remedies = [] } = useQuery(remediesQuery(useDatabase()));
  const medicines = useMedicines().query.data ?? [];
  const [showsAll, setShowsAll] = useState(false);

  const [first = "", last = ""] = [slots[0]?.from, slots.at(-1)?.to];
  const isInPeriod = (course: Course): course is Dated =>
    course.from !== null && course.from <= last && (course.until ?? last) >= first;
  const lanes = [
    ...remedies.map((remedy) => ({ id: remedy.id, label: remedy.label, all: [remedy] as Course[] })),
    ...medicines.map(({ id, name, courses }) => ({ id, label: name, all: courses })),
  ]
    .flatMap(({ all, ...lane }): Lane[] => {
      const courses = all.filter(isInPeriod);
      const latest = courses.at(-1);
      return latest ? [{ ...lane, courses, latest }] : [];
    })
    .sort((a, b) => b.latest.from.localeCompare(a.latest.from));
  const shown = showsAll ? lanes : lanes.slice(0, LANES_AT_FIRST);

  function band({ from, until }: Dated) {
    const share = (isOutside: (slot: DaySpan) => boolean) =>
      `${(100 * slots.filter(isOutside).length) / slots.length}%` as const;
    const style = { left: share(({ to }) => to < from), right: share((slot) => until !== null && slot.from > until) };
    return <View key={from} testID="remedy" className="absolute h-1 rounded-full bg-soft" style={style} />;
  }

  const lane = ({ id, label, courses, latest: { from, until } }: Lane) => (
    <View key={id} className="gap-1" style={{ marginLeft: PLOT_MARGIN.left, marginRight: PLOT_MARGIN.right }}>
      <View aria-hidden className="h-1 rounded-full bg-line">
        {courses.map(band)}
      </View>
      <Text variant="caption" tone="soft">
        {`${label} · ${until ? span({ from, to: until }) : t("chart.since", { day: day(from) })}`}
      </Text>
    </View>
  );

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
