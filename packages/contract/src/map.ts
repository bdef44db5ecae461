import { z } from 'zod';
import { endpoint } from './endpoint';
import { errorText } from './fields';

export const MAX_EXPORT_MEGABYTES = 50;

/** The edges of a north-up Web Mercator image, in degrees. */
const mapBounds = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type MapBounds = z.infer<typeof mapBounds>;

const route = z.object({
  metres: z.int(),
  /** `[lat, lng]` pairs, ending at the entrance. */
  path: z.array(z.tuple([z.number(), z.number()])),
  /** The route in words, a sentence for each leg. */
  directions: z.array(z.string()),
  /** It has steps that are on the map. Others may exist. */
  hasSteps: z.boolean(),
  usesPrivateWay: z.boolean(),
});
export type WalkRoute = z.infer<typeof route>;

const startKind = z.enum(['station', 'busStop', 'gate', 'carParking', 'bikeParking']);
export type StartKind = z.infer<typeof startKind>;

/** The shortest walk to the entrance from one starting point. */
const walk = route.extend({
  /** It stays the same when the map is drawn again. */
  id: z.string(),
  kind: startKind,
  name: z.string(),
  /** Who may park there, where the export says. */
  restriction: z.string().nullable(),
  /** Null where the walk has no steps, or no way round them is mapped. */
  avoidingSteps: route.nullable(),
});
export type Walk = z.infer<typeof walk>;

/** The whole of `bounds`, drawn at one scale. */
const mapLevel = z.object({
  /** The size in points at which its labels are drawn to be seen. */
  width: z.number(),
  height: z.number(),
  /** Ids for `GET /map/images/:id`. */
  light: z.string(),
  dark: z.string(),
  /** Each label's left, top, right and bottom, in those points. The centre's name is first. */
  labels: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
  /** The middle of each badge, which is 12 points square. */
  badges: z.array(z.tuple([z.number(), z.number()])),
});
export type MapLevel = z.infer<typeof mapLevel>;

const centreMap = z.object({
  /** The light picture of the most detailed level. */
  imageUrl: z.string(),
  bounds: mapBounds,
  attribution: z.string(),
  /** It is the demo's fictional campus. */
  sample: z.boolean(),
  /** From the overview to the most detailed. */
  levels: z.array(mapLevel).min(1),
  /** Nearest first. */
  walks: z.array(walk),
});
export type CentreMap = z.infer<typeof centreMap>;

export const getMap = endpoint({
  method: 'GET',
  path: '/map',
  summary: 'The map and the walks to the entrance, or null until staff have uploaded one',
  access: 'public',
  response: z.object({ map: centreMap.nullable() }),
});

export function mapImagePath(id: string): string {
  return `/map/images/${id}`;
}

const mapStatus = z.object({
  map: centreMap.nullable(),
  hiddenWalks: z.array(walk),
  /** Null before the first upload. */
  uploadedAt: z.string().nullable(),
  /** The centre's name or entrance has changed, and the map is being drawn again. */
  redrawing: z.boolean(),
  /** Why the saved export could not be drawn for the centre as it is now. */
  problem: z.string().nullable(),
  /** What staff should check. */
  notes: z.array(z.string()),
});
export type MapStatus = z.infer<typeof mapStatus>;

export const getMapStatus = endpoint({
  method: 'GET',
  path: '/admin/map',
  summary: 'The map as staff manage it, with its hidden walks and what to check',
  access: 'staff',
  response: mapStatus,
});

export const uploadMap = endpoint({
  method: 'PUT',
  path: '/admin/map',
  summary: 'Draw the map for the saved centre from an OpenStreetMap XML export',
  access: 'staff',
  upload: { maxMegabytes: MAX_EXPORT_MEGABYTES },
  response: z.object({ map: centreMap.nullable() }),
});

export const setWalkHidden = endpoint({
  method: 'PATCH',
  path: '/admin/map/walks/:id',
  summary: 'Hide a walk from members, or show it again',
  access: 'staff',
  body: z.object({ hidden: z.boolean(errorText('Must be true or false')) }),
  response: z.object({ map: centreMap.nullable() }),
});
