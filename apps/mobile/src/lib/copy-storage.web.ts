// No system backup carries a browser's storage, so a browser keeps its files by hand.

export const CAN_KEEP_COPY = false;

const unavailable = () => Promise.reject(new Error("A browser keeps no copy"));

export const hasCopy = () => false;
export const copySize = () => 0;
export const readCopy = unavailable;
export const readCopyKey = unavailable;
export const storeCopyKey = unavailable;
export const replaceCopy = unavailable;
export const deleteCopy = () => Promise.resolve();
