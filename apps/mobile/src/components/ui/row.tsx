import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { selectableBox } from "./chip";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface RowContent {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: "chalk" | "danger";
}

const ROW = "min-h-13 flex-row items-center gap-3 px-4 py-2.5";
const spoken = ({ title, detail }: RowContent) => (detail ? `${title}, ${detail}` : title);

export function RowBody({ title, detail, icon, tone = "chalk" }: RowContent) {
  return (
    <>
      {icon && <Icon of={icon} colour={tone === "danger" ? tone : "soft"} />}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowContent, Pick<TouchableProps, "onPress" | "writes"> {
  role?: "button" | "link";
}

/** A row of a flush card that leads somewhere. */
export function Row({ onPress, role, writes, ...content }: RowProps) {
  return (
    <Touchable role={role} writes={writes} aria-label={spoken(content)} onPress={onPress} className={ROW}>
      <RowBody {...content} />
      <Icon of={ChevronRight} colour="faint" />
    </Touchable>
  );
}

interface OptionRowProps extends RowContent {
  role: "checkbox" | "radio";
  selected: boolean;
  onPress: () => void;
}

/** A choice that needs a line of explanation, which a chip has no room for. */
export function OptionRow({ role, selected, onPress, ...content }: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={spoken(content)}
      onPress={onPress}
      className={clsx("flex-row items-center gap-3 rounded-lg border px-4 py-2.5", selectableBox(selected))}
    >
      <RowBody {...content} />
      <Icon of={selected ? CircleCheck : Circle} size={22} colour={selected ? "chalk" : "faint"} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Outside a card, with no padding of its own. */
  bare?: boolean;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, disabled, bare, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={spoken(content)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={bare ? "flex-row items-center gap-3" : ROW}
    >
      <RowBody {...content} />
      <View
        className={clsx(
          "h-7 w-12 justify-center rounded-full px-1",
          value ? "items-end bg-chalk" : "items-start bg-edge",
        )}
      >
        <View className={clsx("h-5 w-5 rounded-full", value ? "bg-page" : "bg-soft")} />
      </View>
    </Touchable>
  );
}

export const Divider = () => <View className="h-[1px] bg-line" />;
