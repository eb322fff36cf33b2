import Trash from "lucide-react-native/icons/trash-2";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./icon";
import { showWriteFailure } from "./toast";

const DeleteHint = () => (
  <View className="w-28 items-center justify-center">
    <Icon of={Trash} size={22} colour="danger" />
  </View>
);

/** A shortcut only: whatever can be swiped away also has a Delete button. Its child needs an opaque background. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => Promise<unknown>; children: ReactNode }) {
  const row = useRef<SwipeableMethods>(null);
  const [isDragged, setIsDragged] = useState(false);

  // A list reuses the row for another item, which must not find it open.
  function reset() {
    row.current?.reset();
    setIsDragged(false);
  }

  return (
    <Swipeable
      ref={row}
      renderRightActions={DeleteHint}
      rightThreshold={80}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsDragged(true)}
      onSwipeableWillClose={() => setIsDragged(false)}
      onSwipeableOpen={() => void onDelete().catch(showWriteFailure).finally(reset)}
    >
      {children}
      {/* A mouse that is released over the row would also click it. */}
      {isDragged && <View className="absolute bottom-0 left-0 right-0 top-0" />}
    </Swipeable>
  );
}
