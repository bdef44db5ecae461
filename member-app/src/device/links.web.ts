import type * as native from './links';

export const linkPlatform: typeof native.linkPlatform = () => ({ os: 'web', version: '' });

/** A browser never says that a link failed. Pages get a new tab, so that the app stays open. */
export const openFirst: typeof native.openFirst = async ([link]) => {
  window.open(link, link?.startsWith('https:') ? '_blank' : '_self', 'noopener');
  return true;
};
