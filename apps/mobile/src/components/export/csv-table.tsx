import clsx from "clsx";
import { FlatList, ScrollView, View } from "react-native";
import { Text } from "~/components/ui/text";
import { useTextScale } from "~/lib/text-scale";

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 20;
/** In characters. */
const WIDEST_CELL = 32;
const WIDEST_HEADING = 17;

/** A column is as wide as its longest cell, up to a limit. Long headings and notes wrap. */
function columnWidths([headings = [], ...rows]: string[][], textScale: number) {
  return headings.map((heading, column) => {
    const headingWidth = Math.min(WIDEST_HEADING, heading.length);
    const longest = rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), headingWidth);
    return Math.min(WIDEST_CELL, longest) * CHARACTER_WIDTH * textScale + CELL_PADDING;
  });
}

function TableRow({ cells, widths, isHeading }: { cells: string[]; widths: number[]; isHeading: boolean }) {
  return (
    <View role="row" className={clsx("flex-row border-b border-line", isHeading ? "bg-raised" : "bg-page")}>
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHeading ? "columnheader" : "cell"}
          variant="caption"
          tone={isHeading ? "soft" : "chalk"}
          className="px-2 py-2"
          style={{ width: widths[column] }}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

/** `rows` starts with the headings. With `scrolls` it fills its parent and draws only the rows in view. */
export function CsvTable({ rows, label, scrolls }: { rows: string[][]; label: string; scrolls: boolean }) {
  const widths = columnWidths(rows, useTextScale());
  const row = (cells: string[], index: number) => (
    <TableRow key={index} cells={cells} widths={widths} isHeading={index === 0} />
  );
  return (
    <ScrollView horizontal tabIndex={0}>
      {scrolls ? (
        <FlatList
          role="table"
          aria-label={label}
          tabIndex={0}
          data={rows}
          renderItem={({ item, index }) => row(item, index)}
          stickyHeaderIndices={[0]}
          windowSize={5}
          nestedScrollEnabled
        />
      ) : (
        <View role="table" aria-label={label}>
          {rows.map(row)}
        </View>
      )}
    </ScrollView>
  );
}
