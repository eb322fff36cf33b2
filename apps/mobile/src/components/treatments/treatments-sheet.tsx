import { remediesQuery } from "@allergy-diary/data";
import { type Course, type Medicine, type Remedy } from "@allergy-diary/domain";
import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import clsx from "clsx";
import { router } from "expo-router";
import Pill from "lucide-react-native/icons/pill";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Divider, Row } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { useMedicines } from "~/hooks/use-medicines";
import { openRecord } from "~/lib/navigation";
import { useTextScale } from "~/lib/text-scale";
import { type TreatmentKey, useVerdicts } from "./verdict";

interface Treatment extends TreatmentKey {
  name: string;
  /** Its latest. A medicine that has only been taken as needed has none. */
  course?: Course;
}

/** About a screenful. Left to itself, the list draws its first rows two at a time. */
const FIRST_BATCH = { initialDrawBatchSize: 10 };

const rankOf = ({ course }: Treatment) => (!course ? 1 : course.until === null ? 0 : 2);

/** What goes on, then what is taken as needed, then what has ended. */
function inOneList(medicines: Medicine[], remedies: Remedy[]) {
  const all: Treatment[] = [
    ...medicines.map(({ id, name, courses }) => ({ kind: "medicine" as const, id, name, course: courses.at(-1) })),
    ...remedies.map(({ id, label, from, until }) => ({
      kind: "remedy" as const,
      id,
      name: label,
      course: { from, until },
    })),
  ];
  return all.sort((a, b) => rankOf(a) - rankOf(b) || (b.course?.until ?? "").localeCompare(a.course?.until ?? ""));
}

function TreatmentList({ treatments }: { treatments: Treatment[] }) {
  const { t } = useTranslation("treatments");
  const { day } = useFormats();
  const verdictOf = useVerdicts();

  function stateOf({ kind, course }: Treatment) {
    if (!course) return t("state.asNeeded");
    if (course.until) return t(`state.${kind}Until`, { day: day(course.until) });
    return course.from ? t(`state.${kind}Since`, { day: day(course.from) }) : t("state.undated");
  }

  return (
    <FlashList
      data={treatments.map((treatment) => ({ ...treatment, detail: [stateOf(treatment), verdictOf(treatment)] }))}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      overrideProps={FIRST_BATCH}
      drawDistance={120}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 4 }}
      // Just after the list shrinks, FlashList can still ask for a row that is gone.
      renderItem={({ item }) =>
        item ? (
          <Row
            icon={item.kind === "medicine" ? Pill : ShieldCheck}
            title={item.name}
            detail={item.detail.filter(Boolean).join(" · ")}
            onPress={() => openRecord(`/${item.kind}`, item.id)}
          />
        ) : null
      }
    />
  );
}

/** Medicines and remedies, each with its dates and its verdict. */
export function TreatmentsSheet() {
  const { t } = useTranslation("treatments");
  const medicines = useMedicines();
  const remedies = useQuery(remediesQuery(useDatabase()));
  const isSideBySide = useTextScale() <= 1.2;
  const treatments = medicines.query.data && remedies.data && inOneList(medicines.current, remedies.data);
  return (
    <Sheet
      full
      title={t("title")}
      scroll={!treatments?.length}
      footer={
        <View className={clsx("gap-2", isSideBySide && "flex-row")}>
          {(["remedy", "medicine"] as const).map((kind) => (
            <Button
              key={kind}
              fill={isSideBySide}
              writes={false}
              look={kind === "medicine" ? "primary" : "secondary"}
              label={t(`${kind}.add`)}
              onPress={() => router.navigate(`/${kind}`)}
            />
          ))}
        </View>
      }
    >
      {!treatments ? (
        <PendingView reads={[medicines.query, remedies]} />
      ) : treatments.length === 0 ? (
        <EmptyView icon={Pill} title={t("empty.title")} body={t("empty.body")} />
      ) : (
        <TreatmentList treatments={treatments} />
      )}
    </Sheet>
  );
}
