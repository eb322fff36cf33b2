import { phone, phoneState } from "./phone";

// `pickedMoment` is what the person chooses in Android's next date or time dialog.
phoneState(() => ({ pickedMoment: null }));

export const dialogModule = (action) => ({
  __esModule: true,
  default: { open: async () => ({ action, timestamp: +phone.pickedMoment, utcOffset: 0 }), dismiss: async () => true },
});
