import type { ReactNode } from "react";
import { Text } from "~/components/ui/text";

export const Note = ({ children }: { children: ReactNode }) => (
  <Text variant="detail" tone="soft">
    {children}
  </Text>
);
