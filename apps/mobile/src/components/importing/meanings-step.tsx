import { SEVERITIES } from "@allergy-diary/domain";
import { MAX_VALUES, type Survey } from "@allergy-diary/domain/importing";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipChoice } from "~/components/ui/chip";
import { OptionRow } from "~/components/ui/row";
import { Heading, Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { type StepProps, StepScreen } from "./step-screen";
import type { Answers, Draft } from "./use-import";

interface QuestionProps {
  answers: Answers;
  onAnswer: (change: Partial<Answers>) => void;
}

function OrderQuestion({ doubt, answers, onAnswer }: QuestionProps & Pick<Survey, "doubt">) {
  const { t } = useTranslation("importing");
  const formats = useFormats();
  const question = t("order.question", { date: doubt.example });
  return (
    <View role="radiogroup" aria-label={question} className="gap-2">
      <Heading variant="lead">{question}</Heading>
      {doubt.readings.map(({ order, day }) => (
        <OptionRow
          key={order}
          role="radio"
          title={day ? formats.day(day, "medium") : t(`order.${order}`)}
          detail={day ? t(`order.${order}`) : undefined}
          selected={answers.order === order}
          onPress={() => onAnswer({ order })}
        />
      ))}
    </View>
  );
}

function ValueQuestion({ value, answers, onAnswer }: QuestionProps & { value: Survey["values"][number] }) {
  const { t } = useTranslation(["importing", "common"]);
  const answer = answers.values.get(value.key);
  const set = (step: typeof answer) => onAnswer({ values: new Map(answers.values).set(value.key, step) });
  return (
    <View className="border-t border-line py-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {t("values.quoted", { value: value.text })}
          {typeof answer === "number" && <Text tone="soft">{` · ${t(`common:severity.${answer}`)}`}</Text>}
        </Text>
        <Chip
          label={t("values.leaveOut")}
          aria-label={t("values.leaveOutNamed", { value: value.text })}
          selected={answer === null}
          onPress={() => set(answer === null ? undefined : null)}
        />
      </View>
      <ChipChoice label={value.text} options={SEVERITIES} value={answer ?? null} nameOf={String} onChange={set} />
    </View>
  );
}

/** What the file leaves open: the order of day and month, and the severity that each value stands for. */
export function MeaningsStep({ draft, surveyed, state }: StepProps & { surveyed: NonNullable<Draft["surveyed"]> }) {
  const { t } = useTranslation(["importing", "common"]);
  const { survey, answers } = surveyed;
  const onAnswer = (change: Partial<Answers>) =>
    state.setDraft({ ...draft, surveyed: { ...surveyed, answers: { ...answers, ...change } } });
  const isScale = survey.values.length > 0 && survey.values.length <= MAX_VALUES;
  const values = isScale && !draft.own ? survey.values : [];
  const open = values.find(({ key }) => answers.values.get(key) === undefined);

  function problem() {
    if (!isScale && !draft.own) return t("values.noScale");
    if (!answers.order) return t("order.needed");
    return open ? t("values.needed", { value: open.text }) : null;
  }

  const hint = survey.top
    ? t("values.suggested", { top: survey.top })
    : `0 ${t("common:severity.0")} – 5 ${t("common:severity.5")}`;
  const header = (
    <View className="gap-6 py-2">
      {!survey.order && <OrderQuestion doubt={survey.doubt} answers={answers} onAnswer={onAnswer} />}
      {!draft.own && (
        <View className="gap-1">
          <Heading variant="lead">{t("values.question")}</Heading>
          <Text variant="detail" tone="soft">
            {isScale ? hint : t("values.noScale")}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <StepScreen draft={draft} state={state} problem={problem()} scroll={false}>
      <FlashList
        data={values}
        extraData={answers}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={header}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 16 }}
        renderItem={({ item }) => <ValueQuestion value={item} answers={answers} onAnswer={onAnswer} />}
      />
    </StepScreen>
  );
}
