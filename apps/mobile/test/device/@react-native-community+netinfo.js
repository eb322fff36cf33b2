import { phone, phoneState } from "../support/phone";

const listeners = new Set();

function setOnline(isConnected) {
  listeners.forEach((listener) => listener({ isConnected }));
}

phoneState(() => (setOnline(true), { setOnline }));

export default {
  configure: (configuration) => (phone.netInfoConfiguration = configuration),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
