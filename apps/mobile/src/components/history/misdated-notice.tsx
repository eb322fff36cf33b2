import { dayOf, type Entry } from "@allergy-diary/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClockNotice } from "~/components/shell/clock-notice";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Heading, Text } from "~/components/ui/text";
import { useClockDoubt } from "~/hooks/use-clock-doubt";
import { useFormats } from "~/hooks/use-formats";
import { openRecord } from "~/lib/navigation";

/** Entries that no period holds, each leading to its form. `entries` are the first few of `count`. */
export function MisdatedNotice({ count, entries }: { count: number; entries: Entry[] }) {
  const { t } = useTranslation(["history", "common"]);
  const formats = useFormats();
  const doubt = useClockDoubt();
  if (doubt !== null) return doubt && <ClockNotice {...doubt} />;
  return (
    <Card flush>
      <View className="gap-1 p-4">
        <Heading variant="strong">{t("misdated.title", { count })}</Heading>
        <Text variant="detail" tone="soft">
          {t("misdated.body")}
        </Text>
      </View>
      {entries.map(({ id, loggedAt, severity }) => (
        <Fragment key={id}>
          <Divider />
          <Row
            icon={CalendarClock}
            title={t("misdated.fix")}
            detail={`${formats.day(dayOf(loggedAt))} · ${t(`common:severity.${severity}`)}`}
            onPress={() => openRecord("/log", id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
