/** The one source of the look: Tailwind's classes are made from these, and code that draws reads them directly. */
export const palette = {
  page: "#0a0a0a",
  card: "#141414",
  raised: "#1c1c1c",
  line: "#262626",
  edge: "#404040",
  chalk: "#f5f5f5",
  soft: "#a3a3a3",
  faint: "#8f8f8f",
  danger: "#ff8a80",
  scrim: "#000000",
  // The four bands differ in lightness as well as hue, for colour-blind readers.
  low: "#6cb8ff",
  moderate: "#f5e663",
  high: "#ff9a3d",
  veryHigh: "#f7609a",
} as const;

export type Colour = keyof typeof palette;

/** A colour as a faint wash, for what is selected. */
export const tint = (colour: Colour) => `${palette[colour]}24`;

export const fonts = { regular: "Geist-Regular", medium: "Geist-Medium", semibold: "Geist-SemiBold" } as const;

/** Size and line height. */
export const textSizes = {
  hero: [32, 38],
  title: [24, 30],
  heading: [20, 26],
  lead: [17, 24],
  body: [16, 22],
  detail: [14, 20],
  caption: [12, 16],
} as const;

export const PRESS_SPRING = { damping: 22, stiffness: 420, mass: 0.6 } as const;
