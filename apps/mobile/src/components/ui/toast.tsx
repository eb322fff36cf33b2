import { newId } from "@allergy-diary/data";
import { AccessibilityInfo, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { i18n } from "~/lib/i18n";
import { useFooterStore } from "~/stores/footer-store";
import { Button } from "./button";
import { TapShield } from "./tap-shield";
import { Text } from "./text";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  /** A second line. */
  detail?: string;
  actions?: ToastAction[];
  tone?: "chalk" | "danger";
  /** A toast takes the place of the last one on its topic. */
  topic?: string;
  onClose?: () => void;
}

// The library's own animations do not run in a browser.
const FADE = { enter: FadeIn.duration(100), exit: FadeOut.duration(100) };
const NOTICE = "notice";
const NOTICE_MS = 3000;
// More than anyone can delete while the first Undo lasts.
const MOST_AT_ONCE = 12;

/** How long a toast stays that has something to read or to tap. */
export const TOAST_MS = 8000;

export const dismissToasts = () => void toast.dismiss();

export const dismissToast = (topic: string) => void toast.dismiss(topic);

function ToastCard({ id, message, detail, actions = [], tone }: ToastOptions & { id: string; message: string }) {
  return (
    <View className="mx-5 min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-lg border border-edge bg-raised px-2">
      <View accessible role="alert" className="shrink px-2 py-2">
        <Text variant="control" tone={tone}>
          {message}
        </Text>
        {detail ? (
          <Text variant="detail" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
      <View className="ml-auto shrink flex-row flex-wrap justify-end gap-x-1">
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            look="quiet"
            label={label}
            onPress={() => {
              dismissToast(id);
              onPress();
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** A plain notice gives way to the next toast. One with actions stays its full time, so no Undo is lost to another. */
export function showToast(message: string, { topic, onClose, ...options }: ToastOptions = {}) {
  const { actions, detail, tone } = options;
  const id = topic ?? (actions ? newId() : NOTICE);
  if (id !== NOTICE) dismissToast(NOTICE);
  toast.custom(<ToastCard id={id} message={message} {...options} />, {
    id,
    duration: actions || detail || tone ? TOAST_MS : NOTICE_MS,
    onDismiss: onClose,
    onAutoClose: onClose,
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}

export const showWriteFailure = () => showToast(i18n.t("writeFailed"), { tone: "danger" });

/** Offers to take back what was just done, and says so if that fails. */
export const undoAction = (undo: () => Promise<unknown>): ToastAction => ({
  label: i18n.t("actions.undo"),
  onPress: () => void undo().catch(showWriteFailure),
});

/** What lies over every screen: the toasts, and over those the shield against a second tap. */
export function ToastHost() {
  const footerHeight = useFooterStore(({ height }) => height);
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <Toaster
        visibleToasts={MOST_AT_ONCE}
        gap={4}
        theme="dark"
        fullWindowOverlay={false}
        animation={FADE}
        position="bottom-center"
        swipeToDismissDirection="left"
        offset={Math.max(footerHeight, bottom) + 8}
      />
      <TapShield />
    </>
  );
}
