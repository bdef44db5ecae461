import type { Coordinates, MapBounds } from '@fitness/contract';
import { mapColours } from '@fitness/map';
import { type Picture, rasterise } from './draw/png';
import { attributionOf, drawMap, NEAR_EDGE_NOTE, siteNote } from './draw-map';
import { canvasFrame, type Frame, groundFrame, projectBounds, slideWithin } from './frame';
import { type Box, distance, sizeOfBox } from './geometry';
import type { Label } from './labels/layout';
import { coverageOf } from './osm/coverage';
import { ExportError, type OsmExport } from './osm/parse';

/** The size of the app's card, in points. */
const WIDTH = 360;
const HEIGHT = 270;
/** Where the entrance may fall and still leave room for the app's pin. */
const PIN_AREA: Box = { left: 22, top: 48, right: WIDTH - 22, bottom: HEIGHT - 36 };
/** The card's full-screen button and scale bar. */
const CONTROLS: Box[] = [
  { left: WIDTH - 40, top: 0, right: WIDTH, bottom: 40 },
  { left: 0, top: HEIGHT - 34, right: 185, bottom: HEIGHT },
];
const NARROWEST_METRES = 200;
const MAX_BYTES = 600_000;
/** Five or three pixels to the point. A crowded map gives up sharpness to stay small. */
const PIXEL_WIDTHS = [1800, 1080];

/** The one picture that is built into the app. */
export interface BundledMap {
  png: Uint8Array;
  /** The contents of map.json. */
  details: {
    bounds: MapBounds;
    attribution: string;
    width: number;
    height: number;
    sample: boolean;
  };
  labels: Label[];
  /** What the operator should check. */
  notes: string[];
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Centres the entrance, then narrows and slides the view to stay on what the file says was exported. */
function frameCard(entrance: Coordinates, stated: MapBounds[], widthMetres: number): Frame {
  const ground = groundFrame(entrance, widthMetres);
  const covered = stated.length > 0 ? projectBounds(ground, ...stated) : ground.canvas;
  const { width, height } = sizeOfBox(covered);
  const scale =
    WIDTH / clamp(Math.min(width, (height * WIDTH) / HEIGHT), NARROWEST_METRES, widthMetres);
  const slid = slideWithin(covered, WIDTH / scale, HEIGHT / scale);
  const left = -clamp(-slid.left * scale, PIN_AREA.left, PIN_AREA.right) / scale;
  const top = -clamp(-slid.top * scale, PIN_AREA.top, PIN_AREA.bottom) / scale;
  const shown = { left, top, right: left + WIDTH / scale, bottom: top + HEIGHT / scale };
  return canvasFrame(entrance, shown, scale);
}

function rasteriseSmall(svg: string): Picture {
  for (const width of PIXEL_WIDTHS) {
    const picture = rasterise(svg, mapColours.light, width);
    if (picture.png.length < MAX_BYTES) return picture;
  }
  throw new ExportError(
    `The map is too crowded to fit in ${MAX_BYTES / 1000} KB. Try a smaller --width.`,
  );
}

export function makeBundledMap(
  osm: OsmExport,
  entrance: Coordinates,
  widthMetres: number,
  name?: string,
): BundledMap {
  const coverage = coverageOf(osm, entrance);
  const frame = frameCard(entrance, osm.bounds, widthMetres);
  const { svg, labels, site } = drawMap(osm, coverage, frame, { name, reserved: CONTROLS });
  const { png, width, height } = rasteriseSmall(svg);

  const notes = [siteNote(site)];
  if (!name && !site.mappedName) notes.push('The centre has no name on the map. Give --name.');
  if (distance(frame.entrance, [WIDTH / 2, HEIGHT / 2]) > HEIGHT / 4) notes.push(NEAR_EDGE_NOTE);
  if (!labels.some(({ text }) => text === 'busStop' || text === 'station')) {
    notes.push('No bus stop or station is in view. A larger --width may bring one in.');
  }
  const attribution = attributionOf(osm);
  const details = { bounds: frame.bounds, attribution, width, height, sample: osm.sample };
  return { png, details, labels, notes };
}
