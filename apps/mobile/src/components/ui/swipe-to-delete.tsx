import Trash from "lucide-react-native/icons/trash-2";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./icon";
import { showWriteFailure } from "./toast";
import { DragContext } from "./touchable";

/** Its room is measured beforehand, and its icon is drawn only for the row that is swiped. */
const DeleteHint = ({ isShown }: { isShown: boolean }) => (
  <View className="w-28 items-center justify-center">{isShown && <Icon of={Trash} size={22} colour="danger" />}</View>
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
      renderRightActions={() => <DeleteHint isShown={isDragged} />}
      rightThreshold={80}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsDragged(true)}
      onSwipeableClose={() => setIsDragged(false)}
      onSwipeableOpen={() => void onDelete().catch(showWriteFailure).finally(reset)}
    >
      <DragContext value={isDragged}>{children}</DragContext>
    </Swipeable>
  );
}
