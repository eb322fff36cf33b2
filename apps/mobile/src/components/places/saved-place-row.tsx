import { seasonQuery } from "@allergy-diary/data/forecast";
import { riskScore, type SavedPlace } from "@allergy-diary/domain";
import { isStale, scoreSource, whereIs } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { marked } from "~/components/forecast/estimate-note";
import { useForecast } from "~/components/forecast/use-forecast";
import { Badge } from "~/components/ui/badge";
import { Icon } from "~/components/ui/icon";
import { SwipeToDelete } from "~/components/ui/swipe-to-delete";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useOnline } from "~/lib/online";
import { useProfile } from "~/hooks/use-profile";
import { api } from "~/session/api";
import { useTextScale } from "~/lib/text-scale";
import { useOpenPlace } from "./open-place";
import { usePlaceActions } from "./use-saved-places";

/** Today's score at a place, with a word of caution where it is stale. */
function useTodayAt(place: SavedPlace) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const { sensitivities } = useProfile();
  const { query, days } = useForecast(place);
  const isOld = isStale(new Date(query.dataUpdatedAt), useNow(), useOnline());
  const today = days[0]?.conditions;
  const risk = today && riskScore(today, sensitivities);
  if (!risk) return null;
  const isEstimate = scoreSource(today, risk) === "estimate";
  return {
    band: risk.band,
    score: `${marked(formats.number(risk.score, 1), isEstimate)} ${t(`common:band.${risk.band}`)}`,
    caution: isOld ? t("stale") : null,
  };
}

/** The row before its score and its swipe, which cost most of the time that the list takes to draw. */
export function PlaceLink({ place, today }: { place: SavedPlace; today?: ReturnType<typeof useTodayAt> }) {
  const openPlace = useOpenPlace();
  return (
    <Touchable
      aria-label={[place.name, whereIs(place), today?.score, today?.caution].filter(Boolean).join(", ")}
      onPress={() => openPlace(place)}
      className="min-h-16 flex-row items-center gap-2 bg-card px-4 py-2.5"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className={useTextScale() > 1.15 ? "w-full" : "flex-1"}>
          <Text variant="strong">{place.name}</Text>
          <Text variant="detail" tone="soft">
            {whereIs(place)}
          </Text>
        </View>
        {today && (
          <View className="max-w-full items-center gap-0.5">
            <View>
              <Badge tone={today.band} label={today.score} />
            </View>
            {today.caution && (
              <Text variant="caption" tone="faint">
                {today.caution}
              </Text>
            )}
          </View>
        )}
      </View>
      <Icon of={ChevronRight} colour="faint" />
    </Touchable>
  );
}

/** Apart from the swipe, so that an answer from the backend does not set its gestures up again. */
function ScoredLink({ place }: { place: SavedPlace }) {
  // So that a place which came with a backup opens offline too.
  useQuery({ ...seasonQuery(api, place.providerId), notifyOnChangeProps: [] });
  return <PlaceLink place={place} today={useTodayAt(place)} />;
}

export function SavedPlaceRow({ place }: { place: SavedPlace }) {
  const { remove } = usePlaceActions();
  return (
    <SwipeToDelete onDelete={() => remove(place)}>
      <ScoredLink place={place} />
    </SwipeToDelete>
  );
}
