import type { Endpoint, ParsedInput, ResponseOf } from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Identify, Member } from './callers';
import { Page } from './page';

/** Callers who are given the same `response` object share its serialised page. */
export type PollHandler<E extends Endpoint> = (input: {
  query: ParsedInput<E, 'query'>;
  caller: Member | undefined;
}) => Promise<{ response: ResponseOf<E>; isPersonal: boolean }>;

/** Remembers each caller for a minute. Before anything personal is sent, the token is checked again. */
export function pollResponder<E extends Endpoint>(
  endpoint: E,
  identify: Identify,
  handler: PollHandler<E>,
): (request: FastifyRequest, reply: FastifyReply) => Promise<unknown> {
  const callers = new LRUCache<string, Member>({ max: 20_000, ttl: MINUTE });
  const pages = new WeakMap<object, Page>();

  async function check(authorization: string): Promise<Member> {
    callers.delete(authorization);
    const member = (await identify(endpoint, authorization)) as Member;
    callers.set(authorization, member);
    return member;
  }

  return async (request, reply) => {
    const { authorization = '' } = request.headers;
    const remembered = callers.get(authorization);
    const caller = remembered ?? (authorization ? await check(authorization) : undefined);
    const query = request.query as ParsedInput<E, 'query'>;
    const { response, isPersonal } = await handler({ query, caller });
    if (isPersonal && remembered) await check(authorization);

    const page = pages.get(response as object) ?? new Page(response);
    if (!isPersonal) pages.set(response as object, page);
    return page.bodyFor(request, reply);
  };
}
