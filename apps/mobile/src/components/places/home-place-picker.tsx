import type { NamedPoint } from "@allergy-diary/domain/places";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { currentLocation, requestLocationPermission } from "~/lib/location";
import { nearestTown } from "~/lib/towns";
import { SearchField, SearchResults } from "./place-search";

async function locate() {
  if (!(await requestLocationPermission())) return "denied";
  const fix = await currentLocation();
  return fix ? { ...fix, name: nearestTown(fix).name } : "noFix";
}

function LocateButton({ onLocated }: { onLocated: (place: NamedPoint) => void }) {
  const { t } = useTranslation("places");
  const { mutate, data, isPending, isError } = useMutation({ mutationFn: locate, gcTime: 0 });
  const problem = isError ? "noFix" : typeof data === "string" && data;
  // A callback given to `mutate` is dropped on unmount, so a late fix cannot overrule a search or a skipped step.
  const start = () =>
    mutate(undefined, {
      onSuccess: (found) => typeof found !== "string" && onLocated(found),
    });
  return (
    <>
      <Button look="secondary" icon={LocateFixed} label={t("home.locate")} busy={isPending} onPress={start} />
      <FieldError message={problem && t(`home.${problem}`)} />
    </>
  );
}

export function HomePlacePicker({ onChoose }: { onChoose: (place: NamedPoint) => void }) {
  const [text, setText] = useState("");
  return (
    <View className="gap-3">
      <SearchField text={text} onChange={setText} />
      {text.trim() ? <SearchResults text={text.trim()} onChoose={onChoose} /> : <LocateButton onLocated={onChoose} />}
    </View>
  );
}
