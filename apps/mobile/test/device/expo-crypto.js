import { randomFillSync } from "node:crypto";

export const getRandomValues = (array) => randomFillSync(array);
