import type { MapBounds } from '@fitness/contract';
import { SaxesParser } from 'saxes';
import type { Point } from '../geometry';

/** Why an export cannot be drawn, in words for whoever supplied it. */
export class ExportError extends Error {}

export type Tags = Partial<Record<string, string>>;

export interface OsmElement {
  /** Such as `way/12`. */
  key: string;
  type: string;
  tags: Tags;
  /** A node's own id, a way's nodes or a relation's ways. */
  refs: string[];
}

export interface OsmExport {
  /** The areas that were asked for. An editor's file has several, and Overpass's may have none. */
  bounds: MapBounds[];
  /** Longitude, then latitude. */
  nodes: Map<string, Point>;
  ways: Map<string, string[]>;
  /** In the order of their keys, whatever the file's. */
  tagged: OsmElement[];
  /** The keys of relations' members, which an export may hold from far beyond its area. */
  members: Set<string>;
  sample: boolean;
}

// The file, not an option, says that it is fiction, so real data cannot lose its credit by mistake.
const SAMPLE_GENERATOR = 'fitness-booking sample';
const ELEMENT_TYPES = ['node', 'way', 'relation'];

export const NOT_AN_EXPORT =
  'is not an OpenStreetMap XML export. Use Export on openstreetmap.org, which saves map.osm.';

/** Overpass's `out tags geom` gives a way's points no ids. Each takes the id of a node at its place. */
function identifyPoints({ nodes, ways }: OsmExport, unidentified: Set<string>): void {
  const ids = new Map<string, string>();
  for (const [id, position] of nodes) {
    if (!unidentified.has(id) && unidentified.has(`@${position}`)) ids.set(`@${position}`, id);
  }
  for (const refs of ways.values()) {
    for (const [index, ref] of refs.entries()) refs[index] = ids.get(ref) ?? ref;
  }
}

/** Overpass's `out tags` and `out center`, and `out` without the nodes, say what but not where. */
function checkGeometry({ nodes, tagged }: OsmExport): void {
  const ways = tagged.filter(({ type, tags }) => type === 'way' && (tags.highway || tags.building));
  const placed = ways.filter(({ refs }) => refs.filter((id) => nodes.has(id)).length > 1);
  if (placed.length < ways.length / 2) {
    throw new ExportError(
      'has no geometry: its roads and buildings have no coordinates. In Overpass, end the query with "out geom;".',
    );
  }
}

/** Throws the rest of a sentence that begins with the file's name. */
export function parseOsm(xml: string): OsmExport {
  const osm: OsmExport = {
    bounds: [],
    nodes: new Map(),
    ways: new Map(),
    tagged: [],
    members: new Set(),
    sample: false,
  };
  // Overpass may list an element twice, once with its tags and once without.
  const tagged = new Map<string, OsmElement>();
  const unidentified = new Set<string>();
  const parser = new SaxesParser();
  let depth = 0;
  let opened = false;
  let element: OsmElement | undefined;
  /** The way whose `<nd>` children are being read: an element, or a relation's member. */
  let way: { id: string; refs: string[] } | undefined;

  function damaged(cause: string): never {
    throw new ExportError(`is damaged at line ${parser.line} (${cause}). Export it again.`);
  }

  function degrees(attributes: Tags, name: string): number {
    const value = Number(attributes[name]?.trim() || Number.NaN);
    const limit = name.endsWith('lat') ? 90 : 180;
    return Math.abs(value) <= limit ? value : damaged(`"${name}" is not a number of degrees`);
  }

  function addBounds(attributes: Tags): void {
    osm.bounds.push({
      south: degrees(attributes, 'minlat'),
      west: degrees(attributes, 'minlon'),
      north: degrees(attributes, 'maxlat'),
      east: degrees(attributes, 'maxlon'),
    });
  }

  /** Gives the node's id. A node without coordinates counts as missing. */
  function addNode(id: string | undefined, attributes: Tags): string {
    if (attributes.lat === undefined && attributes.lon === undefined) return id ?? '';
    const position: Point = [degrees(attributes, 'lon'), degrees(attributes, 'lat')];
    const key = id ?? `@${position}`;
    if (id === undefined) unidentified.add(key);
    osm.nodes.set(key, position);
    return key;
  }

  function openElement(type: string, attributes: Tags): void {
    const { id = '', action, visible, box } = attributes;
    if (type === 'bounds') addBounds(attributes);
    if (type === 'bound' && box) {
      const [minlat, minlon, maxlat, maxlon] = box.split(',');
      addBounds({ minlat, minlon, maxlat, maxlon });
    }
    // Overpass closes its response properly when it runs out of time, and says so only here.
    if (type === 'remark') {
      throw new ExportError('is cut short: Overpass stopped early. Export a smaller area.');
    }
    if (!ELEMENT_TYPES.includes(type) || action === 'delete' || visible === 'false') return;
    const refs = type === 'node' ? [addNode(id, attributes)] : [];
    element = { key: `${type}/${id}`, type, tags: {}, refs };
    if (type === 'way') way = { id, refs };
  }

  function openChild(parent: OsmElement, name: string, attributes: Tags): void {
    const { k, v, ref, type } = attributes;
    if (name === 'tag' && k) parent.tags[k] = v;
    if (name === 'nd') way?.refs.push(addNode(ref, attributes));
    if (name !== 'member' || !ref) return;
    osm.members.add(`${type}/${ref}`);
    if (type !== 'way') return;
    parent.refs.push(ref);
    if (!osm.ways.has(ref)) way = { id: ref, refs: [] };
  }

  parser.on('opentag', ({ name, attributes }) => {
    depth += 1;
    if (depth === 1) {
      if (name !== 'osm') throw new ExportError(NOT_AN_EXPORT);
      opened = true;
      osm.sample = attributes.generator === SAMPLE_GENERATOR;
    } else if (depth === 2) openElement(name, attributes);
    else if (element) openChild(element, name, attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    if (way && (name === 'way' || name === 'member')) {
      if (way.refs.length > 0) osm.ways.set(way.id, way.refs);
      way = undefined;
    }
    if (depth !== 1 || !element) return;
    if (Object.keys(element.tags).length > 0) tagged.set(element.key, element);
    element = undefined;
  });
  parser.on('error', ({ message }) => {
    if (!opened) throw new ExportError(NOT_AN_EXPORT);
    damaged(message.replace(/^\d+:\d+: |\.$/g, ''));
  });

  parser.write(xml);
  if (depth > 0) {
    throw new ExportError(
      `is cut short: it ends at line ${parser.line}, before </osm>. Export it again.`,
    );
  }
  parser.close();
  if (unidentified.size > 0) identifyPoints(osm, unidentified);
  osm.tagged = [...tagged.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
  for (const each of osm.tagged) {
    if (each.type === 'way') each.refs = osm.ways.get(each.key.slice('way/'.length)) ?? [];
  }
  checkGeometry(osm);
  return osm;
}
