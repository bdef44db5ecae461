import RBush from 'rbush';
import type { Frame } from '../frame';
import {
  type Box,
  boxAround,
  boxContains,
  cornersOfBox,
  inflate,
  type Line,
  resample,
} from '../geometry';

export interface Label {
  kind: 'badge' | 'place' | 'street';
  /** The words, or a badge's kind. */
  text: string;
  boxes: Box[];
  svg: string;
}

const MARGIN = 3;

class BoxIndex {
  private readonly tree = new RBush();

  constructor(boxes: Box[]) {
    this.tree.load(boxes.map(toBBox));
  }

  add(box: Box): void {
    this.tree.insert(toBBox(box));
  }

  count(box: Box): number {
    return this.tree.search(toBBox(box)).length;
  }
}

function toBBox({ left, top, right, bottom }: Box) {
  return { minX: left, minY: top, maxX: right, maxY: bottom };
}

/** What labels should keep off where they can. */
export interface Ground {
  roads: Line[];
  /** The app draws these over the picture. */
  walks: Line[];
}

/** Hands out room on the canvas, first come first served. */
export class Layout {
  readonly labels: Label[] = [];
  readonly canvas: Box;
  private readonly taken: BoxIndex;
  private readonly roads: BoxIndex;
  private readonly walks: BoxIndex;

  /** `reserved` is what the app lays over the picture, besides the pin. */
  constructor({ canvas, entrance: [x, y] }: Frame, reserved: Box[], { roads, walks }: Ground) {
    const dotsAlong = (lines: Line[]): BoxIndex =>
      new BoxIndex(
        lines
          .flatMap((line) => resample(line, 4))
          .filter((at) => boxContains(canvas, at))
          .map((at) => boxAround(at, 6)),
      );
    this.canvas = canvas;
    this.taken = new BoxIndex([boxAround([x, y - 18], 30, 42), ...reserved]);
    this.roads = dotsAlong(roads);
    this.walks = dotsAlong(walks);
  }

  /** How much road a box would hide, or crowd out its name from. */
  roadUnder(box: Box): number {
    return this.roads.count(box);
  }

  /** Whether a walk would be drawn over any of these. */
  crossesWalk(boxes: Box[]): boolean {
    return boxes.some((box) => this.walks.count(box) > 0);
  }

  isFree(boxes: Box[]): boolean {
    const within = inflate(this.canvas, -MARGIN);
    return boxes.every(
      (box) =>
        cornersOfBox(box).every((corner) => boxContains(within, corner)) &&
        this.taken.count(box) === 0,
    );
  }

  place(label: Label): void {
    this.labels.push(label);
    for (const box of label.boxes) this.taken.add(box);
  }

  /** By kind, since a bus stop often has the name of a street. */
  find(kind: Label['kind'], text: string): Label[] {
    return this.labels.filter((label) => label.kind === kind && label.text === text);
  }
}
