import { phone, phoneState } from "../support/phone";

const listeners = new Set();

let isConnected;

function setOnline(value) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

phoneState(() => (setOnline(true), { setOnline }));

export default {
  configure: (configuration) => (phone.netInfoConfiguration = configuration),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
