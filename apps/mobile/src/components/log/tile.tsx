import clsx from "clsx";
import type { ReactNode } from "react";
import { selectableBox } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";
import { Touchable, type TouchableProps } from "~/components/ui/touchable";

interface TileProps extends Pick<
  TouchableProps,
  "onPress" | "disabled" | "onLongPress" | "aria-label" | "accessibilityHint"
> {
  name: string;
  selected: boolean;
  /** Stands below the name. */
  children?: ReactNode;
}

/** A checkbox of the form's grid. */
export function Tile({ name, selected, children, ...props }: TileProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={name}
      className={clsx("items-center justify-center rounded-md border px-1 py-0.5", selectableBox(selected))}
      {...props}
    >
      <Text variant="caption" tone={selected ? "chalk" : "soft"} className="text-center">
        {name}
      </Text>
      {children}
    </Touchable>
  );
}
