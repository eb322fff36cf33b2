import { medicineSpanQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "~/components/ui/sheet";
import { PendingView } from "~/components/ui/states";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useMedicines } from "~/hooks/use-medicines";
import { useRecordKey } from "~/lib/navigation";
import { MedicineForm } from "./medicine-form";

function MedicineLoader({ id }: { id?: string }) {
  const { t } = useTranslation("treatments");
  const { query, byId } = useMedicines();
  // As on opening, so that the form outlasts midnight.
  const [today] = useState(useToday());
  const recorded = useQuery({ ...medicineSpanQuery(useDatabase(), id ?? "", today), enabled: id !== undefined });
  const original = id ? byId.get(id) : undefined;
  if (query.data && id && !original) return <Redirect href="/treatments" />;
  if (query.data && (!id || recorded.isSuccess)) return <MedicineForm original={original} recorded={recorded.data} />;
  return query.isError || recorded.isError ? (
    <Sheet title={t("title")}>
      <PendingView reads={[query, recorded]} />
    </Sheet>
  ) : null;
}

/** A new medicine, or an edit of the one named. */
export function MedicineSheet() {
  const id = useRecordKey();
  return <MedicineLoader key={id} id={id} />;
}
