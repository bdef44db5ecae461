/** A phone has its bundled pictures inside the app. */
export function fetchAhead(_picture: number): void {}
