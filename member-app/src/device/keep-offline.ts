/** A phone has the app, and its bundled pictures, installed. */
export function keepOffline(_picture: number): void {}
