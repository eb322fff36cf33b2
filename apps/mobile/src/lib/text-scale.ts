import { useWindowDimensions } from "react-native";

/** The person's text size; 1 is the default. */
export const useTextScale = () => useWindowDimensions().fontScale;
