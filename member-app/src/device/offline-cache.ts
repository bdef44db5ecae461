/** A phone has the app, and its bundled pictures, installed. */
export function cacheForOffline(_picture: number): void {}
