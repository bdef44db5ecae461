import type { Coordinates, MapBounds } from '@fitness/contract';
import { findCentre } from './centre-building';
import { drawCanvas } from './draw/canvas';
import { rasterise } from './draw/png';
import { CANVAS, type Frame, frameAround } from './frame';
import { distance } from './geometry';
import type { Label } from './labels/layout';
import { placeLabels } from './labels/place-labels';
import { coverageAround } from './osm/coverage';
import type { OsmExport } from './osm/parse';
import { composeScene, type Shape } from './scene';

/** The contents of map.json, which the member app reads. */
interface MapDetails {
  bounds: MapBounds;
  attribution: string;
  width: number;
  height: number;
  sample: boolean;
}

export interface RenderedMap {
  png: Uint8Array;
  details: MapDetails;
  labels: Label[];
  /** What the operator should check. */
  notes: string[];
}

function operatorNotes({ entrance }: Frame, labels: Label[], centre: Shape | undefined): string[] {
  const notes = [
    centre
      ? `Picked out as the centre: ${centre.tags.name ?? 'a building with no name'}.`
      : 'No building is near that point, so none is picked out. Check --at.',
  ];
  if (distance(entrance, [CANVAS.right / 2, CANVAS.bottom / 2]) > CANVAS.bottom / 4) {
    notes.push('The entrance is near the edge of the export. Export more around it to centre it.');
  }
  if (!labels.some(({ text }) => text === 'busStop' || text === 'station')) {
    notes.push('No bus stop or station is in view. A larger --width may bring one in.');
  }
  return notes;
}

export function makeMap(osm: OsmExport, entrance: Coordinates, widthMetres: number): RenderedMap {
  const frame = frameAround(entrance, coverageAround(osm, entrance), widthMetres);
  const scene = composeScene(osm, frame);
  if (scene.ways.length + scene.areas.length === 0) {
    throw new Error(`The export has no roads or buildings around ${entrance.lat},${entrance.lng}.`);
  }
  const centre = findCentre(scene, frame);
  const labels = placeLabels(scene, frame, centre);
  const { png, width, height } = rasterise(
    drawCanvas(
      scene,
      frame,
      centre,
      labels.map(({ svg }) => svg),
    ),
  );
  const { sample } = osm;
  const attribution = sample ? 'Sample map of a fictional campus' : '© OpenStreetMap contributors';
  return {
    png,
    details: { bounds: frame.bounds, attribution, width, height, sample },
    labels,
    notes: operatorNotes(frame, labels, centre),
  };
}
