import type * as Native from "./owner-check";

/** A lock would protect nothing in a browser, whose storage is open to its user, so none is offered. */
export const CAN_LOCK = false;

export const checkOwner: typeof Native.checkOwner = async () => "noPasscode";
