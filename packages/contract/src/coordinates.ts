import { z } from 'zod';
import { errorText } from './fields';

/** WGS 84 degrees. South and west are negative. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const EXAMPLE = 'such as 53.3852, -6.2588';
const NOT_A_PAIR = `Must be a latitude and a longitude, ${EXAMPLE}`;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `([+-]?) ?(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const BETWEEN = '(?: ?[,;] ?| )';
const PAIR_FORMS = [
  `${ANGLE}()${BETWEEN}${ANGLE}()`,
  `${ANGLE} ?([NSEW])${BETWEEN}?${ANGLE} ?([NSEW])`,
].map((form) => new RegExp(`^${form}$`));
const LEADING_LETTERS = /^([NSEW])([^A-Z]+?)[,; ]*([NSEW])([^A-Z]+)$/;
const DECIMAL_COMMA = /(\d),(?=\d)/g;

/** Reduces the many spellings of signs, marks and spaces to one of each. */
function normalise(typed: string): string {
  const text = typed
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LEADING_LETTERS, '$2$1 $4$3')
    .replace(/ +/g, ' ')
    .trim();
  // A phone set to French or German copies "53,3852, -6,2588".
  const hasDecimalCommas = !text.includes('.') && text.match(DECIMAL_COMMA)?.length === 2;
  return hasDecimalCommas ? text.replace(DECIMAL_COMMA, '$1.') : text;
}

/** Gives signed degrees, or the reason why the parts make no single angle. */
function parseAngle([sign, degrees = '', minutes, seconds, letter]: string[]): number | string {
  if (sign && letter) return 'Use a minus sign or N, S, E and W, not both';
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return 'Minutes and seconds must be under 60';
  if ((minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'))) {
    return 'Only the last part of an angle may have decimals';
  }
  if (!minutes && !degrees.includes('.')) {
    return `Whole degrees are too rough to find a door. Give the decimals, ${EXAMPLE}`;
  }
  const size = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  // Seven decimals are about a centimetre.
  return Number(size.toFixed(7)) * (sign === '-' || letter === 'S' || letter === 'W' ? -1 : 1);
}

function parsePair(typed: string): Coordinates | string {
  const text = normalise(typed);
  if (text.includes('://')) return `Paste the coordinates, not a link, ${EXAMPLE}`;
  const parts = PAIR_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (!parts) {
    const hasOneLetter = /^[^A-Z]*[NSEW][^A-Z]*$/.test(text);
    return hasOneLetter ? 'Give both N or S and E or W, or neither' : NOT_A_PAIR;
  }

  const angles = [parts.slice(1, 6), parts.slice(6, 11)];
  const letters = `${parts[5]}${parts[10]}`;
  if (/^([NS]{2}|[EW]{2})$/.test(letters)) return 'One part must be N or S, and the other E or W';
  if (/^[EW]/.test(letters)) angles.reverse();

  const [lat = NOT_A_PAIR, lng = NOT_A_PAIR] = angles.map(parseAngle);
  if (typeof lat === 'string') return lat;
  if (typeof lng === 'string') return lng;
  if (Math.abs(lat) > 90) return 'The latitude comes first, and must be from -90 to 90';
  if (Math.abs(lng) > 180) return 'The longitude must be from -180 to 180';
  return { lat, lng };
}

/** A latitude and longitude in one piece of text, as a maps app gives them when copied. */
export const coordinatePair = z
  .string(errorText(NOT_A_PAIR))
  .trim()
  .min(1, 'Required')
  .max(100, NOT_A_PAIR)
  .transform((typed, context): Coordinates => {
    const parsed = parsePair(typed);
    if (typeof parsed !== 'string') return parsed;
    context.addIssue(parsed);
    return z.NEVER;
  });
