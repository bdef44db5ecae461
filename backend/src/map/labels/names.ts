import { element, escaped } from '../draw/svg';
import { SHEET } from '../frame';
import {
  type Box,
  boxAround,
  boxOf,
  distance,
  distanceToLines,
  type Point,
  ringsHold,
} from '../geometry';
import { middleOf, type Shape, sizeOf } from '../scene';
import type { Layout } from './layout';
import { BASELINE_DROP, type Lettering, lettered, widthOf } from './lettering';

const LINE_HEIGHT = 1.12;
const MAX_ROWS = 3;
const MAX_WIDTH_EMS = 9.5;
const MAX_WORDS = 10;
/** A name more than this many times the size of its area would bury it. */
const MAX_OVERHANG = 2.5;
const GRID_STEP = 3;
const SLIDES = [0, -0.35, 0.35, -0.7, 0.7, -1, 1];

/** A name broken into rows. */
interface Block {
  rows: string[];
  lettering: Lettering;
  width: number;
  height: number;
}

function breakings(words: string[], rows: number): string[][] {
  if (rows === 1) return [[words.join(' ')]];
  return words
    .slice(1)
    .flatMap((_, index) =>
      breakings(words.slice(index + 1), rows - 1).map((rest) => [
        words.slice(0, index + 1).join(' '),
        ...rest,
      ]),
    );
}

/** The most even breaking into one, two and three rows, where it is narrow enough. */
function blocksOf(name: string, lettering: Lettering): Block[] {
  // A number or "&" stays with the word before it: "Car Park 2" never ends in a lone 2.
  const words = name.split(/ (?=\S{3})/);
  if (words.length > MAX_WORDS) return [];
  return Array.from({ length: MAX_ROWS }, (_, index) => index + 1)
    .flatMap((count) =>
      breakings(words, count)
        .map((rows) => ({
          rows,
          lettering,
          width: Math.max(...rows.map((row) => widthOf(row, lettering))) + 3,
          height: count * lettering.size * LINE_HEIGHT + 2,
        }))
        .sort((a, b) => a.width - b.width)
        .slice(0, 1),
    )
    .filter(({ width }) => width <= MAX_WIDTH_EMS * lettering.size);
}

interface Option {
  block: Block;
  at: Point;
  cost: number;
}

function placeCheapest(layout: Layout, name: string, options: Option[]): boolean {
  const boxFor = ({ at, block }: Option): Box => boxAround(at, block.width, block.height);
  const best = options.sort((a, b) => a.cost - b.cost).find((one) => layout.isFree([boxFor(one)]));
  if (!best) return false;
  const { rows, lettering } = best.block;
  const texts = rows.map((row, index) => {
    const drop = (index - (rows.length - 1) / 2) * LINE_HEIGHT + BASELINE_DROP;
    return element('text', { x: best.at[0], y: best.at[1] + drop * lettering.size }, escaped(row));
  });
  layout.place({
    kind: 'place',
    text: name,
    boxes: [boxFor(best)],
    svg: lettered(lettering, texts),
  });
  return true;
}

/** Points within the part of an area that is on the sheet, best first: deep inside and central. */
export function innerPoints(shape: Shape): { at: Point; depth: number; merit: number }[] {
  const { left, top, right, bottom } = boxOf(shape.lines.flat());
  const middle = middleOf(shape);
  const points: Point[] = [middle];
  for (let x = Math.max(left, 0); x < Math.min(right, SHEET.right); x += GRID_STEP) {
    for (let y = Math.max(top, 0); y < Math.min(bottom, SHEET.bottom); y += GRID_STEP) {
      points.push([x, y]);
    }
  }
  return points
    .filter((at) => ringsHold(shape.lines, at))
    .map((at) => {
      const toSheetEdge = Math.min(...at, SHEET.right - at[0], SHEET.bottom - at[1]);
      const depth = Math.min(distanceToLines(shape.lines, at), toSheetEdge);
      return { at, depth, merit: depth - distance(at, middle) / 8 };
    })
    .sort((a, b) => b.merit - a.merit);
}

/** Writes a name on its area, well inside it, so that it is not read as the neighbour's. */
export function nameWithin(
  layout: Layout,
  shape: Shape,
  name: string,
  lettering: Lettering,
): boolean {
  // Campus signs say "Computer Science", and the shorter name hides less of the paths around it.
  const shortName = name.replace(/(?<=.{9}) Building$/, '');
  const blocks = blocksOf(shortName, lettering).filter(
    ({ width, height }) => width * height <= sizeOf(shape) * MAX_OVERHANG,
  );
  if (blocks.length === 0) return false;
  const points = innerPoints(shape);
  const leastDepth = Math.max(2, Math.min((points[0]?.depth ?? 0) * 0.4, 10));
  const deepEnough = points.filter(({ depth }) => depth >= leastDepth);
  const { left, right } = boxOf(shape.lines.flat());
  const options = blocks.flatMap((block) =>
    deepEnough.map(({ at, merit }) => {
      const box = boxAround(at, block.width + 8, block.height - 4);
      const spills = [box.left, box.right]
        .flatMap((x) => [box.top, box.bottom].map((y): Point => [x, y]))
        .filter((corner) => !ringsHold(shape.lines, corner)).length;
      const overhang = Math.max(0, block.width - (right - left));
      return { block, at, cost: spills * 3 + block.rows.length * 2 + overhang / 3 - merit };
    }),
  );
  return placeCheapest(layout, name, options);
}

/** Writes a name against a side of a box: squarely if it can, and clear of the roads. */
export function nameBeside(layout: Layout, box: Box, name: string, lettering: Lettering): boolean {
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const options = blocksOf(name, lettering).flatMap((block) => {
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
