/** Runs in the page: text that is cut off, overlaps or breaks inside a word, and controls too small for a thumb. */
export function findLayoutFaults({ wordsMayBreak }) {
  const faults = [];
  const top = [...document.querySelectorAll("[role=dialog], [role=main]")].findLast((element) =>
    element.checkVisibility(),
  );
  const styleOf = (element) => getComputedStyle(element);
  const ancestors = (element) =>
    element && element !== document.body ? [element, ...ancestors(element.parentElement)] : [];
  const scrolls = (element) => /auto|scroll/.test(styleOf(element).overflowY);

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 1);
  }

  const placed = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    const { parentElement: parent, data: text } = node;
    if (
      !text.trim() ||
      parent.closest("svg, [role=img], [aria-hidden=true]") ||
      !parent.checkVisibility({ opacityProperty: true })
    )
      continue;
    const chain = ancestors(parent);
    if (
      chain.some(
        (element) => /auto|scroll/.test(styleOf(element).overflowX) && element.scrollWidth > element.clientWidth,
      )
    )
      continue;

    for (const word of wordsMayBreak ? [] : text.matchAll(/\p{L}+/gu)) {
      if (linesOf(node, word.index, word.index + word[0].length).length > 1) faults.push(`broken word: ${word[0]}`);
    }
    const frames = chain.filter(
      (element) => styleOf(element).overflowX === "hidden" || parseFloat(styleOf(element).borderLeftWidth) > 0,
    );
    const edges = [document.body, ...frames].map((element) => element.getBoundingClientRect());
    const layer = chain.find((element) => scrolls(element) || styleOf(element).position === "absolute");
    // A space at the end of a line hangs past the edge, so each word is measured alone.
    for (const word of text.matchAll(/\S+/g)) {
      for (const box of linesOf(node, word.index, word.index + word[0].length)) {
        if (edges.some(({ left, right }) => box.left < left - 1 || box.right > right + 1))
          faults.push(`cut off: ${text}`);
        const middle = (box.top + box.bottom) / 2;
        const other = placed.find(
          (it) =>
            it.parent !== parent &&
            it.layer === layer &&
            it.box.top < middle &&
            middle < it.box.bottom &&
            it.box.left < box.right - 1 &&
            box.left < it.box.right - 1,
        );
        if (other) faults.push(`overlap: ${other.text} / ${text}`);
        placed.push({ box, layer, parent, text });
      }
    }
  }

  for (const control of top.querySelectorAll(
    "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=link]",
  )) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (width > 0 && Math.min(width, height) < 44) faults.push(`${width}×${height} target: ${control.ariaLabel}`);
  }
  return [...new Set(faults)];
}
