import { z } from "zod";
import type { Route } from "./routes/route";

const jsonSchema = (schema: z.ZodType, io: "input" | "output") =>
  z.toJSONSchema(schema, { io, unrepresentable: "any", cycles: "ref" });
const json = (schema: object) => ({ "application/json": { schema } });
const FILE = {
  type: "object",
  required: ["file"],
  properties: { file: { type: "string", format: "binary" } },
};
const ERROR = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

function describeRoute({ endpoint, roles }: Route): object {
  const { summary, path, query, body, upload, response } = endpoint;
  const id = /:(\w+)/.exec(path)?.[1];
  const filters = query && jsonSchema(query, "input");
  const content = upload
    ? { "multipart/form-data": { schema: FILE } }
    : body && json(jsonSchema(body, "input"));
  return {
    summary,
    ...(roles === "anyone"
      ? {}
      : { description: `Roles: ${roles.join(", ")}.`, security: [{ bearer: [] }] }),
    parameters: [
      ...(id ? [{ name: id, in: "path", required: true, schema: { type: "string" } }] : []),
      ...Object.entries(filters?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: "query",
        required: filters?.required?.includes(name),
        schema,
      })),
    ],
    requestBody: content && { content },
    responses: {
      200: {
        description: "Done",
        content:
          typeof response === "string" ? { [response]: {} } : json(jsonSchema(response, "output")),
      },
      default: { description: "Refused", content: json(jsonSchema(ERROR, "output")) },
    },
  };
}

export function describeApi(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const { path, method } = route.endpoint;
    (paths[path.replace(/:(\w+)/, "{$1}")] ??= {})[method.toLowerCase()] = describeRoute(route);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Swim Academy API", version: "1" },
    components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    paths,
  };
}
