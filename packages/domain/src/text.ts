/** Counts code points, so that an emoji is one character and not two. */
export const characterCount = (text: string) => [...text].length;

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
