import { router } from "expo-router";
import Pill from "lucide-react-native/icons/pill";
import Plus from "lucide-react-native/icons/plus";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { EmptyView, PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useMedicines } from "~/hooks/use-medicines";
import { openRecord } from "~/lib/navigation";

function MedicineList() {
  const { t } = useTranslation(["medicines", "common"]);
  const { query, current } = useMedicines();
  if (!query.data) return <PendingView reads={[query]} />;
  if (current.length === 0) return <EmptyView icon={Pill} title={t("empty.title")} body={t("empty.body")} />;
  return (
    <>
      <Text tone="soft">{t("help")}</Text>
      <Card flush>
        {current.map(({ id, name, kind, courses }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row
              title={name}
              detail={[t(`common:medicineKind.${kind}`), ...(courses.length > 0 ? [t("daily.title")] : [])].join(" · ")}
              onPress={() => openRecord("/medicine", id)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function MedicinesScreen() {
  const { t } = useTranslation("medicines");
  return (
    <Screen
      title={t("title")}
      footer={<Button icon={Plus} label={t("add")} onPress={() => router.navigate("/medicine")} />}
    >
      <MedicineList />
    </Screen>
  );
}
