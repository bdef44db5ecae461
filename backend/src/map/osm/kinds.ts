import type { Tags } from './parse';

/** For each kind, the values by key that make it; `*` is any but "no". The first match wins. */
type TagRules = Record<string, Record<string, string>>;

const AREAS = {
  building: { building: '*' },
  water: { natural: 'water', waterway: 'riverbank dock', landuse: 'basin reservoir' },
  track: { leisure: 'track' },
  pitch: { leisure: 'pitch' },
  carPark: { amenity: 'parking' },
  wood: { natural: 'wood scrub', landuse: 'forest orchard' },
  grass: {
    leisure: 'park garden common golf_course playground nature_reserve',
    landuse: 'grass meadow recreation_ground village_green cemetery allotments',
    natural: 'grassland heath wetland',
  },
  square: { place: 'square', highway: 'pedestrian footway' },
} satisfies TagRules;

const LINES = {
  mainRoad: {
    highway:
      'motorway motorway_link trunk trunk_link primary primary_link secondary secondary_link',
  },
  road: { highway: 'tertiary tertiary_link' },
  street: { highway: 'residential unclassified living_street road busway' },
  lane: { highway: 'service pedestrian track' },
  cycleway: { highway: 'cycleway' },
  steps: { highway: 'steps' },
  path: { highway: 'footway path bridleway' },
  railway: { railway: 'rail light_rail tram narrow_gauge' },
  river: { waterway: 'river canal', natural: 'coastline' },
  stream: { waterway: 'stream drain ditch' },
  hedge: { barrier: 'hedge', natural: 'tree_row' },
  wall: { barrier: 'wall fence city_wall retaining_wall' },
} satisfies TagRules;

const POIS = {
  station: { railway: 'station halt tram_stop' },
  busStop: { highway: 'bus_stop', amenity: 'bus_station' },
  bikeParking: { amenity: 'bicycle_parking' },
  carParking: { amenity: 'parking', building: 'parking' },
  gate: { barrier: 'gate lift_gate swing_gate sliding_gate kissing_gate wicket_gate entrance' },
  tree: { natural: 'tree' },
} satisfies TagRules;

export type AreaKind = keyof typeof AREAS;
export type LineKind = keyof typeof LINES;
export type PoiKind = keyof typeof POIS;

function matcher<Kinds extends TagRules>(kinds: Kinds): (tags: Tags) => keyof Kinds | undefined {
  const rules = Object.entries(kinds).flatMap(([kind, byKey]) =>
    Object.entries(byKey).map(([key, values]) => ({ kind, key, values: values.split(' ') })),
  );
  return (tags) =>
    rules.find(({ key, values }) => {
      const value = tags[key] ?? 'no';
      return value !== 'no' && (values[0] === '*' || values.includes(value));
    })?.kind;
}

export const areaKind = matcher(AREAS);
export const lineKind = matcher(LINES);
export const poiKind = matcher(POIS);

/** A closed footway is a loop, unless it says that it is a surface. */
export function isSurface({ area, highway, type }: Tags): boolean {
  return area !== 'no' && (!highway || area === 'yes' || type === 'multipolygon');
}

/** What someone outdoors at street level cannot see. A passage through a building is kept. */
export function isHidden({ tunnel = 'no', indoor = 'no', location, parking }: Tags): boolean {
  return (
    !['no', 'building_passage'].includes(tunnel) ||
    indoor !== 'no' ||
    location === 'underground' ||
    parking === 'underground'
  );
}

export function isForSport({ leisure = '', building = '' }: Tags): boolean {
  return [leisure, building].some((use) =>
    /^(sports_centre|sports_hall|fitness_centre)$/.test(use),
  );
}

export function isPublic({ access }: Tags): boolean {
  return access !== 'private' && access !== 'no';
}

const HOUSE_NUMBER = /^\d+ ?[a-z]?(\W+\d+ ?[a-z]?)*$/i;
const MAX_NAME_LENGTH = 120;

/** The name on the sign, then the English one. A house number entered as a name is not one. */
export function namesOf(tags: Tags): string[] {
  return [tags.name, tags['name:en']]
    .map((name = '') =>
      name
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .filter((name) => name !== '' && name.length <= MAX_NAME_LENGTH && !HOUSE_NUMBER.test(name));
}
