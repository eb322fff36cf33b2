import { firstLoggedDayQuery } from "@allergy-diary/data";
import { changeHome, type HomeChange } from "@allergy-diary/data/conditions";
import { homeHasPast, isSamePlace, roundPoint } from "@allergy-diary/domain";
import type { NamedPoint } from "@allergy-diary/domain/places";
import { useMutation, useQuery } from "@tanstack/react-query";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Truck from "lucide-react-native/icons/truck";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Sheet } from "~/components/ui/sheet";
import { Heading, Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";
import { goBack } from "~/lib/navigation";
import { HomePlacePicker } from "./home-place-picker";
import { useHomePlace } from "./use-home-place";
import { usePlaceName } from "./use-place-name";

interface QuestionProps {
  place: NamedPoint;
  onAnswer: (change: HomeChange) => void;
  onBack: () => void;
}

function MoveOrCorrection({ place, onAnswer, onBack }: QuestionProps) {
  const { t } = useTranslation("briefs");
  // The old name stays while the sheet closes.
  const [from] = useState(useHomePlace()?.name);
  const names = { from, to: usePlaceName(place) };
  const answer = (change: HomeChange) => ({
    title: t(`homeChange.${change}`),
    detail: t(`homeChange.${change}Detail`, names),
    onPress: () => onAnswer(change),
  });
  return (
    <>
      <Heading variant="strong">{t("homeChange.question", names)}</Heading>
      <Card flush>
        <Row icon={Truck} {...answer("move")} />
        <Divider />
        <Row icon={PencilLine} {...answer("correction")} />
      </Card>
      <Button look="quiet" label={t("homeChange.another")} onPress={onBack} />
    </>
  );
}

export function HomePlaceSheet() {
  const { t } = useTranslation("places");
  const db = useDatabase();
  const home = useHomePlace();
  const hasPast = homeHasPast(useProfile(), useToday(), useQuery(firstLoggedDayQuery(db)).data ?? null);
  const [chosen, setChosen] = useState<NamedPoint>();
  const { mutate, isIdle, isError } = useMutation({
    mutationFn: ([place, change]: [NamedPoint, HomeChange]) => changeHome(db, place, change, new Date()),
  });

  function save(place: NamedPoint, change: HomeChange) {
    if (isIdle || isError) mutate([place, change], { onSuccess: goBack, onError: showWriteFailure });
  }

  function choose(place: NamedPoint) {
    if (hasPast && home && !isSamePlace(roundPoint(home), roundPoint(place))) setChosen(place);
    else save(place, "correction");
  }

  return (
    <Sheet full title={t("home.title")}>
      {chosen ? (
        <MoveOrCorrection
          place={chosen}
          onAnswer={(change) => save(chosen, change)}
          onBack={() => setChosen(undefined)}
        />
      ) : (
        <>
          <Text variant="detail" tone="soft">
            {t("home.why")}
          </Text>
          <HomePlacePicker onChoose={choose} />
        </>
      )}
    </Sheet>
  );
}
