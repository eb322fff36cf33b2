import * as Linking from "expo-linking";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";

const CREDITS = [
  ["GeoNames", "geonames", "https://www.geonames.org"],
  ["Natural Earth", "outlines", "https://www.naturalearthdata.com"],
  ["Copernicus CAMS", "cams", "https://atmosphere.copernicus.eu"],
  ["Geist", "font", "https://github.com/vercel/geist-font"],
  ["Lucide", "icons", "https://lucide.dev"],
] as const;

export function CreditsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("credits.title")}>
      <Text tone="soft">{t("credits.conditions")}</Text>
      <Card flush>
        {CREDITS.map(([name, use, url], index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Row role="link" title={name} detail={t(`credits.${use}`)} onPress={() => void Linking.openURL(url)} />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
