import type { ComponentProps } from "react";
import { Field } from "~/components/ui/field";

/** Hidden as it is typed, which also keeps it out of the keyboard's suggestions. */
export const PassphraseField = (props: ComponentProps<typeof Field>) => (
  <Field secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />
);
