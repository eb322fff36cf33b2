import { changeEntries, dayEntriesQuery } from "@allergy-diary/data";
import {
  answerChanges,
  type Day,
  type EntryChange,
  isInCourse,
  summariseDays,
  withMedicines,
} from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/button";
import { Chip } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useDayName } from "~/hooks/use-formats";
import { useMedicines } from "~/hooks/use-medicines";
import { useProfile } from "~/hooks/use-profile";
import { useTags } from "~/hooks/use-tags";
import { useTextScale } from "~/lib/text-scale";
import { useQuickLogStore } from "~/stores/quick-log-store";

interface Question {
  key: string;
  text: string;
  detail: string;
  answers: { label: string; changes: EntryChange[] }[];
}

/** What a logged day leaves open. It never depends on the severity, which would skew the answers. */
function useOpenQuestions(day: Day, today: Day): Question[] {
  const { t } = useTranslation(["log", "medicines"]);
  const { data: entries = [] } = useQuery(dayEntriesQuery(useDatabase(), day));
  const { tagTest } = useProfile();
  const tag = useTags().byId.get(tagTest?.tagId ?? "");
  const daily = useMedicines().current.filter((medicine) => isInCourse(medicine, day));
  const dayName = useDayName();

  const [summary] = summariseDays(entries);
  const id = entries.at(-1)?.id;
  if (!summary || !id) return [];
  const about = (text: string) => (day === today ? text : `${dayName(day)} · ${text}`);
  const questions: Question[] = [];
  if (tagTest && tag && !tag.removed && day >= tagTest.since && !(tag.id in summary.tagAnswers)) {
    questions.push({
      key: `${day} ${tag.id}`,
      text: t(day === today ? "followUp.tagToday" : "followUp.tagThatDay", { tag: tag.name }),
      detail: about(t("followUp.test")),
      answers: [true, false].map((yes) => ({
        label: t(yes ? "yes" : "no"),
        changes: answerChanges(entries, tag.id, yes),
      })),
    });
  }
  if (daily.length > 0 && summary.medication === null) {
    questions.push({
      key: day,
      text: t("medicines:usual.question"),
      detail: about(daily.map(({ name }) => name).join(", ")),
      answers: [
        { label: t("yes"), changes: [{ id, ...withMedicines(daily.map((medicine) => medicine.id)) }] },
        { label: t("medicines:usual.none"), changes: [{ id, medication: false }] },
      ],
    });
  }
  return questions;
}

/** One short row after a log, about that day. It can be ignored, which records nothing. */
export function FollowUp() {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const today = useToday();
  const isTextLarge = useTextScale() > 1.3;
  const loggedDay = useQuickLogStore(({ lastLogged }) => (lastLogged?.on === today ? lastLogged.day : today));
  const [skipped, setSkipped] = useState<string[]>([]);
  const open = [...useOpenQuestions(loggedDay, today), ...useOpenQuestions(today, today)];
  const question = open.find(({ key }) => !skipped.includes(key));
  if (!question) return null;

  const { key, text, detail, answers } = question;
  async function answer(label: string, changes: EntryChange[]) {
    const undo = await changeEntries(db, changes, new Date());
    const actions = [undoAction(() => changeEntries(db, undo, new Date()))];
    showToast(`${text} ${label}`, { topic: "answer", actions });
  }

  return (
    <View role="group" aria-label={text} className="-mr-2.5 -mt-1.5 flex-row flex-wrap items-center gap-x-1.5">
      <View aria-live="polite" className={isTextLarge ? "w-full" : "flex-1"}>
        <Text variant="control">{text}</Text>
        {!isTextLarge && (
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      {answers.map(({ label, changes }) => (
        <Chip
          key={label}
          role="button"
          label={label}
          onPress={() => void answer(label, changes).catch(showWriteFailure)}
        />
      ))}
      <IconButton icon={X} tone="soft" label={t("followUp.skip")} onPress={() => setSkipped([...skipped, key])} />
    </View>
  );
}
