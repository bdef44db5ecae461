import { type Box, boxContains, cornersOfBox, type Line, overlap, type Point } from '../geometry';
import { colours, path, stroke } from './svg';

const HATCH_GAP = 8;
/** An editor's file has an area for each download. */
const MAX_AREAS = 40;

/** The spans between the cuts that fall within `min` and `max`. */
function spans(min: number, max: number, cuts: number[]): Point[] {
  const edges = [min, ...cuts.filter((cut) => cut > min && cut < max), max].sort((a, b) => a - b);
  return edges.slice(1).map((end, index) => [edges[index] as number, end]);
}

/** Diagonals that line up with those of the neighbouring boxes. */
function hatching({ left, top, right, bottom }: Box): Line[] {
  const lines: Line[] = [];
  for (
    let sum = Math.ceil((left + top) / HATCH_GAP) * HATCH_GAP;
    sum < right + bottom;
    sum += HATCH_GAP
  ) {
    const xs = [Math.max(left, sum - bottom), Math.min(right, sum - top)];
    lines.push(xs.map((x): Point => [x, sum - x]));
  }
  return lines;
}

/**
 * Ground beyond the export is faded and hatched, so that it is not taken for an empty field. It is
 * cut into boxes because an SVG mask would take longer to render than all the rest.
 */
export function drawUnmapped(canvas: Box, covered: Box[]): string {
  const areas = covered.filter((area) => overlap(area, canvas)).slice(0, MAX_AREAS);
  const columns = spans(
    canvas.left,
    canvas.right,
    areas.flatMap(({ left, right }) => [left, right]),
  );
  const rows = spans(
    canvas.top,
    canvas.bottom,
    areas.flatMap(({ top, bottom }) => [top, bottom]),
  );
  const boxes = columns
    .flatMap(([left, right]) => rows.map(([top, bottom]) => ({ left, top, right, bottom })))
    .filter(({ left, top, right, bottom }) =>
      areas.every((area) => !boxContains(area, [(left + right) / 2, (top + bottom) / 2])),
    );
  return (
    path(boxes.map(cornersOfBox), { fill: colours.unmapped, 'fill-opacity': 0.75 }) +
    path(boxes.flatMap(hatching), stroke(colours.unmappedLine, 0.6))
  );
}
