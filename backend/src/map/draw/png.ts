import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import UPNG from 'upng-js';
import { FONT_FILES } from '../labels/text';

export interface Picture {
  png: Uint8Array;
  width: number;
  height: number;
}

const MAX_BYTES = 600_000;
/** Five or three pixels to the point. A crowded map gives up sharpness to stay small. */
const WIDTHS = [1800, 1080];

await initWasm(readFile(createRequire(import.meta.url).resolve('@resvg/resvg-wasm/index_bg.wasm')));

export function rasterise(svg: string): Picture {
  for (const value of WIDTHS) {
    const fitTo = { mode: 'width', value } as const;
    const image = new Resvg(svg, { fitTo, font: { fontBuffers: FONT_FILES } }).render();
    const { pixels, width, height } = image;
    // A palette makes the file a third of the size, and flat colours lose nothing by it.
    const png = new Uint8Array(UPNG.encode([pixels.buffer as ArrayBuffer], width, height, 256));
    if (png.length < MAX_BYTES) return { png, width, height };
  }
  throw new Error(
    `The map is too crowded to fit in ${MAX_BYTES / 1000} KB. Try a smaller --width.`,
  );
}
