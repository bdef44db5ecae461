import type { CentreMap, Coordinates, MapLevel } from '@fitness/contract';
import { mapColours } from '@fitness/map';
import { rasterise } from './draw/png';
import { attributionOf, type Drawing, drawMap, NEAR_EDGE_NOTE, siteNote } from './draw-map';
import { canvasFrame, groundFrame, projectBounds, slideWithin } from './frame';
import {
  type Box,
  boxAround,
  boxContains,
  boxOf,
  cornersOfBox,
  inflate,
  type Line,
  type Point,
  sizeOfBox,
} from './geometry';
import { coverageOf } from './osm/coverage';
import type { OsmExport } from './osm/parse';
import { findWalks } from './walks/find-walks';

// In metres.
const USUAL_SIDE = 600;
const AROUND_ENTRANCE = 100;
const AROUND_WALK = 50;
const DEEP_INSIDE = 8;

/** The scale of the most detailed level, in points to the metre. */
const DETAIL_SCALE = 0.9;
/** The overview's longer side, in points: about a phone's width. */
const OVERVIEW_SIDE = 340;
/** The most that one level's scale may be of the next's. */
const MAX_LEVEL_RATIO = 1.65;
/** A phone holds a picture in memory at four bytes to the pixel. */
const MAX_PIXELS = 5_000_000;
const MAX_SIDE_PIXELS = 4096;
const PIXELS_PER_POINT = { least: 2.5, most: 3.2 };

export interface CentrePlace extends Coordinates {
  name: string;
}

/** The map that the server gives to the apps, with its pictures as PNG files. */
export interface ServedMap extends Omit<CentreMap, 'imageUrl' | 'levels'> {
  levels: (Omit<MapLevel, 'light' | 'dark'> & { light: Uint8Array; dark: Uint8Array })[];
  /** What staff should check. */
  notes: string[];
}

/** The exported ground around the entrance, grown to hold every walk and the pin. */
function groundToShow(covered: Box, walks: Line[]): Box {
  const { width, height } = sizeOfBox(covered);
  const around = slideWithin(covered, Math.min(USUAL_SIDE, width), Math.min(USUAL_SIDE, height));
  const needed = [
    around,
    boxAround([0, 0], AROUND_ENTRANCE * 2),
    ...walks.map((line) => inflate(boxOf(line), AROUND_WALK)),
  ];
  return boxOf(needed.flatMap(cornersOfBox));
}

/** The most pixels to a unit of this box's size that a picture of it may have. */
function densityLimit(box: Box): number {
  const { width, height } = sizeOfBox(box);
  return Math.min(
    Math.sqrt(MAX_PIXELS / (width * height)),
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
}

/** Evenly spaced scales from the overview to the most detailed, so that labels read at any zoom. */
function levelScales(ground: Box): number[] {
  const { width, height } = sizeOfBox(ground);
  const detail = Math.min(DETAIL_SCALE, densityLimit(ground) / PIXELS_PER_POINT.least);
  const range = detail / (OVERVIEW_SIDE / Math.max(width, height));
  const steps = Math.max(0, Math.ceil(Math.log(range) / Math.log(MAX_LEVEL_RATIO) - 0.2));
  return Array.from(
    { length: steps + 1 },
    (_, level) => detail / range ** ((steps - level) / (steps || 1)),
  );
}

export function makeServedMap(osm: OsmExport, centre: CentrePlace): ServedMap {
  const coverage = coverageOf(osm, centre);
  const { walks, notes } = findWalks(osm, centre);
  const routes = walks.flatMap(({ startKey, walk }) =>
    [walk, walk.avoidingSteps].flatMap((route) => (route ? [{ startKey, path: route.path }] : [])),
  );
  const measured = groundFrame(centre, 0);
  const covered = projectBounds(measured, ...coverage);
  const ground = groundToShow(
    covered,
    routes.map(({ path }) => path.map(([lat, lng]) => measured.project([lng, lat]))),
  );

  const drawn = levelScales(ground).map((scale) => {
    const frame = canvasFrame(centre, ground, scale);
    const lines = routes.map(({ startKey, path }) => ({
      startKey,
      line: path.map(([lat, lng]) => frame.project([lng, lat])),
    }));
    return { frame, ...drawMap(osm, coverage, frame, { name: centre.name, walks: lines }) };
  });
  const levels = drawn.map(({ frame: { canvas }, svg, labels }) => {
    const pixels = Math.floor(canvas.right * Math.min(PIXELS_PER_POINT.most, densityLimit(canvas)));
    return {
      ...sizeOfBox(canvas),
      light: rasterise(svg, mapColours.light, pixels).png,
      dark: rasterise(svg, mapColours.dark, pixels).png,
      badges: labels
        .filter(({ kind }) => kind === 'badge')
        .flatMap(({ boxes }) => boxes)
        .map(
          ({ left, top, right, bottom }): Point => [
            Math.round((left + right) * 5) / 10,
            Math.round((top + bottom) * 5) / 10,
          ],
        ),
      labels: labels.map(({ boxes }): MapLevel['labels'][number] => {
        const { left, top, right, bottom } = boxOf(boxes.flatMap(cornersOfBox));
        return [Math.floor(left), Math.floor(top), Math.ceil(right), Math.ceil(bottom)];
      }),
    };
  });

  const { site } = drawn.at(-1) as Drawing;
  const nearEdge = !boxContains(inflate(covered, -AROUND_ENTRANCE), measured.entrance);
  return {
    bounds: canvasFrame(centre, ground, 1).bounds,
    attribution: attributionOf(osm),
    sample: osm.sample,
    levels,
    walks: walks.map(({ walk }) => walk),
    notes: [
      siteNote(site),
      site.metresInside > DEEP_INSIDE &&
        `The entrance is ${Math.round(site.metresInside)} m inside the building. Place it at the door, so that walks lead to the right side.`,
      nearEdge && NEAR_EDGE_NOTE,
      ...notes,
    ].filter((note) => note !== false),
  };
}
