import { setHome } from "@allergy-diary/data/places";
import type { NamedPoint } from "@allergy-diary/domain/places";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { goBack } from "~/lib/navigation";
import { HomePlacePicker } from "./home-place-picker";

export function HomePlaceSheet() {
  const { t } = useTranslation("places");
  const db = useDatabase();
  const { mutate, isSuccess } = useMutation({ mutationFn: (place: NamedPoint) => setHome(db, place, new Date()) });
  const choose = (place: NamedPoint) => isSuccess || mutate(place, { onSuccess: goBack, onError: showWriteFailure });
  return (
    <Sheet full title={t("home.title")}>
      <Text variant="detail" tone="soft">
        {t("home.why")}
      </Text>
      <HomePlacePicker onChoose={choose} />
    </Sheet>
  );
}
