import { CANVAS, type Frame } from '../frame';
import {
  type Box,
  boxAround,
  boxContains,
  type Line,
  overlap,
  type Point,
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
const WITHIN_MARGINS: Box = {
  left: MARGIN,
  top: MARGIN,
  right: CANVAS.right - MARGIN,
  bottom: CANVAS.bottom - MARGIN,
};

/** What the app lays over the picture: the pin, the full-screen button, and the scale bar. */
function overlays([x, y]: Frame['entrance']): Box[] {
  const { right, bottom } = CANVAS;
  return [
    boxAround([x, y - 18], 30, 42),
    { left: right - 40, top: 0, right, bottom: 40 },
    { left: 0, top: bottom - 34, right: 185, bottom },
  ];
}

/** Hands out room on the canvas, first come first served. */
export class Layout {
  readonly labels: Label[] = [];
  private readonly taken: Box[];
  private readonly roadPoints: Point[];

  constructor({ entrance }: Frame, roads: Line[]) {
    this.taken = overlays(entrance);
    this.roadPoints = roads
      .flatMap((road) => resample(road, 4))
      .filter((at) => boxContains(CANVAS, at));
  }

  /** How much road a box would hide, or crowd out its name from. */
  roadUnder({ left, top, right, bottom }: Box): number {
    const near = { left: left - 3, top: top - 3, right: right + 3, bottom: bottom + 3 };
    return this.roadPoints.filter((at) => boxContains(near, at)).length;
  }

  isFree(boxes: Box[]): boolean {
    return boxes.every(
      (box) =>
        boxContains(WITHIN_MARGINS, [box.left, box.top]) &&
        boxContains(WITHIN_MARGINS, [box.right, box.bottom]) &&
        !this.taken.some((other) => overlap(box, other)),
    );
  }

  place(label: Label): void {
    this.labels.push(label);
    this.taken.push(...label.boxes);
  }

  /** By kind, since a bus stop often has the name of a street. */
  has(kind: Label['kind'], text: string): boolean {
    return this.labels.some((label) => label.kind === kind && label.text === text);
  }
}
