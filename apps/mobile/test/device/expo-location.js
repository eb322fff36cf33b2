import { phone, phoneState } from "../support/phone";

// Without `coords`, a fix never arrives.
phoneState(() => ({ location: { granted: false, coords: null } }));

export const Accuracy = { Low: 2 };
export const getForegroundPermissionsAsync = async () => ({ granted: phone.location.granted });
export const requestForegroundPermissionsAsync = getForegroundPermissionsAsync;
export const getLastKnownPositionAsync = async () => null;
export const getCurrentPositionAsync = () =>
  new Promise((resolve, reject) => (phone.location.coords ? resolve(phone.location) : waiting.push(reject)));

// The app's own time limit on a fix would outlast the test file.
const waiting = [];
afterEach(() => waiting.splice(0).forEach((reject) => reject(new Error("Location is unavailable"))));
