import type { Endpoint } from '@fitness/contract';
import type { Catalogue } from './catalogue';
import { classTypes } from './kinds/class-types';
import { membershipTypes } from './kinds/membership-types';
import { news } from './kinds/news';
import { offers } from './kinds/offers';

// Each reads only its own list's data, which is all that the shared screens pass to it.
export const CATALOGUES = [
  classTypes,
  news,
  offers,
  membershipTypes,
] as unknown as Catalogue<Endpoint>[];

/** The catalogue at `/name`. */
export function catalogueNamed(name: unknown): Catalogue | undefined {
  return CATALOGUES.find(({ path }) => path === `/${name}`);
}
