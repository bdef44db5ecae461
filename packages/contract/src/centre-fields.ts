import { z } from 'zod';
import type { Coordinates } from './coordinates';
import { errorText, line } from './fields';

export function listOf<Item extends z.ZodType>(item: Item, max: number): z.ZodArray<Item> {
  return z.array(item, errorText('Must be a list')).max(max, `At most ${max} entries`);
}

// Wider than zod's own pattern, which refuses valid addresses such as r&d@example.com.
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]+(-+[a-z\d]+)*\.)+[a-z]{2,}$/;

/** One address, also as pasted from a mail program or a word processor. */
export const email = line(254)
  .overwrite((typed) =>
    typed
      .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:/i, '')
      .replaceAll('’', "'")
      .replace(/@.*/, (domain) => domain.toLowerCase()),
  )
  .regex(EMAIL, 'Must be one e-mail address, such as sport@example.com');

/** Stored as `A65F4E2`. No Eircode has the letter O, so one that is typed is a zero. */
export const eircode = line(20)
  .overwrite((typed) => typed.toUpperCase().replace(/[ -]/g, '').replaceAll('O', '0'))
  .regex(
    /^([ACDEFHKNPRTVWXY]\d\d|D6W)[\dACDEFHKNPRTVWXY]{4}$/,
    'Must be an Eircode, such as A65 F4E2',
  );

export function degrees(limit: number): z.ZodNumber {
  const range = `Must be a number from -${limit} to ${limit}`;
  return z.number(errorText(range)).min(-limit, range).max(limit, range);
}

function inIreland(lat: number, lng: number): boolean {
  return lat > 51.3 && lat < 55.5 && lng > -10.8 && lng < -5.3;
}

/** Catches swapped coordinates and a missing minus sign. */
export function checkCoordinates({ lat, lng }: Coordinates, context: z.RefinementCtx): void {
  if (inIreland(lng, -Math.abs(lat))) {
    const message = 'Latitude and longitude look swapped. In Ireland the latitude is about 53';
    context.addIssue({ code: 'custom', path: ['lat'], message });
  } else if (inIreland(lat, -lng)) {
    const message = `Longitudes in Ireland are negative. Did you mean -${lng}?`;
    context.addIssue({ code: 'custom', path: ['lng'], message });
  }
}
