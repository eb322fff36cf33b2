import { AccessibilityInfo, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { i18n } from "~/lib/i18n";
import { useFooterStore } from "~/stores/footer-store";
import { Button } from "./button";
import { Text } from "./text";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  actions?: ToastAction[];
  tone?: "chalk" | "danger";
}

// The library's own animations do not run in a browser.
const FADE = { enter: FadeIn.duration(100), exit: FadeOut.duration(100) };

export const dismissToasts = () => void toast.dismiss();

function ToastCard({ message, actions = [], tone }: ToastOptions & { message: string }) {
  return (
    <View className="mx-5 min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-lg border border-edge bg-raised px-2">
      <Text role="alert" variant="control" tone={tone} className="shrink px-2 py-3">
        {message}
      </Text>
      <View className="ml-auto shrink flex-row flex-wrap justify-end gap-x-1">
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            look="quiet"
            label={label}
            onPress={() => {
              dismissToasts();
              onPress();
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** One toast at a time, so that Undo always means the last thing done. */
export function showToast(message: string, options: ToastOptions = {}) {
  dismissToasts();
  toast.custom(<ToastCard message={message} {...options} />, {
    duration: options.actions || options.tone ? 8000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showWriteFailure = () => showToast(i18n.t("writeFailed"), { tone: "danger" });

/** Offers to take back what was just done, and says so if that fails. */
export const undoAction = (undo: () => Promise<unknown>): ToastAction => ({
  label: i18n.t("actions.undo"),
  onPress: () => void undo().catch(showWriteFailure),
});

export function ToastHost() {
  const footerHeight = useFooterStore(({ height }) => height);
  const { bottom } = useSafeAreaInsets();
  return (
    <Toaster
      theme="dark"
      fullWindowOverlay={false}
      animation={FADE}
      position="bottom-center"
      swipeToDismissDirection="left"
      offset={Math.max(footerHeight, bottom) + 8}
    />
  );
}
