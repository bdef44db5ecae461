import type { Frame } from '../frame';
import { type Box, cornersOfBox } from '../geometry';
import type { Scene, Shape } from '../scene';
import { drawBuildings, drawGround, drawTrees } from './ground';
import { colours, element, path } from './svg';
import { drawUnmapped } from './unmapped';
import { drawWays } from './ways';

interface Layers {
  scene: Scene;
  /** The building to pick out. */
  centre: Shape | undefined;
  /** The parts of the canvas that the export covers. */
  covered: Box[];
  labels: string[];
}

export function drawCanvas({ canvas, pointsPerMetre }: Frame, layers: Layers): string {
  const { scene, centre, covered, labels } = layers;
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${canvas.right} ${canvas.bottom}`,
      fill: 'none',
      'fill-rule': 'evenodd',
      'stroke-linecap': 'round',
      'stroke-linejoin': 'round',
    },
    path([cornersOfBox(canvas)], { fill: colours.ground }),
    drawGround(scene),
    drawUnmapped(canvas, covered),
    drawWays(scene, pointsPerMetre),
    drawTrees(scene, pointsPerMetre),
    drawBuildings(scene, centre),
    labels.join(''),
  );
}
