import { confirmClock } from "@allergy-diary/data/clock";
import type { Day } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Heading, Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";

/** Stands where the app would otherwise call entries misdated. Its props come from `useClockDoubt`. */
export function ClockNotice({ lastDay }: { lastDay: Day }) {
  const { t } = useTranslation("device");
  const db = useDatabase();
  const today = useToday();
  const { day } = useFormats();
  const confirm = () => void confirmClock(db, today, lastDay).catch(showWriteFailure);
  return (
    <Card>
      <Heading variant="strong">{t("clock.title")}</Heading>
      <Text variant="detail" tone="soft">
        {t("clock.body", { today: day(today), last: day(lastDay) })}
      </Text>
      <Button look="secondary" label={t("clock.confirm")} onPress={confirm} />
    </Card>
  );
}
