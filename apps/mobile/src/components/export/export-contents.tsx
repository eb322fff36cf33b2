import type { Tag } from "@allergy-diary/domain";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import Tags from "lucide-react-native/icons/tags";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipChoice, ChipRow } from "~/components/ui/chip";
import { Field } from "~/components/ui/field";
import { SwitchRow } from "~/components/ui/row";
import { Text } from "~/components/ui/text";
import { useTags } from "~/hooks/use-tags";
import { canHoldNotes, type ChoicesProps, EXTENTS, hasSummary, usesWholeDiary } from "./choices";

/** Two lines of page one. */
const QUESTION_LENGTH = 160;

function TagChoices({ choices: { leftOutTags }, onChange, tags }: ChoicesProps & { tags: Tag[] }) {
  const { t } = useTranslation("sharing");
  const { byId } = useTags();
  return (
    <View className="gap-1 pb-2">
      <Text variant="detail" tone="soft">
        {t("tags.hint")}
      </Text>
      <ChipRow label={t("tags.group")}>
        {tags.map((tag) => {
          const others = leftOutTags.filter((id) => id !== tag.id);
          const isIncluded = others.length === leftOutTags.length;
          return (
            <Chip
              key={tag.id}
              label={byId.get(tag.id)?.name ?? tag.label}
              selected={isIncluded}
              writes
              onPress={() => onChange({ leftOutTags: isIncluded ? [...others, tag.id] : others })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

/** What goes into the report. `tags` are those that it can name. */
export function ExportContents({ choices, onChange, tags }: ChoicesProps & { tags: Tag[] }) {
  const { t } = useTranslation("sharing");
  // A question from an earlier visit is never shared unseen.
  const [asks, setAsks] = useState(choices.question !== "");
  const [showsTags, setShowsTags] = useState(false);
  const included = tags.filter(({ id }) => !choices.leftOutTags.includes(id)).length;
  const [offersQuestion, offersTags] = [hasSummary(choices) && !asks, tags.length > 0];
  return (
    <View className="gap-1">
      {choices.format === "html" && (
        <ChipChoice
          label={t("extent.label")}
          options={EXTENTS}
          value={choices.pages}
          nameOf={(extent) => t(`extent.${extent}`)}
          onChange={(pages) => onChange({ pages })}
        />
      )}
      {canHoldNotes(choices) && (
        <SwitchRow
          bare
          title={t("withNotes")}
          value={choices.withNotes}
          onChange={(withNotes) => onChange({ withNotes })}
        />
      )}
      {hasSummary(choices) && choices.period !== "all" && (
        <SwitchRow
          bare
          title={t("wholeDiary.title")}
          detail={t("wholeDiary.detail")}
          value={usesWholeDiary(choices)}
          onChange={(wholeDiary) => onChange({ wholeDiary })}
        />
      )}
      {(offersQuestion || offersTags) && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {offersTags && (
            <Chip
              role="button"
              icon={Tags}
              label={t("tags.count", { included, total: tags.length })}
              aria-expanded={showsTags}
              onPress={() => setShowsTags(!showsTags)}
            />
          )}
          {offersQuestion && (
            <Chip
              role="button"
              icon={MessageCircleQuestionMark}
              label={t("question.add")}
              onPress={() => setAsks(true)}
            />
          )}
        </View>
      )}
      {offersTags && showsTags && <TagChoices choices={choices} onChange={onChange} tags={tags} />}
      {hasSummary(choices) && asks && (
        <Field
          label={t("question.label")}
          placeholder={t("question.example")}
          value={choices.question}
          onChangeText={(question) => onChange({ question })}
          maxLength={QUESTION_LENGTH}
          autoFocus={choices.question === ""}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      )}
    </View>
  );
}
