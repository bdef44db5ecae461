import type { Tags } from '../osm/parse';

/** Who may pass on foot. */
export type Access = 'public' | 'private' | 'closed';

const WALKABLE = new Set(
  `footway path steps pedestrian cycleway bridleway track platform living_street residential service
   unclassified road tertiary tertiary_link secondary secondary_link primary primary_link trunk
   trunk_link`.split(/\s+/),
);
const ONLY_IF_SIGNED = new Set(['motorway', 'motorway_link', 'busway']);
const SOLID = new Set(['wall', 'fence', 'hedge', 'retaining_wall', 'debris']);

function signed(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  if (/^(no|use_sidepath|emergency|military)$/.test(value)) return 'closed';
  return /^(private|permit|delivery|agricultural|forestry|residents)$/.test(value)
    ? 'private'
    : 'public';
}

/** A way through a building is closed, since the export does not say when its doors are open. */
export function wayAccess(tags: Tags): Access {
  const { highway = '', foot, access, indoor = 'no', motorroad } = tags;
  if (indoor !== 'no') return 'closed';
  if (ONLY_IF_SIGNED.has(highway) || motorroad === 'yes') return signed(foot) ?? 'closed';
  return WALKABLE.has(highway) ? (signed(foot ?? access) ?? 'public') : 'closed';
}

/** A lift gate or bollard that is marked private stops cars, and leaves room to walk past. */
export function nodeAccess({ barrier, locked, foot, access }: Tags): Access {
  if (!barrier) return 'public';
  if (locked === 'yes') return 'closed';
  if (/^(bollard|block|lift_gate|kerb)$/.test(barrier)) return signed(foot) ?? 'public';
  return signed(foot ?? access) ?? (SOLID.has(barrier) ? 'closed' : 'public');
}

/** A stile is climbed like steps. */
export function isSteps({ highway, barrier }: Tags): boolean {
  return highway === 'steps' || barrier === 'stile';
}
