import { useState } from "react";

export const useTextScale = () =>
  useState(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16)[0];
