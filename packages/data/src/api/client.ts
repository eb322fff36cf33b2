import type { Api, paths } from "@allergy-diary/contract";
import { type Day, type Language, type Point, roundPoint } from "@allergy-diary/domain";
import createClient from "openapi-fetch";
import type { z } from "zod";
import { ApiError } from "./api-error";
import { type Box, snapBox } from "./box";
import { briefRequest } from "./brief-request";
import { briefReply, cellsReply, conditionsReply, placesReply, seasonReply } from "./replies";

/** A request as it left. */
export interface SentRequest {
  method: string;
  url: string;
  body: string | null;
}

export interface ApiOptions {
  /** Empty for the page's own origin. */
  baseUrl: string;
  /** With any other address, every call is refused and nothing is sent. */
  requireHttps?: boolean;
  /** For a browser's own cache. A phone must leave it out: React Native turns it into a query parameter. */
  cache?: "no-store";
  /** Told of each request as it is handed to the system. */
  onRequest?: (request: SentRequest) => void;
  /** Told of the same object, if no answer to it came. */
  onNoAnswer?: (request: SentRequest) => void;
  timeoutMs?: number;
  briefTimeoutMs?: number;
}

export type ApiClient = ReturnType<typeof createApiClient>;

// These go with each call, not with the client: React Native's Request drops `redirect`, and openapi-fetch puts back
// only a call's own options.
const EVERY_CALL = {
  credentials: "omit",
  referrerPolicy: "no-referrer",
  // A redirect could lead to another host, or off HTTPS.
  redirect: "error",
  // The system's HTTP cache is not encrypted. This has the backend forbid it to keep the answer.
  headers: { "Cache-Control": "no-store" },
  parseAs: "text",
} as const;

type Send = (
  options: typeof EVERY_CALL & { signal: AbortSignal; fetch: (request: Request) => Promise<Response> },
) => Promise<{ data?: string; response: Response }>;

const MAX_QUERY_LENGTH = 100;

function readReply<Reply>(shape: z.ZodType<Reply>, text = ""): Reply {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    throw new ApiError("malformed", "The answer is not what the contract describes.");
  }
}

const statusError = (status: number) =>
  new ApiError(status >= 500 || status === 429 ? "server" : "refused", `The backend answered ${status}.`, status);

/** The only code in the app that makes requests. It never retries: each caller has its own rule for that. */
export function createApiClient(options: ApiOptions) {
  const { baseUrl, requireHttps = false, cache, timeoutMs = 15_000, briefTimeoutMs = 60_000 } = options;
  const backend = createClient<paths>({ baseUrl, ...(cache && { cache }) });

  async function call<Reply>(shape: z.ZodType<Reply>, send: Send, signal?: AbortSignal, limitMs = timeoutMs) {
    if (requireHttps && !/^https:\/\//i.test(baseUrl)) throw new ApiError("refused", "The backend must use HTTPS.");
    if (signal?.aborted) throw new ApiError("unreachable", "The request was cancelled.");

    const controller = new AbortController();
    const cancel = () => controller.abort();
    const timer = setTimeout(cancel, limitMs);
    signal?.addEventListener("abort", cancel);
    let head: Response | undefined;

    async function reportAndFetch(request: Request) {
      const body = request.method === "GET" ? null : await request.clone().text();
      const sent = { method: request.method, url: request.url, body };
      options.onRequest?.(sent);
      try {
        return (head = await fetch(request));
      } catch (error) {
        options.onNoAnswer?.(sent);
        throw error;
      }
    }

    const { data, response } = await send({ ...EVERY_CALL, signal: controller.signal, fetch: reportAndFetch })
      .catch(() => {
        if (signal?.aborted) throw new ApiError("unreachable", "The request was cancelled.");
        if (controller.signal.aborted) throw new ApiError("timeout", "The backend took too long to answer.");
        if (!head) throw new ApiError("unreachable", "The backend could not be reached.");
        throw head.ok ? new ApiError("malformed", "The answer was cut off.") : statusError(head.status);
      })
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", cancel);
      });
    if (!response.ok) throw statusError(response.status);
    return readReply(shape, data);
  }

  return {
    conditions(point: Point, { days, start }: { days: number; start?: Day }, signal?: AbortSignal) {
      const params = { query: { ...roundPoint(point), days, start } };
      return call(conditionsReply, (init) => backend.GET("/conditions", { ...init, params }), signal);
    },

    cells(box: Box, date: Day | undefined, signal?: AbortSignal) {
      const { west, south, east, north } = snapBox(box);
      const params = { query: { bbox: [west, south, east, north].join(","), date } };
      return call(cellsReply, (init) => backend.GET("/cells", { ...init, params }), signal);
    },

    searchPlaces(query: string, language: Language, signal?: AbortSignal) {
      const params = { query: { q: [...query.trim()].slice(0, MAX_QUERY_LENGTH).join(""), language } };
      return call(placesReply, (init) => backend.GET("/places/search", { ...init, params }), signal);
    },

    season(providerId: string, signal?: AbortSignal) {
      const params = { path: { providerId } };
      return call(seasonReply, (init) => backend.GET("/places/{providerId}/season", { ...init, params }), signal);
    },

    async brief(request: Api["BriefRequest"], signal?: AbortSignal) {
      const { data: body } = briefRequest.safeParse(request);
      if (!body) throw new ApiError("refused", "A brief may carry only figures, codes and placeholders.");
      return call(briefReply, (init) => backend.POST("/briefs", { ...init, body }), signal, briefTimeoutMs);
    },
  };
}
