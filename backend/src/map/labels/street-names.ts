import { element, escapeXml, path } from '../draw/svg';
import { CANVAS } from '../frame';
import {
  boxAround,
  boxContains,
  distance,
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

function nameAlong(
  layout: Layout,
  lines: Line[],
  text: string,
  style: TextStyle,
  near: Point,
): boolean {
  const count = Math.ceil(textWidth(text, style) / STEP) + 2;
  const [best] = lines
    .flatMap((line) =>
      line.flatMap((start, index) =>
        boxContains(CANVAS, start) && index + count <= line.length
          ? [line.slice(index, index + count)]
          : [],
      ),
    )
    .map((run) => ({
      run,
      bend: bendOf(run),
      boxes: run.map((point) => boxAround(point, style.size)),
      gap: distance(run[count >> 1] as Point, near),
    }))
    .filter(({ bend, boxes }) => bend <= MAX_BEND_RADIANS && layout.isFree(boxes))
    .map(({ run, boxes, bend, gap }) => {
      const hasMargin = layout.isFree(run.map((point) => boxAround(point, style.size * 2.5)));
      return { run, boxes, cost: gap + bend * 150 + (hasMargin ? 0 : 100) };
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

/** Names each street once, on a straight and free stretch near a point, shortened if need be. */
export function nameStreets(layout: Layout, ways: Shape[], style: TextStyle, near: Point): void {
  const streets = new Map<string, Line[]>();
  for (const { tags, lines } of ways) {
    const name = nameOf(tags);
    if (name) streets.set(name, [...(streets.get(name) ?? []), ...lines]);
  }
  for (const [name, pieces] of streets) {
    const forms = [name, name.replace(/(?<= )\S+/g, (word) => SHORT_FORMS.get(word) ?? word)];
    if (forms.some((form) => layout.has('street', form))) continue;
    const lines = joinLines(pieces).map((line) => smoothed(resample(line, STEP)));
    forms.some((form) => nameAlong(layout, lines, form, style, near));
  }
}
