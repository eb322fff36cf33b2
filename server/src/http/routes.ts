import type { Api, operations } from "@allergy-diary/contract";
import type { Day, Language, Point } from "@allergy-diary/domain";
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from "fastify";
import openapiGlue from "fastify-openapi-glue";
import { CONTRACT_FILE } from "../locations";
import { type Box, checkDay, parseBox } from "./parameters";
import { Problem } from "./problems";

type Awaitable<T> = T | Promise<T>;

/** What stands behind the contract's five calls. Input arrives checked. */
export interface Services {
  conditions(point: Point, days: number, start?: Day): Awaitable<Api["Conditions"][]>;
  cells(box: Box, date?: Day): Awaitable<Api["Cell"][]>;
  search(query: string, language: Language): Awaitable<Api["Place"][]>;
  season(providerId: string): Awaitable<Api["SeasonMonth"][] | null>;
  brief(request: Api["BriefRequest"], hungUp: AbortSignal): Awaitable<Api["BriefText"]>;
}

type JsonBody = { content: { "application/json": { schema: object } } };
export type Operation = keyof operations;
type Call<Name extends Operation> = FastifyRequest<{
  Querystring: operations[Name]["parameters"]["query"];
  Params: operations[Name]["parameters"]["path"];
  Body: Api["BriefRequest"];
}>;

function handlersOf(services: Services): {
  [Name in Operation]: (request: Call<Name>, reply: FastifyReply) => unknown;
} {
  return {
    getConditions: ({ query }) => services.conditions(query, query.days ?? 5, checkDay("start", query.start)),
    getCells: ({ query }) => services.cells(parseBox(query.bbox), checkDay("date", query.date)),
    searchPlaces: ({ query }) => services.search(query.q, query.language ?? "en"),
    getSeason: async ({ params }) => {
      const season = await services.season(params.providerId);
      if (!season) throw new Problem(404, "providerId names no known place");
      return season;
    },
    writeBrief: ({ body }, reply) => {
      const caller = new AbortController();
      reply.raw.once("close", () => caller.abort());
      return services.brief(body, caller.signal);
    },
  };
}

/** Adds a route for each operation in openapi.yaml, which also supplies its validation. */
export async function addContractRoutes(
  app: FastifyInstance,
  services: Services,
  optionsFor: (operation: Operation) => Partial<RouteOptions> = () => ({}),
) {
  const handlers = handlersOf(services);
  // Fastify would let a body of any type that the contract does not list go by unchecked, and a missing one too.
  app.addHook("onRoute", ({ schema }) => {
    if (schema?.body) schema.body = (schema.body as JsonBody).content["application/json"].schema;
  });
  await app.register(openapiGlue, {
    specification: CONTRACT_FILE,
    operationResolver: (id: string) =>
      ({ handler: handlers[id as Operation], ...optionsFor(id as Operation) }) as RouteOptions,
  });
}
