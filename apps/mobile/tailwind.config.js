const { fonts, palette, textSizes } = require("./src/styles/tokens");

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const rem = (pixels) => `${pixels / 16}rem`;
const gridSteps = Array.from({ length: 193 }, (_, half) => half / 2);

module.exports = {
  content: ["./src/components/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...palette },
    // Only text is in rem, so a browser's text size acts as a phone's does.
    spacing: Object.fromEntries(gridSteps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { sm: "7px", md: "10px", lg: "14px", sheet: "20px", full: "999px" },
    fontSize: mapValues(textSizes, ([size, line]) => [rem(size), rem(line)]),
    // Each weight of Geist is a family of its own.
    fontWeight: {},
    extend: { fontFamily: fonts },
  },
};
