const PALETTE_SIZE = 256;

function channels(pixel: number): number[] {
  return [pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff];
}

/**
 * Reduces opaque RGBA pixels to their commonest colours. A map is flat colour with smoothed edges, so
 * this keeps its colours exact, and is many times quicker than a quantiser made for photographs.
 */
export function toPalette(rgba: Uint8Array): { palette: number[][]; indexes: Uint8Array } {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const eachRun = (visit: (pixel: number, start: number, end: number) => void): void => {
    for (let start = 0, end = 1; start < pixels.length; start = end++) {
      while (end < pixels.length && pixels[end] === pixels[start]) end += 1;
      visit(pixels[start] as number, start, end);
    }
  };

  const counts = new Map<number, number>();
  eachRun((pixel, start, end) => counts.set(pixel, (counts.get(pixel) ?? 0) + end - start));
  const commonest = [...counts].sort((a, b) => b[1] - a[1]).map(([pixel]) => pixel);
  const palette = commonest.slice(0, PALETTE_SIZE).map(channels);
  const nearest = new Map(
    commonest.map((pixel) => {
      const [r = 0, g = 0, b = 0] = channels(pixel);
      const gaps = palette.map(
        ([pr = 0, pg = 0, pb = 0]) => (pr - r) ** 2 + (pg - g) ** 2 + (pb - b) ** 2,
      );
      return [pixel, gaps.indexOf(Math.min(...gaps))];
    }),
  );
  const indexes = new Uint8Array(pixels.length);
  eachRun((pixel, start, end) => indexes.fill(nearest.get(pixel) ?? 0, start, end));
  return { palette, indexes };
}
