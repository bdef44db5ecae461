import { mapColours as colours } from '@fitness/map';
import { CANVAS, type Frame } from '../frame';
import type { Box, Line } from '../geometry';
import type { Scene, Shape } from '../scene';
import { drawBuildings, drawGround, drawTrees } from './ground';
import { element, path } from './svg';
import { drawWays } from './ways';

function outline({ left, top, right, bottom }: Box): Line {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function drawCanvas(
  scene: Scene,
  frame: Frame,
  centre: Shape | undefined,
  labels: string[],
): string {
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${CANVAS.right} ${CANVAS.bottom}`,
      fill: 'none',
      'fill-rule': 'evenodd',
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    path([outline(CANVAS)], { fill: colours.ground }),
    drawGround(scene),
    drawWays(scene, frame.pointsPerMetre),
    drawTrees(scene, frame.pointsPerMetre),
    drawBuildings(scene, centre),
    // Ground beyond the export is faded, so that it is not taken for an empty field.
    path([outline(CANVAS), outline(frame.covered)], { fill: colours.halo, 'fill-opacity': 0.6 }),
    ...labels,
  );
}
