import { Ajv, type ErrorObject, type SchemaObject } from "ajv";
import addFormats from "ajv-formats";
import type { FastifySchemaCompiler } from "fastify";
import { badField } from "./problems";

function problemOf({ instancePath, keyword, params, message }: ErrorObject) {
  const named: string | undefined = params.missingProperty ?? params.additionalProperty;
  const field = [...instancePath.split("/").slice(1), ...(named === undefined ? [] : [named])].join(".") || "body";
  if (keyword === "required") return badField(field, "is required");
  if (keyword === "additionalProperties") return badField(field, "is not a field of this call");
  if (keyword === "enum") return badField(field, `must be one of ${params.allowedValues.map(String).join(", ")}`);
  if (keyword === "format") return badField(field, "must be a real date, written as YYYY-MM-DD");
  return badField(field, message ?? "is not valid");
}

/** Fastify's own validator turns a body's null into 0 and drops unknown fields; this one does neither. */
export function strictValidator(): FastifySchemaCompiler<SchemaObject> {
  const options = { strict: false, validateSchema: false };
  const forBodies = addFormats(new Ajv(options));
  const forAddresses = addFormats(new Ajv({ ...options, coerceTypes: true, useDefaults: true }));

  return ({ schema, httpPart }) => {
    const inBody = httpPart === "body";
    const check = inBody ? forBodies.compile(schema) : forAddresses.compile({ ...schema, additionalProperties: false });
    return (data: Record<string, unknown>) => {
      // Ajv would read a blank as the number 0.
      if (!inBody)
        for (const [name, value] of Object.entries(data)) if (typeof value === "string") data[name] = value.trim();
      const fault = check(data) ? undefined : check.errors?.[0];
      return fault ? { error: problemOf(fault) } : true;
    };
  };
}
