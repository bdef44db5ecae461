import type { CentreSite } from '../centre-building';
import type { Frame } from '../frame';
import { type Box, boxAround, distance, isRing, type Line, type Point } from '../geometry';
import { type AreaKind, isPublic, type LineKind, poiKind } from '../osm/kinds';
import { middleOf, ofKind, type Scene, type Shape } from '../scene';
import { type BadgeKind, placeBadge, START_SIZE } from './badges';
import { type Label, Layout } from './layout';
import { innerPoints, nameBeside, nameBesideShortened, nameWithin } from './names';
import { nameStreets } from './street-names';
import { drawable, nameOf, TEXT_STYLES, type TextStyle } from './text';

export interface LabelOptions {
  /** The centre's own name, which comes before whatever the export calls it. */
  name?: string;
  /** What the app lays over the picture. */
  reserved?: Box[];
  /** Each walk on the canvas, and the key of the feature at which it starts. */
  walks?: { startKey: string; line: Line }[];
}

/** Labels go down in the order that a visitor needs them. What has no room is left out. */
export function placeLabels(
  scene: Scene,
  frame: Frame,
  site: CentreSite,
  { name, reserved = [], walks = [] }: LabelOptions,
): Label[] {
  const { entrance, canvas } = frame;
  const layout = new Layout(frame, reserved, {
    roads: ofKind(scene.ways, 'mainRoad', 'road', 'street').flatMap(({ lines }) => lines),
    walks: walks.map(({ line }) => line),
  });
  const starts = new Map(walks.map(({ startKey, line }) => [startKey, line[0] as Point]));

  function nearestFirst<Item extends Shape>(shapes: Item[]): Item[] {
    return shapes
      .map((shape) => ({ shape, gap: distance(middleOf(shape), entrance) }))
      .sort((a, b) => a.gap - b.gap)
      .map(({ shape }) => shape);
  }

  function newName({ tags }: Shape): string | undefined {
    const text = nameOf(tags);
    return text && layout.find('place', text).length === 0 ? text : undefined;
  }

  function nameCentre(): void {
    const text = drawable(name ?? site.mappedName ?? '');
    if (
      site.building &&
      text &&
      nameWithin(layout, site.building, text, TEXT_STYLES.centre, { clearOfWalks: true })
    )
      return;
    const pin = boxAround([entrance[0], entrance[1] - 18], 32, 44);
    nameBesideShortened(layout, pin, text, TEXT_STYLES.centre);
  }

  /** Places the badges now, and gives back the step that names them. */
  function badges(kind: BadgeKind, wanted: (poi: Shape) => unknown = () => true): () => void {
    const pois = nearestFirst(ofKind(scene.pois, kind));
    const placed = [
      ...pois.filter(({ key }) => starts.has(key)),
      ...pois.filter((poi) => !starts.has(poi.key) && wanted(poi)),
    ].map((poi) => {
      const start = starts.get(poi.key);
      if (start) return { poi, box: placeBadge(layout, kind, [start], START_SIZE) };
      const points = poi.lines.every(isRing) ? innerPoints(poi, canvas).map(({ at }) => at) : [];
      return { poi, box: placeBadge(layout, kind, points.length > 0 ? points : [middleOf(poi)]) };
    });
    return () => {
      for (const { poi, box } of placed) {
        const text = newName(poi);
        if (box && text) nameBeside(layout, box, text, TEXT_STYLES.place);
      }
    };
  }

  function areas(style: TextStyle, ...kinds: AreaKind[]): void {
    for (const area of nearestFirst(ofKind(scene.areas, ...kinds))) {
      // Campus signs say "Computer Science", and the shorter name hides less of the paths around it.
      const text = newName(area)?.replace(/(?<=.{9}) Building$/, '');
      // A multi-storey car park's name goes beside its badge.
      if (text && !poiKind(area.tags)) nameWithin(layout, area, text, style);
    }
  }

  function ways(style: TextStyle, kinds: LineKind[], avoid: Point[] = []): void {
    nameStreets(layout, nearestFirst(ofKind(scene.ways, ...kinds)), style, {
      near: entrance,
      avoid,
    });
  }

  const forPublic = ({ tags }: Shape): boolean => isPublic(tags);
  nameCentre();
  const roadside = ofKind(scene.pois, 'station', 'busStop').map(middleOf);
  ways(TEXT_STYLES.street, ['mainRoad', 'road'], [...roadside, ...starts.values()]);
  const nameStations = badges('station');
  const nameStops = badges('busStop');
  badges('bikeParking', forPublic);
  const nameGates = badges('gate', newName);
  const nameCarParks = badges('carParking', forPublic);
  nameStations();
  nameGates();
  nameStops();
  areas(TEXT_STYLES.place, 'building');
  ways(TEXT_STYLES.street, ['street', 'lane']);
  nameCarParks();
  areas(TEXT_STYLES.water, 'water');
  areas(TEXT_STYLES.green, 'pitch', 'track', 'grass', 'wood');
  areas(TEXT_STYLES.street, 'square');
  ways(TEXT_STYLES.water, ['river', 'stream']);
  ways(TEXT_STYLES.street, ['cycleway', 'path']);
  return layout.labels;
}
