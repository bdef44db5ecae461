import { lazy } from 'react';

const AFTER_LAUNCH_MS = 2000;

/** It brings the gesture library, which a browser then need not load at launch. */
export const FullMap = lazy(async () => ({
  default: (await import('@/components/map/FullMap')).FullMap,
}));

/** Loads it once the app is up, so that it opens at once, and with no connection. */
export function preloadFullMap(): void {
  setTimeout(() => import('@/components/map/FullMap').catch(() => {}), AFTER_LAUNCH_MS);
}
