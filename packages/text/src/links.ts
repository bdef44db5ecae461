import { tokenize } from 'linkifyjs';

export interface TextPart {
  text: string;
  /** An `https:`, `mailto:` or `tel:` address. */
  link?: string;
}

/** A number after `tel:`, or an Irish one written in full: "01 555 0100", "+353 (0)87 123 4567". */
const PHONE =
  /(\btel:\+?\d[\d-]{1,18}\d|(?:\+353 ?(?:\(0\) ?)?|\b0)(?:1|[2-9]\d) ?\d{3} ?\d{4}\b)/i;

function withPhones(plain: string): TextPart[] {
  return plain.split(PHONE).map((text, index) => {
    if (index % 2 === 0) return { text };
    const digits = text.replace(/\(0\)|[^+\d]/g, '');
    return { text, link: `tel:${digits.replace(/^00/, '+').replace(/^0/, '+353')}` };
  });
}

/** A bare "gym.now" is more often a missing space than an address, so it stays text. */
function linkOf(token: ReturnType<typeof tokenize>[number]): string | undefined {
  const isLink = token.t === 'email' || /^(https:\/\/|www\.|mailto:)/i.test(token.v);
  if (!token.isLink || !isLink) return undefined;
  return token.toHref('https').replace(/^\w+/, (scheme) => scheme.toLowerCase());
}

/** Splits what staff typed at its web addresses, e-mail addresses and phone numbers. */
export function splitLinks(typed: string): TextPart[] {
  const parts: TextPart[] = [];
  for (const token of tokenize(typed)) {
    const link = linkOf(token);
    const last = parts.at(-1);
    if (!link && last && !last.link) last.text += token.v;
    else parts.push({ text: token.v, link });
  }
  return parts
    .flatMap((part) => (part.link ? part : withPhones(part.text)))
    .filter(({ text }) => text !== '');
}
