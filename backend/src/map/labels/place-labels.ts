import type { Frame } from '../frame';
import { boxOf, distance, isRing } from '../geometry';
import { type AreaKind, type LineKind, poiKind } from '../osm/kinds';
import { middleOf, ofKind, type Scene, type Shape } from '../scene';
import { type BadgeKind, placeBadge } from './badges';
import { type Label, Layout } from './layout';
import { innerPoints, nameBeside, nameWithin } from './names';
import { nameStreets } from './street-names';
import { nameOf, TEXT_STYLES, type TextStyle } from './text';

/** Labels go down in the order that a visitor needs them. What has no room is left out. */
export function placeLabels(scene: Scene, frame: Frame, centre: Shape | undefined): Label[] {
  const roads = ofKind(scene.ways, 'mainRoad', 'road', 'street');
  const layout = new Layout(
    frame,
    roads.flatMap(({ lines }) => lines),
  );
  const { entrance } = frame;

  function nearestFirst(shapes: Shape[]): Shape[] {
    const gap = (shape: Shape): number => distance(middleOf(shape), entrance);
    return shapes.toSorted((a, b) => gap(a) - gap(b));
  }

  function newName({ tags }: Shape): string | undefined {
    const name = nameOf(tags);
    return name && !layout.has('place', name) ? name : undefined;
  }

  /** Places the badges now, and gives back the step that names them. */
  function badges(kind: BadgeKind, wanted: (poi: Shape) => unknown = () => true): () => void {
    const placed = nearestFirst(ofKind(scene.pois, kind).filter(wanted)).map((poi) => {
      const points = poi.lines.every(isRing) ? innerPoints(poi).map(({ at }) => at) : [];
      return { poi, box: placeBadge(layout, kind, points.length > 0 ? points : [middleOf(poi)]) };
    });
    return () => {
      for (const { poi, box } of placed) {
        const name = newName(poi);
        if (box && name) nameBeside(layout, box, name, TEXT_STYLES.place);
      }
    };
  }

  function areas(style: TextStyle, ...kinds: AreaKind[]): void {
    for (const area of nearestFirst(ofKind(scene.areas, ...kinds))) {
      const name = newName(area);
      // A multi-storey car park's name goes beside its badge.
      if (poiKind(area.tags)) continue;
      if (name) nameWithin(layout, area, name, style);
    }
  }

  function ways(style: TextStyle, ...kinds: LineKind[]): void {
    nameStreets(layout, nearestFirst(ofKind(scene.ways, ...kinds)), style, entrance);
  }

  const isPublic = ({ tags }: Shape): boolean => !/^(private|no)$/.test(tags.access ?? '');
  const nameStations = badges('station');
  const nameStops = badges('busStop');
  badges('bikeParking', isPublic);
  const centreName = centre && newName(centre);
  if (centre && centreName && !nameWithin(layout, centre, centreName, TEXT_STYLES.centre)) {
    nameBeside(layout, boxOf([...centre.lines.flat(), entrance]), centreName, TEXT_STYLES.centre);
  }
  const nameGates = badges('gate', newName);
  const nameCarParks = badges('carParking', isPublic);
  nameStations();
  nameGates();
  ways(TEXT_STYLES.street, 'mainRoad', 'road');
  nameStops();
  areas(TEXT_STYLES.place, 'building');
  ways(TEXT_STYLES.street, 'street', 'lane');
  nameCarParks();
  areas(TEXT_STYLES.water, 'water');
  areas(TEXT_STYLES.green, 'pitch', 'track', 'grass', 'wood');
  areas(TEXT_STYLES.street, 'square');
  ways(TEXT_STYLES.water, 'river', 'stream');
  ways(TEXT_STYLES.street, 'cycleway', 'path');
  return layout.labels;
}
