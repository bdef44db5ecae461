import type { MapBounds } from '@fitness/contract';
import { type CentreSite, findCentre } from './centre-building';
import { drawCanvas } from './draw/canvas';
import { type Frame, projectBounds } from './frame';
import type { Label } from './labels/layout';
import { type LabelOptions, placeLabels } from './labels/place-labels';
import { ExportError, type OsmExport } from './osm/parse';
import { composeScene } from './scene';

export interface Drawing {
  /** Its colours are placeholders, which `rasterise` fills in. */
  svg: string;
  labels: Label[];
  site: CentreSite;
}

/** Draws one frame of an export, for the `map` command and the server alike. */
export function drawMap(
  osm: OsmExport,
  coverage: MapBounds[],
  frame: Frame,
  options: LabelOptions,
): Drawing {
  const scene = composeScene(osm, frame);
  if (scene.ways.length + scene.areas.length === 0) {
    throw new ExportError('The export has no roads or buildings around the entrance.');
  }
  const site = findCentre(scene, frame);
  const labels = placeLabels(scene, frame, site, options);
  const svg = drawCanvas(frame, {
    scene,
    centre: site.building,
    covered: coverage.map((area) => projectBounds(frame, area)),
    labels: labels.map((label) => label.svg),
  });
  return { svg, labels, site };
}

export function attributionOf({ sample }: OsmExport): string {
  return sample ? 'Sample map of a fictional campus' : '© OpenStreetMap contributors';
}

/** Which building was taken for the centre's, for its staff to check. */
export function siteNote({ building, host, mappedName }: CentreSite): string {
  if (building) return `Picked out as the centre: ${mappedName ?? 'the building at the entrance'}.`;
  return host
    ? `The entrance is at ${host.tags.name ?? 'a building'}, which holds more than the centre, so it is not picked out.`
    : 'No building is near the entrance, so none is picked out. Check its coordinates.';
}

export const NEAR_EDGE_NOTE =
  'The entrance is near the edge of the export. Export more around it to centre it.';
