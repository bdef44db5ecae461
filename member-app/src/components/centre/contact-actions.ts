import type { Centre, Room } from '@fitness/contract';
import { directionsLinks, mapsAppFor } from '@fitness/map';
import { addressLine, dialLink, mailLink } from '@fitness/text';
import { toast } from '@fitness/ui';
import { linkPlatform, openFirst } from '@/device/links';
import { type CopyFallback, useCopyFallback } from '@/stores/copy-fallback';
import { useJourney } from '@/stores/journey';

async function openOrCopy(links: string[], fallback: CopyFallback): Promise<boolean> {
  const opened = await openFirst(links);
  if (!opened) useCopyFallback.setState({ fallback });
  return opened;
}

export async function dial(phone: string, phoneDisplay: string): Promise<void> {
  const fallback = { title: 'The call didn’t start', what: 'Number', value: phoneDisplay };
  const [, extension] = phone.split(';ext=');
  const opened = await openOrCopy([dialLink(phone)], fallback);
  if (opened && extension) toast.info(`Ask for extension ${extension}`);
}

export async function writeTo(email: string, about: string): Promise<void> {
  const fallback = { title: 'No mail app opened', what: 'E-mail address', value: email };
  await openOrCopy([mailLink(email, `Enquiry: ${about}`)], fallback);
}

export async function followLink(link: string, text: string): Promise<void> {
  await openOrCopy([link], { title: 'The link didn’t open', what: 'Link', value: text });
}

/** To a room's own pin or else the main entrance, by the remembered mode and in the remembered app. */
export async function openDirections(centre: Centre, room?: Room): Promise<void> {
  const platform = linkPlatform();
  const { mode, app: preferred } = useJourney.getState();
  const app = mapsAppFor(platform.os, preferred, mode);
  const fallback = { title: 'No maps app opened', what: 'Address', value: addressLine(centre) };
  const destination = room?.pin ? { name: room.name, ...room.pin } : centre;
  await openOrCopy(directionsLinks(destination, { platform, app, mode }), fallback);
}
