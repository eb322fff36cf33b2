import { LIMITS, type RecordOf } from "@allergy-diary/domain";
import {
  changesNothing,
  DELETABLE,
  isEmpty,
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
import { ShortList } from "./short-list";
import { describeUpdate, FETCHED, OWN_KINDS, type OwnKind, useChangeWords, useSettingLines } from "./use-change-words";
import type { RestoreState } from "./use-restore-plan";

type Way = keyof ListChanges<unknown>;

const WAYS: Way[] = ["removed", "added", "updated"];
/** More new entries than these are only counted. */
const FEW = 3;

function KindLine<Name extends OwnKind>(props: { name: Name; way: Way; changes: ListChanges<RecordOf<Name>> }) {
  const { name, way, changes } = props;
  const { t } = useTranslation("backup");
  const { number } = useFormats();
  const words = useChangeWords()[name];
  const isEntries = name === "entries";
  const isListed = !isEntries || way !== "added" || changes.added.length <= FEW;
  return (
    <View className="gap-0.5">
      <Fact label={t(`kinds.${name as OwnKind}`)} value={number(changes[way].length)} />
      {way === "updated" ? (
        <ShortList items={changes.updated} nameOf={(pair) => describeUpdate(words, pair)} />
      ) : (
        isListed && <ShortList items={changes[way]} nameOf={words.name} inline={!isEntries} />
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
    () => OWN_KINDS.map((name) => ({ name, changes: visibleChanges<RecordOf<OwnKind>>(changes[name]) })),
    [changes],
  );
  const settings = useSettingLines(changes.profile);
  const fetched = FETCHED.filter((name) => !isEmpty(changes[name])).map((name) => t(`kinds.${name}`));
  const deleted = DELETABLE.filter((name) => deletedHere[name].length > 0);

  return (
    <>
      {changesNothing(changes) && (
        <Text variant="strong">
          {t(deleted.length + placesLeftOut.length === 0 ? "changes.hasEverything" : "changes.none")}
        </Text>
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
                {settings.map((line) => (
                  <Text key={line} variant="detail">
                    {line}
                  </Text>
                ))}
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
      {fetched.length > 0 && (
        <Text variant="detail" tone="soft">
          {t("changes.alongside", { kinds: fetched.join(", ") })}
        </Text>
      )}
      {placesLeftOut.length > 0 && (
        <Text tone="soft">
          {t("changes.placesLeftOut", { limit: LIMITS.savedPlaces, names: placesLeftOut.join(", ") })}
        </Text>
      )}
    </>
  );
}
