import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { MapColours } from '@fitness/map';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { encode } from 'fast-png';
import { FONT_FILES } from '../labels/text';
import { toPalette } from './palette';
import { applyColours } from './svg';

export interface Picture {
  png: Uint8Array;
  width: number;
  height: number;
}

await initWasm(readFile(createRequire(import.meta.url).resolve('@resvg/resvg-wasm/index_bg.wasm')));

export function rasterise(svg: string, scheme: MapColours, pixelsWide: number): Picture {
  const renderer = new Resvg(applyColours(svg, scheme), {
    fitTo: { mode: 'width', value: pixelsWide },
    background: scheme.ground,
    font: { fontBuffers: FONT_FILES },
  });
  const image = renderer.render();
  const { pixels, width, height } = image;
  image.free();
  renderer.free();
  // A palette makes the file a third of the size, and flat colours lose nothing by it.
  const { palette, indexes } = toPalette(pixels);
  const png = encode(
    { width, height, channels: 1, palette, data: indexes },
    { zlib: { level: 6 } },
  );
  return { png, width, height };
}
