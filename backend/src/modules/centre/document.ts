import {
  type Centre,
  type Contact,
  invalid,
  type ParsedInput,
  type saveCentre,
} from '@fitness/contract';
import { displayPhone, readPhone } from '../../lib/phone';

/** The table holds one row, because a server has one centre. */
export const CENTRE_ID = 1;

/** The centre as it is stored, without what is derived for each response. */
interface CentreDocument extends Omit<Centre, 'version' | 'phoneDisplay' | 'contacts'> {
  contacts: Omit<Contact, 'phoneDisplay'>[];
}

/** Normalises the phones, which the contract cannot. One error names every invalid number. */
export function toDocument(input: ParsedInput<typeof saveCentre, 'body'>): string {
  const problems: Record<string, string> = {};
  const normalise = (field: string, typed: string): string => {
    const parsed = readPhone(typed);
    if ('phone' in parsed) return parsed.phone;
    problems[field] = parsed.problem;
    return typed;
  };
  const document: CentreDocument = {
    ...input,
    eircode: input.eircode ?? null,
    privacyUrl: input.privacyUrl ?? null,
    rooms: input.rooms ?? [],
    phone: normalise('phone', input.phone),
    contacts: input.contacts.map(({ label, phone, email }, index) => ({
      label,
      phone: phone ? normalise(`contacts.${index}.phone`, phone) : null,
      email: email ?? null,
    })),
  };
  if (Object.keys(problems).length > 0) throw invalid(problems);
  return JSON.stringify(document);
}

export function toCentre({ document, version }: { document: string; version: number }): Centre {
  const stored: CentreDocument = JSON.parse(document);
  return {
    ...stored,
    privacyUrl: stored.privacyUrl ?? null,
    rooms: stored.rooms ?? [],
    phoneDisplay: displayPhone(stored.phone),
    contacts: stored.contacts.map((contact) => ({
      ...contact,
      phoneDisplay: contact.phone && displayPhone(contact.phone),
    })),
    version,
  };
}
