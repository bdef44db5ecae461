import type { Coordinates } from '@fitness/contract';

export const TRAVEL_MODES = ['walk', 'cycle', 'transit', 'drive'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** `android` is whichever maps app the phone has. */
export type MapsApp = 'apple' | 'android' | 'google' | 'waze';

export interface LinkPlatform {
  os: 'ios' | 'android' | 'web';
  /** Such as "18.4.1". Only iOS's matters. */
  version: string;
}

export interface Destination extends Coordinates {
  name: string;
}

/** What each platform offers, its own app first. */
export const MAPS_APPS: Record<LinkPlatform['os'], readonly [MapsApp, ...MapsApp[]]> = {
  ios: ['apple', 'google', 'waze'],
  android: ['android', 'google', 'waze'],
  web: ['google', 'apple', 'waze'],
};

const MODE_NAMES: Record<
  TravelMode,
  { apple: string; oldApple?: string; google: string; android?: string }
> = {
  walk: { apple: 'walking', oldApple: 'w', google: 'walking', android: 'w' },
  cycle: { apple: 'cycling', google: 'bicycling', android: 'b' },
  transit: { apple: 'transit', oldApple: 'r', google: 'transit' },
  drive: { apple: 'driving', oldApple: 'd', google: 'driving', android: 'd' },
};

/** The preferred app where it can plan this journey, or else the platform's own. Waze only drives. */
export function mapsAppFor(
  os: LinkPlatform['os'],
  preferred: MapsApp | null,
  mode: TravelMode,
): MapsApp {
  const able = MAPS_APPS[os].filter((app) => app !== 'waze' || mode === 'drive');
  return able.find((app) => app === preferred) ?? MAPS_APPS[os][0];
}

/** Six decimals are about 10 cm. */
export function coordinatesText({ lat, lng }: Coordinates, separator = ','): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(separator);
}

/** Apple Maps changed its links in iOS 18.4, and reportedly misreads the old ones since. */
function needsOldAppleLink({ os, version }: LinkPlatform): boolean {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return os === 'ios' && (major < 18 || (major === 18 && minor < 4));
}

/** A bracket would end a `geo:` label early, and `encodeURIComponent` leaves brackets alone. */
function geoLabel(name: string): string {
  return encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
}

/**
 * The links to try in order, ending with one that any browser opens. They name no origin, so the
 * maps app finds it and this app needs no location permission.
 */
export function directionsLinks(
  to: Destination,
  { platform, app, mode }: { platform: LinkPlatform; app: MapsApp; mode: TravelMode },
): string[] {
  const names = MODE_NAMES[mode];
  const point = coordinatesText(to);
  const encoded = encodeURIComponent(point);
  const web = `https://www.google.com/maps/dir/?api=1&destination=${encoded}&travelmode=${names.google}`;

  switch (app) {
    case 'apple': {
      const flag = names.oldApple ? `&dirflg=${names.oldApple}` : '';
      const path = needsOldAppleLink(platform)
        ? `?daddr=${point}${flag}`
        : `directions?destination=${point}&mode=${names.apple}`;
      return [`https://maps.apple.com/${path}`, web];
    }
    case 'android': {
      const pin = `geo:0,0?q=${point}(${geoLabel(to.name)})`;
      // Android's own link has no public transport, and Google Maps takes over its web link.
      if (!names.android) return [web];
      return [`google.navigation:q=${point}&mode=${names.android}`, pin, web];
    }
    case 'waze':
      return [`https://waze.com/ul?ll=${encoded}&navigate=yes`, web];
    case 'google':
      return [web];
  }
}
