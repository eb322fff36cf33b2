import { useState } from "react";
import { View } from "react-native";
import type { PageViewProps } from "./page-view-props";

const SCROLLBAR_WIDTH = 16;

export function PageView({ html, width, label, scrolls }: PageViewProps) {
  const [box, setBox] = useState({ width: 0, height: 0 });
  const laidOut = width + (scrolls ? SCROLLBAR_WIDTH : 0);
  const scale = box.width / laidOut;
  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          // A frame whose content changes would add a step to the browser's Back button.
          key={html}
          title={label}
          srcDoc={html}
          sandbox="allow-same-origin"
          inert={!scrolls}
          scrolling={scrolls ? "auto" : "no"}
          className="absolute origin-top-left"
          style={{ width: laidOut, height: box.height / scale, transform: `scale(${scale})` }}
        />
      )}
    </View>
  );
}
