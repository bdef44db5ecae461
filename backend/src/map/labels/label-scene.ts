import type { Frame } from '../frame';
import { boxOf, distance, isRing } from '../geometry';
import { type AreaKind, type LineKind, spotKind } from '../osm/kinds';
import { middleOf, ofKind, type Scene, type Shape } from '../scene';
import { type BadgeKind, placeBadge } from './badges';
import { type Label, Layout } from './layout';
import { LETTERING, type Lettering, nameOf } from './lettering';
import { innerPoints, nameBeside, nameWithin } from './names';
import { nameStreets } from './street-names';

/** Labels go down in the order that a visitor needs them. What has no room is left out. */
export function labelScene(scene: Scene, frame: Frame, centre: Shape | undefined): Label[] {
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
  function badges(kind: BadgeKind, wanted: (spot: Shape) => unknown = () => true): () => void {
    const placed = nearestFirst(ofKind(scene.spots, kind).filter(wanted)).map((spot) => {
      const points = spot.lines.every(isRing) ? innerPoints(spot).map(({ at }) => at) : [];
      return { spot, box: placeBadge(layout, kind, points.length > 0 ? points : [middleOf(spot)]) };
    });
    return () => {
      for (const { spot, box } of placed) {
        const name = newName(spot);
        if (box && name) nameBeside(layout, box, name, LETTERING.place);
      }
    };
  }

  function areas(lettering: Lettering, ...kinds: AreaKind[]): void {
    for (const area of nearestFirst(ofKind(scene.areas, ...kinds))) {
      const name = newName(area);
      // A multi-storey car park's name goes beside its badge.
      if (spotKind(area.tags)) continue;
      if (name) nameWithin(layout, area, name, lettering);
    }
  }

  function ways(lettering: Lettering, ...kinds: LineKind[]): void {
    nameStreets(layout, nearestFirst(ofKind(scene.ways, ...kinds)), lettering, entrance);
  }

  const isPublic = ({ tags }: Shape): boolean => !/^(private|no)$/.test(tags.access ?? '');
  const nameStations = badges('station');
  const nameStops = badges('busStop');
  badges('bikeParking', isPublic);
  const centreName = centre && newName(centre);
  if (centre && centreName && !nameWithin(layout, centre, centreName, LETTERING.centre)) {
    nameBeside(layout, boxOf([...centre.lines.flat(), entrance]), centreName, LETTERING.centre);
  }
  const nameGates = badges('gate', newName);
  const nameCarParks = badges('carParking', isPublic);
  nameStations();
  nameGates();
  ways(LETTERING.street, 'mainRoad', 'road');
  nameStops();
  areas(LETTERING.place, 'building');
  ways(LETTERING.street, 'street', 'lane');
  nameCarParks();
  areas(LETTERING.water, 'water');
  areas(LETTERING.green, 'pitch', 'track', 'grass', 'wood');
  areas(LETTERING.street, 'square');
  ways(LETTERING.water, 'river', 'stream');
  ways(LETTERING.street, 'cycleway', 'path');
  return layout.labels;
}
