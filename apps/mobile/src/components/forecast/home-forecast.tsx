import { homeOf } from "@allergy-diary/domain";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useRefresh } from "~/hooks/use-jobs";
import { useProfile } from "~/hooks/use-profile";
import { Forecast } from "./forecast";
import { useKeptPlaces } from "./use-kept-places";
import { useShownPlace } from "./use-shown-place";

const chooseHome = () => router.navigate("/home-place");

function HomeName({ name }: { name: string }) {
  const { t } = useTranslation("forecast");
  return (
    <Touchable
      aria-label={t("changeHome", { name })}
      onPress={chooseHome}
      className="flex-row items-center gap-2 py-2.5 pl-4"
    >
      <Icon of={House} size={16} />
      <Text variant="strong" className="shrink">
        {name}
      </Text>
      <Icon of={ChevronDown} size={16} colour="faint" />
    </Touchable>
  );
}

function AwayName({ name }: { name: string }) {
  const { t } = useTranslation("forecast");
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2 py-2.5 pl-4">
      <Icon of={Navigation} size={16} />
      <Text variant="strong" className="shrink">
        {name}
      </Text>
      <Text variant="caption" tone="soft">
        {t("here")}
      </Text>
    </View>
  );
}

/** `children` stand between the risk and the rest of the readings. */
export function HomeForecast({ children }: { children: ReactNode }) {
  const { t } = useTranslation("forecast");
  const hasHome = homeOf(useProfile()) !== null;
  const place = useShownPlace();
  const refresh = useRefresh();
  useKeptPlaces();

  return (
    <>
      {place && (
        <Forecast
          point={place}
          onRefresh={refresh}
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
