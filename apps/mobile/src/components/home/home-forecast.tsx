import { homeOf } from "@allergy-diary/domain";
import clsx from "clsx";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Forecast } from "~/components/forecast/forecast";
import { useShownPlace } from "~/components/places/use-shown-place";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useProfile } from "~/hooks/use-profile";
import { useTextScale } from "~/lib/text-scale";
import { useKeptPlaces } from "./use-kept-places";

const chooseHome = () => router.navigate("/home-place");

/** A long name is cut short, so that it cannot push the brief out of view. Large text scrolls anyway. */
function TownName({ name }: { name: string }) {
  return (
    <Text variant="strong" className="shrink" numberOfLines={useTextScale() > 1.15 ? undefined : 1}>
      {name}
    </Text>
  );
}

function HomeName({ name }: { name: string }) {
  const { t } = useTranslation("forecast");
  return (
    <Touchable
      aria-label={t("changeHome", { name })}
      onPress={chooseHome}
      className="flex-row items-center gap-2 py-2.5 pl-4"
    >
      <Icon of={House} size={16} />
      <TownName name={name} />
      <Icon of={ChevronDown} size={16} colour="faint" />
    </Touchable>
  );
}

function AwayName({ name }: { name: string }) {
  const { t } = useTranslation("forecast");
  return (
    <View className="max-w-full flex-row items-center gap-2 py-2.5 pl-4">
      <Icon of={Navigation} size={16} />
      <View className={clsx("shrink gap-x-2", useTextScale() <= 1.15 && "flex-row items-center")}>
        <TownName name={name} />
        <Text variant="caption" tone="soft" className="shrink-0">
          {t("here")}
        </Text>
      </View>
    </View>
  );
}

/** `children` stand between the risk and the rest of the readings. */
export function HomeForecast({ onRefresh, children }: { onRefresh: () => Promise<unknown>; children: ReactNode }) {
  const { t } = useTranslation("forecast");
  const hasHome = homeOf(useProfile()) !== null;
  const place = useShownPlace();
  useKeptPlaces();

  return (
    <>
      {place && (
        <Forecast
          point={place}
          onRefresh={onRefresh}
          header={place.isHome ? <HomeName name={place.name} /> : <AwayName name={place.name} />}
        >
          {children}
        </Forecast>
      )}
      {!hasHome && (
        <Card>
          <EmptyView
            icon={MapPin}
            title={t("noHome.title")}
            body={t("noHome.body")}
            action={{ label: t("noHome.action"), onPress: chooseHome }}
          />
        </Card>
      )}
      {!place && children}
    </>
  );
}
