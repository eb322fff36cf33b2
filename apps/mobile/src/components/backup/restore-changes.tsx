import { LIMITS, LIST_NAMES, type ListName, type RecordOf } from "@allergy-diary/domain";
import {
  changedSettings,
  changesNothing,
  DELETABLE,
  type ListChanges,
  type RestorePlan,
  visibleChanges,
} from "@allergy-diary/domain/backup";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { Fact } from "./fact";
import { withholdsNothing } from "./restore-outcome";
import { ShortList } from "./short-list";
import { describeUpdate, useChangeWords } from "./use-change-words";
import type { RestoreState } from "./use-restore-plan";

type Way = keyof ListChanges<unknown>;

/** The most harmful first. */
const WAYS: Way[] = ["removed", "updated", "added"];
const KINDS = [...LIST_NAMES].sort((a, b) => Number(b === "entries") - Number(a === "entries"));

function KindLine<Name extends ListName>(props: { name: Name; way: Way; changes: ListChanges<RecordOf<Name>> }) {
  const { name, way, changes } = props;
  const { t } = useTranslation("backup");
  const { number } = useFormats();
  const words = useChangeWords()[name];
  const isEntries = name === "entries";
  return (
    <View className="gap-0.5">
      <Fact label={t(`kinds.${name as ListName}`)} value={number(changes[way].length)} />
      {words && way === "updated" && (
        <ShortList items={changes.updated} nameOf={(pair) => describeUpdate(words, pair)} />
      )}
      {words && way !== "updated" && !(isEntries && way === "added") && (
        <ShortList items={changes[way]} nameOf={words.name} inline={!isEntries} />
      )}
    </View>
  );
}

const Group = ({ label, children }: { label: string; children: ReactNode }) => (
  <Section label={label}>
    <Card>{children}</Card>
  </Section>
);

/** Names every change of the plan, and what the plan leaves out. */
export function RestoreChanges({ plan, state }: { plan: RestorePlan; state: RestoreState }) {
  const { t } = useTranslation("backup");
  const { changes, deletedHere, placesLeftOut } = plan;
  const lists = useMemo(
    () => KINDS.map((name) => ({ name, changes: visibleChanges<RecordOf<ListName>>(changes[name]) })),
    [changes],
  );
  const settings = changedSettings(changes.profile).map((setting) =>
    t(`settings.${setting}`, { place: changes.profile.after?.homeName ?? "–" }),
  );
  const deleted = DELETABLE.filter((name) => deletedHere[name].length > 0);

  return (
    <>
      {changesNothing(changes) && (
        <Text variant="strong">{t(withholdsNothing(plan) ? "changes.hasEverything" : "changes.none")}</Text>
      )}
      {WAYS.map((way) => {
        const shown = lists.filter((list) => list.changes[way].length > 0);
        const hasSettings = way === "updated" && settings.length > 0;
        if (shown.length === 0 && !hasSettings) return null;
        return (
          <Group key={way} label={t(`changes.${way}`)}>
            {hasSettings && (
              <View className="gap-0.5">
                <Text tone="soft">{t("kinds.settings")}</Text>
                <Text variant="detail">{settings.join(", ")}</Text>
              </View>
            )}
            {shown.map((list) => (
              <KindLine key={list.name} way={way} {...list} />
            ))}
          </Group>
        );
      })}
      {deleted.length > 0 && (
        <Group label={t("changes.deleted")}>
          {deleted.map((name) => (
            <KindLine
              key={name}
              name={name}
              way="removed"
              changes={{ added: [], updated: [], removed: deletedHere[name] }}
            />
          ))}
          <SwitchRow
            bare
            title={t("changes.bringBack")}
            value={Boolean(state.choices.bringBackDeleted)}
            onChange={(bringBackDeleted) => state.choose({ bringBackDeleted })}
            disabled={Boolean(state.running)}
          />
        </Group>
      )}
      {placesLeftOut.length > 0 && (
        <Text tone="soft">
          {t("changes.placesLeftOut", { limit: LIMITS.savedPlaces, names: placesLeftOut.join(", ") })}
        </Text>
      )}
    </>
  );
}
