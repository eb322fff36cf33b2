import { loggedDaysQuery } from "@allergy-diary/data";
import { type Day, eachDay, periodStart, type Severity, severityBand } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import clsx from "clsx";
import Plus from "lucide-react-native/icons/plus";
import Thermometer from "lucide-react-native/icons/thermometer";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { openRecord } from "~/lib/navigation";
import { useTextScale } from "~/lib/text-scale";
import { tint } from "~/styles/tokens";

interface WeekDayProps {
  day: Day;
  isToday: boolean;
  isCold: boolean;
  /** Null for a day without an entry, and undefined until the diary is read. */
  severity: Severity | null | undefined;
}

const WeekDay = memo(function WeekDay({ day, isToday, isCold, severity }: WeekDayProps) {
  const { t } = useTranslation(["today", "common", "log"]);
  const formats = useFormats();
  const names = { weekday: formats.day(day, "weekday"), date: formats.day(day, "short") };
  const size = 32 * Math.min(1.5, Math.max(1, useTextScale()));
  const isLogged = typeof severity === "number";
  const unlogged = severity === null ? t("week.empty", names) : `${names.weekday}, ${names.date}`;
  const word = isLogged && t(`common:severity.${severity}`) + (isCold ? `, ${t("log:cold.name")}` : "");
  return (
    <Touchable
      aria-label={isLogged ? t("week.logged", { ...names, severity, word }) : unlogged}
      onPress={() => openRecord("/day", day)}
      className="items-center gap-1"
    >
      <Text variant="caption" tone={isToday ? "chalk" : "faint"}>
        {names.weekday}
      </Text>
      <View
        className={clsx(
          "items-center justify-center rounded-full border",
          isToday ? "border-soft" : isLogged ? "border-page" : "border-line",
        )}
        style={[{ width: size, height: size }, isLogged && { backgroundColor: tint(severityBand(severity)) }]}
      >
        {isLogged && (
          <Text variant="control" tone={severityBand(severity)}>
            {severity}
          </Text>
        )}
        {isCold && (
          <View className="absolute -right-2 -top-1 rounded-full bg-page p-0.5">
            <Icon of={Thermometer} size={12} />
          </View>
        )}
        {severity === null && <Icon of={Plus} size={14} colour="faint" />}
      </View>
    </Touchable>
  );
});

/** Today and the six days before. A day opens its entries, or asks for a severity if it has none. */
export function WeekStrip() {
  const { t } = useTranslation("today");
  const today = useToday();
  const week = { from: periodStart(today, 7), to: today };
  const { severityByDay: severities, coldDays } = useQuery(loggedDaysQuery(useDatabase(), week)).data ?? {};
  const perRow = useTextScale() > 1.4 ? 4 : 7;
  return (
    <View role="group" aria-label={t("week.label")} className="-mx-2 flex-row flex-wrap gap-y-2">
      {eachDay(week.from, week.to).map((day) => (
        <View key={day} style={{ width: `${Math.floor(1000 / perRow) / 10}%` }}>
          <WeekDay
            day={day}
            isToday={day === today}
            isCold={coldDays?.has(day) ?? false}
            severity={severities && (severities.get(day) ?? null)}
          />
        </View>
      ))}
    </View>
  );
}
