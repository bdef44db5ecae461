import { element, escapeXml } from '../draw/svg';
import {
  type Box,
  boxAround,
  boxOf,
  distance,
  distanceToLines,
  type Point,
  ringsContain,
} from '../geometry';
import { middleOf, type Shape, sizeOf } from '../scene';
import type { Layout } from './layout';
import { BASELINE_DROP, type TextStyle, textGroup, textWidth } from './text';

const LINE_HEIGHT = 1.12;
const MAX_ROWS = 3;
const MAX_WIDTH_EMS = 9.5;
const MAX_WORDS = 10;
/** A name more than this many times the size of its area would bury it. */
const MAX_OVERHANG = 2.5;
const GRID_STEP = 3;
const MAX_GRID_POINTS = 1500;
const WALK_COST = 60;
const SLIDES = [0, -0.35, 0.35, -0.7, 0.7, -1, 1];

/** A name broken into rows. */
interface Block {
  rows: string[];
  style: TextStyle;
  width: number;
  height: number;
}

function lineBreaks(words: string[], rows: number): string[][] {
  if (rows === 1) return [[words.join(' ')]];
  return words
    .slice(1)
    .flatMap((_, index) =>
      lineBreaks(words.slice(index + 1), rows - 1).map((rest) => [
        words.slice(0, index + 1).join(' '),
        ...rest,
      ]),
    );
}

/** The most even breaking into one, two and three rows, where it is narrow enough. */
function blocksOf(name: string, style: TextStyle): Block[] {
  // A number or "&" stays with the word before it: "Car Park 2" never ends in a lone 2.
  const words = name.split(/ (?=\S{3})/);
  if (words.length > MAX_WORDS) return [];
  return Array.from({ length: MAX_ROWS }, (_, index) => index + 1)
    .flatMap((count) =>
      lineBreaks(words, count)
        .map((rows) => ({
          rows,
          style,
          width: Math.max(...rows.map((row) => textWidth(row, style))) + 3,
          height: count * style.size * LINE_HEIGHT + 2,
        }))
        .sort((a, b) => a.width - b.width)
        .slice(0, 1),
    )
    .filter(({ width }) => width <= MAX_WIDTH_EMS * style.size);
}

interface Option {
  block: Block;
  at: Point;
  cost: number;
}

function placeCheapest(layout: Layout, name: string, options: Option[]): boolean {
  const boxFor = ({ at, block }: Option): Box => boxAround(at, block.width, block.height);
  const [best] = options
    .filter((one) => layout.isFree([boxFor(one)]))
    .map((one) => ({
      ...one,
      cost: one.cost + (layout.crossesWalk([boxFor(one)]) ? WALK_COST : 0),
    }))
    .sort((a, b) => a.cost - b.cost);
  if (!best) return false;
  const { rows, style } = best.block;
  const texts = rows.map((row, index) => {
    const drop = (index - (rows.length - 1) / 2) * LINE_HEIGHT + BASELINE_DROP;
    return element('text', { x: best.at[0], y: best.at[1] + drop * style.size }, escapeXml(row));
  });
  layout.place({
    kind: 'place',
    text: name,
    boxes: [boxFor(best)],
    svg: textGroup(style, texts),
  });
  return true;
}

/** Points within the part of an area that is on the canvas, best first: deep inside and central. */
export function innerPoints(
  shape: Shape,
  canvas: Box,
): { at: Point; depth: number; score: number }[] {
  const { left, top, right, bottom } = boxOf(shape.lines.flat());
  const middle = middleOf(shape);
  const points: Point[] = [middle];
  const [width, height] = [
    Math.min(right - left, canvas.right),
    Math.min(bottom - top, canvas.bottom),
  ];
  const step = Math.max(GRID_STEP, Math.sqrt((width * height) / MAX_GRID_POINTS));
  for (let x = Math.max(left, 0); x < Math.min(right, canvas.right); x += step) {
    for (let y = Math.max(top, 0); y < Math.min(bottom, canvas.bottom); y += step) {
      points.push([x, y]);
    }
  }
  return points
    .filter((at) => ringsContain(shape.lines, at))
    .map((at) => {
      const toCanvasEdge = Math.min(...at, canvas.right - at[0], canvas.bottom - at[1]);
      const depth = Math.min(distanceToLines(shape.lines, at), toCanvasEdge);
      return { at, depth, score: depth - distance(at, middle) / 8 };
    })
    .sort((a, b) => b.score - a.score);
}

/** Writes a name on its area, well inside it, so that it is not read as the neighbour's. */
export function nameWithin(
  layout: Layout,
  shape: Shape,
  name: string,
  style: TextStyle,
  { clearOfWalks = false } = {},
): boolean {
  const blocks = blocksOf(name, style).filter(
    ({ width, height }) => width * height <= sizeOf(shape) * MAX_OVERHANG,
  );
  if (blocks.length === 0) return false;
  const points = innerPoints(shape, layout.canvas);
  const leastDepth = Math.max(2, Math.min((points[0]?.depth ?? 0) * 0.4, 10));
  const deepEnough = points.filter(({ depth }) => depth >= leastDepth);
  const { left, right } = boxOf(shape.lines.flat());
  const options = blocks.flatMap((block) =>
    deepEnough.map(({ at, score }) => {
      const box = boxAround(at, block.width + 8, block.height - 4);
      const spills = [box.left, box.right]
        .flatMap((x) => [box.top, box.bottom].map((y): Point => [x, y]))
        .filter((corner) => !ringsContain(shape.lines, corner)).length;
      const overhang = Math.max(0, block.width - (right - left));
      return { block, at, cost: spills * 3 + block.rows.length * 2 + overhang / 3 - score };
    }),
  );
  const clear = ({ at, block }: Option): boolean =>
    !layout.crossesWalk([boxAround(at, block.width, block.height)]);
  return placeCheapest(layout, name, clearOfWalks ? options.filter(clear) : options);
}

/** Writes a name against a side of a box: squarely if it can, and clear of the roads. */
export function nameBeside(layout: Layout, box: Box, name: string, style: TextStyle): boolean {
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const options = blocksOf(name, style).flatMap((block) => {
    const [across, down] = [block.width / 2 + 0.1, block.height / 2 + 0.1];
    return SLIDES.flatMap((slide) => {
      const sides: Point[] = [
        [x + slide * across, box.bottom + down],
        [box.right + across, y + slide * down],
        [box.left - across, y + slide * down],
        [x + slide * across, box.top - down],
      ];
      return sides.map((at, side) => {
        const hidden = layout.roadUnder(boxAround(at, block.width, block.height));
        return { block, at, cost: side / 2 + Math.abs(slide) * 4 + block.rows.length * 2 + hidden };
      });
    });
  });
  return placeCheapest(layout, name, options);
}

/** Writes a name against a box whatever its length, dropping its last words until it fits. */
export function nameBesideShortened(
  layout: Layout,
  box: Box,
  name: string,
  style: TextStyle,
): void {
  let text = name;
  while (text.length > 1 && !nameBeside(layout, box, text, style)) {
    text = `${text.replace(/…$/, '').replace(/ \S*$|.$/u, '')}…`;
  }
}
