import type * as onPhones from './fetch-ahead';

/** Puts a bundled picture in the browser's cache, so that it is there offline. */
export const fetchAhead: typeof onPhones.fetchAhead = (picture) => {
  // In a web build, a required picture is its address and size.
  new Image().src = (picture as unknown as { uri: string }).uri;
};
