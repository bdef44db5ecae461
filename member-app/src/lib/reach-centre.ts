import type { Centre } from '@fitness/contract';
import { addressLine, dialLink, directionsLinks, mailLink, mapsAppFor } from '@fitness/rules';
import { toast } from '@fitness/ui';
import { linkPlatform, openFirst } from '@/device/links';
import { type CopyOffer, useCopyOffer } from '@/stores/copy-offer';
import { useJourney } from '@/stores/journey';

async function openOrOffer(links: string[], offer: CopyOffer): Promise<boolean> {
  const opened = await openFirst(links);
  if (!opened) useCopyOffer.setState({ offer });
  return opened;
}

export async function dial(phone: string, phoneDisplay: string): Promise<void> {
  const offer = { title: 'The call didn’t start', what: 'Number', value: phoneDisplay };
  const [, extension] = phone.split(';ext=');
  const opened = await openOrOffer([dialLink(phone)], offer);
  if (opened && extension) toast.info(`Ask for extension ${extension}`);
}

export async function writeTo(email: string, about: string): Promise<void> {
  const offer = { title: 'No mail app opened', what: 'E-mail address', value: email };
  await openOrOffer([mailLink(email, `Enquiry: ${about}`)], offer);
}

/** To the main entrance, by the remembered mode and in the remembered app. */
export async function openDirections(centre: Centre): Promise<void> {
  const platform = linkPlatform();
  const { mode, app: preferred } = useJourney.getState();
  const app = mapsAppFor(platform.os, preferred, mode);
  const offer = { title: 'No maps app opened', what: 'Address', value: addressLine(centre) };
  await openOrOffer(directionsLinks(centre, { platform, app, mode }), offer);
}
