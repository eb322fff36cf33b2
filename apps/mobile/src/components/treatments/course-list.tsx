import { type Course, type Day, openCourseOf, startedOn, stoppedAfter } from "@allergy-diary/domain";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Trash from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DateFields } from "~/components/log/date-fields";
import { IconButton } from "~/components/ui/button";
import { Chip, ChipRow } from "~/components/ui/chip";
import { SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";

interface CourseListProps {
  courses: Course[];
  stored: Course[];
  /** The first day on which an entry names the medicine. */
  firstRecorded?: Day;
  onChange: (courses: Course[]) => void;
}

/** The switch starts a course today, or ends one. Each course's dates can then be corrected, the latest first. */
export function CourseList({ courses, stored, firstRecorded, onChange }: CourseListProps) {
  const { t } = useTranslation("treatments");
  const today = useToday();
  const { day, span } = useFormats();
  const [opened, setOpened] = useState<Course>();

  const isDaily = openCourseOf(courses) !== undefined;

  // Switching straight back takes the switch back, where it would otherwise leave a course of one day.
  const [lastSwitch, setLastSwitch] = useState<{ before: Course[]; after: Course[] }>();
  function switchTo(starts: boolean) {
    const after =
      lastSwitch?.after === courses ? lastSwitch.before : (starts ? startedOn : stoppedAfter)(courses, today);
    setLastSwitch({ before: courses, after });
    onChange(after);
  }

  function row(course: Course, index: number) {
    const change = (dates: Partial<Course>) =>
      onChange(courses.map((other) => (other === course ? { ...course, ...dates } : other)));
    if (course.until && course !== opened && stored.includes(course)) {
      const { from, until } = course;
      const dates = from ? span({ from, to: until }) : t("state.remedyUntil", { day: day(until) });
      return (
        <View key={index} className="-mr-2.5 flex-row items-center justify-between">
          <View className="shrink">
            <Chip role="button" icon={CalendarRange} label={dates} onPress={() => setOpened(course)} />
          </View>
          <IconButton
            icon={Trash}
            tone="soft"
            label={`${t("course.delete")}: ${dates}`}
            onPress={() => onChange(courses.filter((other) => other !== course))}
          />
        </View>
      );
    }
    const lastDay = course.until ?? today;
    const suggested = firstRecorded && firstRecorded <= lastDay ? firstRecorded : null;
    return (
      <View key={index} className="gap-1">
        {course.from === null && (
          <>
            <Text variant="detail" tone="soft">
              {t("course.noStart")}
            </Text>
            <ChipRow label={t("course.noStart")}>
              <Chip
                role="button"
                label={suggested ? t("course.firstRecorded", { day: day(suggested) }) : t("course.choose")}
                onPress={() => change({ from: suggested ?? lastDay })}
              />
            </ChipRow>
          </>
        )}
        {(course.from ?? course.until) && (
          <DateFields dates={course} isStored={stored.includes(course)} onChange={change} />
        )}
      </View>
    );
  }

  const rows = courses.map(row).reverse();
  // The one that goes on, or was stopped just now.
  const current = isDaily || (openCourseOf(stored) && courses.length === stored.length) ? 1 : 0;
  return (
    <View className="gap-3">
      <SwitchRow
        bare
        title={t("course.daily")}
        detail={t(stored.length === 0 ? "course.otherwise" : isDaily ? "course.toStop" : "course.toRestart")}
        value={isDaily}
        onChange={switchTo}
      />
      {rows.slice(0, current)}
      {rows.length > current && <Section label={t("course.earlier")}>{rows.slice(current)}</Section>}
    </View>
  );
}
