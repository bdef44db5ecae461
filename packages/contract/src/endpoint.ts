import type { z } from 'zod';

/** `optional` serves visitors too, and recognises a member who sends a token. */
export type Access = 'public' | 'optional' | 'member' | 'staff';

/** One route under `/api`. The server, its OpenAPI document and the client all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** A staff endpoint refuses an instructor's key unless it sets this. */
  instructors?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request's body is a file, sent as `application/octet-stream`. */
  upload?: { maxMegabytes: number };
  /** Absent where the status is 204. */
  response?: z.ZodType;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

/** A part of a request as the caller writes it. */
export type RequestInput<
  E extends Endpoint,
  Part extends 'query' | 'body',
> = E[Part] extends z.ZodType ? z.input<E[Part]> : undefined;

/** A part of a request once it is checked and normalised. */
export type ParsedInput<
  E extends Endpoint,
  Part extends 'query' | 'body',
> = E[Part] extends z.ZodType ? z.output<E[Part]> : undefined;

export type ResponseOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : // biome-ignore lint/suspicious/noConfusingVoidType: a 204 handler returns nothing
    void;
