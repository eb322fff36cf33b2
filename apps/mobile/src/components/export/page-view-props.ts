export interface PageViewProps {
  html: string;
  /** The width that the pages are laid out for, in CSS pixels. They are scaled to fit the view. */
  width: number;
  label: string;
  /** False for a picture of page one, which leaves scrolling to the sheet. */
  scrolls: boolean;
}
