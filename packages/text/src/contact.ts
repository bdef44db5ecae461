/**
 * Dials a stored number with its country code, so that it works from a foreign SIM. Diallers
 * disagree about extensions, so an extension is shown and not dialled.
 */
export function dialLink(phone: string): string {
  const [number = ''] = phone.split(';');
  // Freephone has no international form: +353 1800… would ring a Dublin number.
  return `tel:${number.replace(/^\+353(?=1800\d{6}$)/, '')}`;
}

/** RFC 6068. `URLSearchParams` would turn the subject's spaces into plus signs. */
export function mailLink(address: string, subject: string): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}

/** "A65 F4E2" */
export function eircodeLabel(eircode: string): string {
  return `${eircode.slice(0, 3)} ${eircode.slice(3)}`;
}

/** "College Road, Dublin 9, A65 F4E2" */
export function addressLine(place: { address: string; eircode: string | null }): string {
  const lines = place.address.split('\n').map((line) => line.trim().replace(/,$/, ''));
  return [...lines, place.eircode && eircodeLabel(place.eircode)].filter(Boolean).join(', ');
}
