import { fontFiles } from './font-files';

// expo-font would start later, and then measure hidden text until each font had arrived.
for (const [family, url] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${url}")`);
  document.fonts.add(face);
  // The browser falls back to a font of its own.
  face.load().catch(() => {});
}

/** A browser redraws text when its font arrives. */
export function useFontsReady(): boolean {
  return true;
}
