import { polygonContains } from 'd3-polygon';

export type Point = [x: number, y: number];
export type Line = Point[];
export type Segment = [Point, Point];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function between(a: Point, b: Point, fraction: number): Point {
  return [a[0] + (b[0] - a[0]) * fraction, a[1] + (b[1] - a[1]) * fraction];
}

export function segments(line: Line): Segment[] {
  return line.slice(1).map((end, index) => [line[index] as Point, end]);
}

export function ends(line: Line): [Point, Point] {
  return [line[0] as Point, line.at(-1) as Point];
}

export function isRing(line: Line): boolean {
  return line.length > 3 && distance(...ends(line)) === 0;
}

export function boxAround([x, y]: Point, width: number, height = width): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function boxOf(points: Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function inflate({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function cornersOfBox({ left, top, right, bottom }: Box): Line {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function sizeOfBox({ left, top, right, bottom }: Box): { width: number; height: number } {
  return { width: right - left, height: bottom - top };
}

export function overlap(a: Box, b: Box): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function boxContains({ left, top, right, bottom }: Box, [x, y]: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** By the even-odd rule, so a ring within a ring is a courtyard. */
export function ringsContain(rings: Line[], point: Point): boolean {
  return rings.filter((ring) => polygonContains(ring, point)).length % 2 === 1;
}

export function nearestOnSegment([a, b]: Segment, point: Point): Point {
  const along = (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  return between(a, b, Math.min(1, Math.max(0, along / (distance(a, b) ** 2 || 1))));
}

export function distanceToLines(lines: Line[], point: Point): number {
  let least = Infinity;
  for (const segment of lines.flatMap(segments)) {
    least = Math.min(least, distance(point, nearestOnSegment(segment, point)));
  }
  return least;
}

/** Positive where the point is to the right of someone going along the segment. */
export function sideOf([a, b]: Segment, point: Point): number {
  return (b[0] - a[0]) * (point[1] - a[1]) - (b[1] - a[1]) * (point[0] - a[0]);
}

/** Segments that only touch do not cross. */
export function cross(one: Segment, other: Segment): boolean {
  const straddles = (line: Segment, [a, b]: Segment): boolean =>
    sideOf(line, a) * sideOf(line, b) < -1e-6;
  return straddles(one, other) && straddles(other, one);
}

export function lengthOf(line: Line): number {
  return segments(line).reduce((sum, segment) => sum + distance(...segment), 0);
}

/** Points at equal steps along a line. */
export function resample(line: Line, step: number): Line {
  const points: Line = [];
  let next = 0;
  for (const [a, b] of segments(line)) {
    const length = distance(a, b);
    for (; next < length; next += step) points.push(between(a, b, next / length));
    next -= length;
  }
  return points;
}

/** Joins lines that meet end to end. OpenStreetMap splits a street or an outline at will. */
export function joinLines(lines: Line[]): Line[] {
  const waiting = [...lines];
  const joined: Line[] = [];
  for (let line = waiting.pop(); line; line = waiting.pop()) {
    for (let end = 0; end < 2; end += 1) {
      line = line.toReversed();
      while (!isRing(line)) {
        const [, tip] = ends(line);
        const meets = (point: Point): boolean => distance(point, tip) === 0;
        const index = waiting.findIndex((other) => ends(other).some(meets));
        if (index < 0) break;
        const [next] = waiting.splice(index, 1) as [Line];
        line = line.concat((meets(ends(next)[0]) ? next : next.toReversed()).slice(1));
      }
    }
    joined.push(line);
  }
  return joined;
}
