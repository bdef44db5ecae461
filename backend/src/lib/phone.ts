import { type PhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** `phone` is the stored form: `+35315550100`, with `;ext=12` where there is an extension. */
type ParsedPhone = { phone: string } | { problem: string };

const TYPED =
  /^(?:(?:tel|phone|ph)[.:]? ?)?([+\d ().-]+?)(?:[,;]? ?\(?(?:extension|extn?|x)[.:=]? ?(\d{1,6})\)?)?$/i;
/** Reserved for fiction, so the library rejects it, and sample data needs it. */
const FICTION = /^\+353(20)(91\d)(\d{4})$/;
/** The library allows Dublin an eighth digit, which only a slip produces. */
const DUBLIN_TOO_LONG = /^\+3531\d{8}$/;
const WITHDRAWN = /^\+35318[59]0\d{6}$/;

function parse(digits: string): PhoneNumber | undefined {
  // 048 reaches Northern Ireland only from an Irish line.
  const dialled = digits.replace(/^(0|\+353)48(?=\d{8}$)/, '+4428');
  const number = parsePhoneNumberFromString(dialled, 'IE');
  if (!number || DUBLIN_TOO_LONG.test(number.number)) return undefined;
  return number.isValid() || FICTION.test(number.number) ? number : undefined;
}

/** Reads one number as people type it. Without a country code it is Irish. */
export function readPhone(typed: string): ParsedPhone {
  // Numbers copied from a phone's contacts carry invisible direction marks.
  const tidy = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
  if (/\d ?(\/|,|or) ?[+(\d]/i.test(tidy)) return { problem: 'Give one number only, in full' };

  const [, written, extension] = TYPED.exec(tidy) ?? [];
  if (!written) return { problem: 'Must be a phone number, such as 01 555 0100' };
  const digits = written.replace(/[^+\d]/g, '');
  // Left to the library, a local 234 5678 would become Bandon's 023 45678.
  if (!/^(\+|0|353\d{7}|18\d0\d{6}$)/.test(digits)) {
    return {
      problem: 'Start with the area code, such as 01 or 087, or with + and the country code',
    };
  }

  const number = parse(digits);
  if (!number) {
    return { problem: 'Not a valid number. Check its digits; outside Ireland, start with +' };
  }
  if (WITHDRAWN.test(number.number)) return { problem: '1850 and 1890 numbers no longer work' };
  return { phone: extension ? `${number.number};ext=${extension}` : number.number };
}

/** A stored number as Irish people write it: "01 555 0100 ext. 12", "+44 20 7946 0958". */
export function displayPhone(stored: string): string {
  const [digits = '', extension] = stored.split(';ext=');
  const number = parsePhoneNumberFromString(digits);
  const written = FICTION.test(digits)
    ? digits.replace(FICTION, '0$1 $2 $3')
    : number?.countryCallingCode === '353'
      ? number.formatNational().replace(/[()]/g, '')
      : (number?.formatInternational() ?? digits);
  return extension ? `${written} ext. ${extension}` : written;
}
