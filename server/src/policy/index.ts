import { isOneOf, LANGUAGES } from "@allergy-diary/domain";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../settings";
import { policyPage } from "./page";

/** The page that the app and the stores link to. It runs no script and loads nothing. */
export function addPrivacyPolicy(app: FastifyInstance, { publisher }: Pick<Settings, "publisher">) {
  app.get<{ Querystring: { language?: string } }>("/privacy-policy", ({ query: { language } }, reply) =>
    reply
      .type("text/html; charset=utf-8")
      .header("cache-control", "no-cache")
      .header("content-security-policy", "default-src 'none'; style-src 'unsafe-inline'")
      .send(policyPage(isOneOf(LANGUAGES, language) ? language : "en", publisher)),
  );
}
