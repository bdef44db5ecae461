import { element, escapeXml, path } from '../draw/svg';
import {
  type Box,
  boxAround,
  boxContains,
  distance,
  distanceToLines,
  ends,
  joinLines,
  type Line,
  type Point,
  resample,
  segments,
} from '../geometry';
import type { Shape } from '../scene';
import type { Layout } from './layout';
import { BASELINE_DROP, nameOf, type TextStyle, textGroup, textWidth } from './text';

const STEP = 3;
/** About the width of a phone. */
const REPEAT_GAP = 380;
const MAX_BEND_RADIANS = 0.75;
const SHORT_FORMS = new Map([
  ['Avenue', 'Ave'],
  ['Court', 'Ct'],
  ['Crescent', 'Cres'],
  ['Drive', 'Dr'],
  ['Road', 'Rd'],
  ['Street', 'St'],
  ['Terrace', 'Tce'],
]);

/** Rounds a line's corners, so that letters do not jam on them. */
function smoothed(line: Line): Line {
  return line.map((_, index) => {
    const reach = Math.min(3, index, line.length - 1 - index);
    const near = line.slice(index - reach, index + reach + 1);
    const mean = (axis: 0 | 1): number =>
      near.reduce((sum, point) => sum + point[axis], 0) / near.length;
    return [mean(0), mean(1)];
  });
}

/** The whole of a line's turning, left and right alike. */
function bendOf(line: Line): number {
  const headings = segments(line).map(([a, b]) => Math.atan2(b[1] - a[1], b[0] - a[0]));
  return headings
    .slice(1)
    .reduce(
      (sum, heading, index) => sum + Math.acos(Math.cos(heading - (headings[index] ?? 0))),
      0,
    );
}

/** The same line, moved sideways. */
function shifted(run: Line, offset: number): Line {
  const [from, to] = ends(run);
  const scale = offset / (distance(from, to) || 1);
  return run.map(([x, y]) => [x + (from[1] - to[1]) * scale, y + (to[0] - from[0]) * scale]);
}

export interface StreetOptions {
  /** Names go as near this as they can. */
  near: Point;
  /** Where badges have yet to go. */
  avoid: Point[];
}

function nameAlong(
  layout: Layout,
  lines: Line[],
  text: string,
  style: TextStyle,
  { near, avoid }: StreetOptions,
): boolean {
  const count = Math.ceil(textWidth(text, style) / STEP) + 2;
  const middleOfRun = (run: Line): Point => run[count >> 1] as Point;
  const earlier = layout.find('street', text).flatMap(({ boxes }) => boxes.slice(0, 1));
  const boxesOf = (run: Line, size: number): Box[] => run.map((point) => boxAround(point, size));
  const [best] = lines
    .flatMap((line) =>
      line.flatMap((start, index) =>
        boxContains(layout.canvas, start) && index + count <= line.length
          ? [line.slice(index, index + count)]
          : [],
      ),
    )
    .filter(([start]) =>
      earlier.every(({ left, top }) => distance([left, top], start as Point) > REPEAT_GAP),
    )
    .map((run) => ({ run, bend: bendOf(run) }))
    .filter(({ bend }) => bend <= MAX_BEND_RADIANS)
    .flatMap(({ run, bend }) => {
      // A walk is drawn along the street, so there the name goes beside it.
      const offsets = layout.crossesWalk(boxesOf(run, style.size)) ? [0, -1.4, 1.4] : [0];
      return offsets.map((offset) => ({
        run: shifted(run, offset * style.size),
        cost: distance(middleOfRun(run), near) + bend * 150 + Math.abs(offset) * 40,
      }));
    })
    .map((option) => ({ ...option, boxes: boxesOf(option.run, style.size) }))
    .filter(({ boxes }) => layout.isFree(boxes))
    .map(({ run, boxes, cost }) => {
      const crowded = !layout.isFree(boxesOf(run, style.size * 2.5));
      const displaced = avoid.filter((at) => distanceToLines([ends(run)], at) < style.size * 2);
      const hidden = layout.crossesWalk(boxes);
      return {
        run,
        boxes,
        cost: cost + (crowded ? 100 : 0) + displaced.length * 150 + (hidden ? 400 : 0),
      };
    })
    .sort((a, b) => a.cost - b.cost);
  if (!best) return false;

  const [from, to] = ends(best.run);
  const id = `street-${layout.labels.length}`;
  const words = element(
    'textPath',
    { href: `#${id}`, startOffset: '50%' },
    element('tspan', { dy: BASELINE_DROP * style.size }, escapeXml(text)),
  );
  const leftToRight = from[0] <= to[0] ? best.run : best.run.toReversed();
  const svg = path([leftToRight], { id }) + textGroup(style, [element('text', {}, words)]);
  layout.place({ kind: 'street', text, boxes: best.boxes, svg });
  return true;
}

/** Names each street on a straight and free stretch, shortened if need be, and a long one again. */
export function nameStreets(
  layout: Layout,
  ways: Shape[],
  style: TextStyle,
  options: StreetOptions,
): void {
  const streets = new Map<string, Line[]>();
  for (const { tags, lines } of ways) {
    const name = nameOf(tags);
    if (name) streets.set(name, [...(streets.get(name) ?? []), ...lines]);
  }
  for (const [name, pieces] of streets) {
    const forms = [name, name.replace(/(?<= )\S+/g, (word) => SHORT_FORMS.get(word) ?? word)];
    if (forms.some((form) => layout.find('street', form).length > 0)) continue;
    const lines = joinLines(pieces).map((line) => smoothed(resample(line, STEP)));
    const placed = forms.find((form) => nameAlong(layout, lines, form, style, options));
    if (placed) while (nameAlong(layout, lines, placed, style, options));
  }
}
