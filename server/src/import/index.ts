export { type InboxSettings, startInbox } from "./inbox";
