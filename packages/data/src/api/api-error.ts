/**
 * - `unreachable`: no answer came, or the caller gave up.
 * - `timeout`: the answer took too long.
 * - `server`: 5xx or 429, which may pass.
 * - `refused`: another status, or a request that the client would not send. Repeating it will not help.
 * - `malformed`: the answer was cut off, or is not what the contract describes.
 */
export type ApiErrorKind = "unreachable" | "timeout" | "server" | "refused" | "malformed";

/** Its message names no place, query or figure, so it is safe wherever errors end up. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;

  constructor(kind: ApiErrorKind, message: string, status?: number) {
    super(message);
    this.kind = kind;
    this.status = status;
  }
}
