import { newId } from "@allergy-diary/data";
import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast, Toaster } from "sonner-native";
import { i18n } from "~/lib/i18n";
import { useClockStore } from "~/stores/clock-store";
import { noteHeight, TOAST_GAP, TOAST_MARGIN, useToastFloor } from "~/stores/toast-room-store";
import { Button } from "./button";
import { Text } from "./text";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  /** A second line. */
  detail?: string;
  actions?: ToastAction[];
  tone?: "chalk" | "danger";
  /** A toast takes the place of the last one on its topic. */
  topic?: string;
  /** It goes when a sheet opens, since what it offers can be done elsewhere too. */
  isLocal?: boolean;
  /** However it ends, also when another takes its place. */
  onClose?: () => void;
}

// In a browser a fade starts a frame late, so that the toast blinks. The library takes null for no animation.
const NONE = null as never;
const FADE =
  Platform.OS === "web" ? { enter: NONE, exit: NONE } : { enter: FadeIn.duration(100), exit: FadeOut.duration(100) };
const NOTICE = "notice";
const NOTICE_MS = 3000;
// More than anyone can delete while the first Undo lasts.
const MOST_AT_ONCE = 12;

/** How long a toast stays that has something to read or to tap. */
export const TOAST_MS = 8000;

// The library's own timer stands still while a toast is touched, which would let a toast outlive what it offers.
const shown = new Map<string, ToastOptions & { endsAt: number; timer: ReturnType<typeof setTimeout> }>();

function forget(id: string) {
  const { timer, onClose } = shown.get(id) ?? {};
  clearTimeout(timer);
  shown.delete(id);
  onClose?.();
}

export function dismissToast(topic: string) {
  if (!shown.has(topic)) return;
  forget(topic);
  toast.dismiss(topic);
}

export const dismissToasts = () => [...shown.keys()].forEach(dismissToast);

export const dismissLocalToasts = () => shown.forEach(({ isLocal }, id) => isLocal && dismissToast(id));

/** Timers stand still while a phone sleeps. */
const dismissOverdue = () => shown.forEach(({ endsAt }, id) => endsAt <= Date.now() && dismissToast(id));

function ToastCard({ id, message, detail, actions = [], tone }: ToastOptions & { id: string; message: string }) {
  useEffect(() => () => noteHeight("heights", id, null), [id]);
  return (
    <View
      onLayout={({ nativeEvent }) => noteHeight("heights", id, nativeEvent.layout.height)}
      className="mx-5 min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-lg border border-edge bg-raised px-2"
    >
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
export function showToast(message: string, { topic, isLocal, onClose, ...options }: ToastOptions = {}) {
  const { actions, detail, tone } = options;
  const id = topic ?? (actions ? newId() : NOTICE);
  if (id !== NOTICE) dismissToast(NOTICE);
  forget(id);
  const duration = actions || detail || tone ? TOAST_MS : NOTICE_MS;
  shown.set(id, {
    endsAt: Date.now() + duration,
    timer: setTimeout(() => dismissToast(id), duration),
    isLocal,
    onClose,
  });
  toast.custom(<ToastCard id={id} message={message} {...options} />, {
    id,
    duration: Infinity,
    onDismiss: () => forget(id),
  });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
}

export const showWriteFailure = () => showToast(i18n.t("writeFailed"), { tone: "danger" });

/** Offers to take back what was just done, and says so if that fails. */
export const undoAction = (undo: () => Promise<unknown>): ToastAction => ({
  label: i18n.t("actions.undo"),
  onPress: () => void undo().catch(showWriteFailure),
});

export function ToastHost() {
  const floor = useToastFloor();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => useClockStore.subscribe(dismissOverdue), []);
  return (
    <Toaster
      visibleToasts={MOST_AT_ONCE}
      gap={TOAST_GAP}
      theme="dark"
      fullWindowOverlay={false}
      animation={FADE}
      position="bottom-center"
      swipeToDismissDirection="left"
      offset={Math.max(floor, bottom) + TOAST_MARGIN}
    />
  );
}
