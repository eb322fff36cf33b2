import { phone, phoneState } from "../support/phone";

// Without `coords`, a fix never arrives.
phoneState(() => ({ location: { granted: false, coords: null } }));

export const Accuracy = { Low: 2 };
export const getForegroundPermissionsAsync = async () => ({ granted: phone.location.granted });
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = () => new Promise((resolve) => phone.location.coords && resolve(phone.location));
