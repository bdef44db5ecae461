import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fields, type TestCard } from '@fitness/contract';
import { z } from 'zod';

export interface Order {
  /** The membership's id. Each attempt to join has its own. */
  id: string;
  amountCents: number;
  currency: 'EUR';
  description: string;
  /** Where the gateway's page sends the member afterwards. */
  returnUrl: string;
  /** The gateway's own id for the payment, once it has given one. */
  reference: string | null;
  testCard?: TestCard;
}

const reference = fields.line(200);

const outcome = z.discriminatedUnion('status', [
  z.object({ status: z.literal('paid'), reference }),
  z.object({
    status: z.literal('declined'),
    reference: reference.nullish(),
    reason: fields.blankable(fields.line(300)).catch(null),
  }),
  z.object({
    status: z.literal('pending'),
    reference: reference.nullish(),
    url: z.url({ protocol: /^https?$/, normalize: true }).nullish(),
  }),
]);
export type Outcome = z.infer<typeof outcome>;

/** A centre's way to take card payments. A call that throws leaves the outcome unknown. */
export interface PaymentGateway {
  /** Called at most once for an order. */
  charge(order: Order): Promise<Outcome>;
  /** How an order stands, or `null` if its charge never arrived. It takes no money. */
  lookUp(order: Order): Promise<Outcome | null>;
}

/** Short of the ten seconds after which the app times out. */
const TIMEOUT_MS = 7000;

function withTimeout<T>(call: Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`No response in ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
  });
  return Promise.race([call, timeout]).finally(() => clearTimeout(timer));
}

/** Loads a centre's own module. A result that is late or malformed counts as a throw. */
export async function loadGateway(path: string): Promise<PaymentGateway> {
  const { default: gateway } = await import(pathToFileURL(resolve(path)).href).catch(
    (error: Error) => {
      throw new Error(`PAYMENT_GATEWAY: could not load ${path}: ${error.message}`);
    },
  );
  if (typeof gateway?.charge !== 'function' || typeof gateway.lookUp !== 'function') {
    throw new Error(`PAYMENT_GATEWAY: the default export of ${path} needs charge() and lookUp()`);
  }
  return {
    charge: async (order) => outcome.parse(await withTimeout(gateway.charge(order))),
    lookUp: async (order) => outcome.nullable().parse(await withTimeout(gateway.lookUp(order))),
  };
}
