import type { MembershipType, ServerConfig } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';

export type PayingBy = ServerConfig['payment'] | 'nothing';

export function payingBy({ priceCents }: MembershipType, { payment }: ServerConfig): PayingBy {
  return priceCents === 0 ? 'nothing' : payment;
}

export function payLabel(verb: 'Join' | 'Renew', by: PayingBy, priceCents: number): string {
  const price = priceLabel(priceCents);
  return {
    nothing: verb,
    reception: `${verb} and pay at reception`,
    gateway: `Pay ${price} by card`,
    'test-cards': `Pay ${price}`,
  }[by];
}
