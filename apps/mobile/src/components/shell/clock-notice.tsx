import { confirmClock, keepStrayEntries } from "@allergy-diary/data/clock";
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
  async function confirm() {
    await confirmClock(db, today, lastDay);
    await keepStrayEntries(db);
  }
  return (
    <Card>
      <Heading variant="strong">{t("clock.title")}</Heading>
      <Text variant="detail" tone="soft">
        {t("clock.body", { today: day(today), last: day(lastDay) })}
      </Text>
      <Button look="secondary" label={t("clock.confirm")} onPress={() => void confirm().catch(showWriteFailure)} />
    </Card>
  );
}
