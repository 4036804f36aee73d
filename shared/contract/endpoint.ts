import type { z } from "zod";

/** One call of the REST API. Forms, routes and the OpenAPI document all read this description. */
export interface Endpoint {
  method: "GET" | "POST" | "PATCH" | "PUT" | "DELETE";
  /** May hold one parameter, such as `/swimmers/:id`. */
  path: string;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with this kind of file in the field `file`. */
  upload?: "photo" | "table";
  /** The answer's JSON schema, or the media type of a download. */
  response: z.ZodType | `${string}/${string}`;
}

export const endpoint = <const E extends Endpoint>(described: E): E => described;

export type HasId<E extends Endpoint> = E["path"] extends `${string}/:${string}` ? true : false;

/** What a caller passes: `id` fills the path's parameter. */
export type RequestOf<E extends Endpoint> = (HasId<E> extends true ? { id: string } : unknown) &
  (E extends { body: infer B extends z.ZodType } ? { body: z.input<B> } : unknown) &
  (E extends { query: infer Q extends z.ZodType }
    ? object extends z.input<Q>
      ? { query?: z.input<Q> }
      : { query: z.input<Q> }
    : unknown);

export type BodyOf<E extends Endpoint> = E extends { body: infer B extends z.ZodType }
  ? z.output<B>
  : undefined;
export type QueryOf<E extends Endpoint> = E extends { query: infer Q extends z.ZodType }
  ? z.output<Q>
  : undefined;
export type ResponseOf<E extends Endpoint> = E["response"] extends z.ZodType
  ? z.output<E["response"]>
  : Uint8Array;

export const pathOf = (described: Endpoint, id = ""): string =>
  described.path.replace(/:\w+/, encodeURIComponent(id));

export interface ErrorBody {
  /** `fields` maps an input's dotted path to its own message. */
  error: { code: string; message: string; fields?: Record<string, string> };
}
