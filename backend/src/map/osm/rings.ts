import {
  type Box,
  boxOf,
  distance,
  ends,
  isRing,
  joinLines,
  type Line,
  overlap,
} from '../geometry';

/**
 * The outline of a multipolygon. An export leaves out the members that lie beyond its edge, so
 * loose ends are tied to their nearest neighbours. If a tie might show on the canvas, the open
 * pieces are dropped, since a made-up shore is worse than none.
 */
export function ringsOf(members: Line[], canvas: Box): Line[] {
  const pieces = joinLines(members);
  const open = pieces.filter((piece) => !isRing(piece));
  const loose = open.flatMap(ends);
  const ties: Line[] = [];
  for (let from = loose.pop(); from; from = loose.pop()) {
    const start = from;
    loose.sort((a, b) => distance(start, b) - distance(start, a));
    ties.push([start, ...loose.splice(-1)]);
  }
  if (ties.some((tie) => overlap(boxOf(tie), canvas))) return pieces.filter(isRing);
  return joinLines([...pieces, ...ties]).filter(isRing);
}
