import type { MapBounds } from '@fitness/contract';
import { SaxesParser } from 'saxes';
import type { Point } from '../geometry';

export type Tags = Partial<Record<string, string>>;

export interface OsmElement {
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
  tagged: OsmElement[];
  sample: boolean;
}

// The file, not an option, says that it is fiction, so real data cannot lose its credit by mistake.
const SAMPLE_GENERATOR = 'fitness-booking sample';
const ELEMENT_TYPES = ['node', 'way', 'relation'];

export const NOT_AN_EXPORT =
  'is not an OpenStreetMap XML export. Use Export on openstreetmap.org, which saves map.osm.';

/** Throws the rest of a sentence that begins with the file's name. */
export function parseOsm(xml: string): OsmExport {
  const osm: OsmExport = {
    bounds: [],
    nodes: new Map(),
    ways: new Map(),
    tagged: [],
    sample: false,
  };
  const parser = new SaxesParser();
  let depth = 0;
  let opened = false;
  let element: OsmElement | undefined;

  function damaged(cause: string): never {
    throw new Error(`is damaged at line ${parser.line} (${cause}). Export it again.`);
  }

  function degrees(attributes: Tags, name: string): number {
    const value = Number(attributes[name]?.trim() || Number.NaN);
    const limit = name.endsWith('lat') ? 90 : 180;
    return Math.abs(value) <= limit ? value : damaged(`"${name}" is not a number of degrees`);
  }

  function openElement(type: string, attributes: Tags): void {
    if (type === 'bounds') {
      osm.bounds.push({
        south: degrees(attributes, 'minlat'),
        west: degrees(attributes, 'minlon'),
        north: degrees(attributes, 'maxlat'),
        east: degrees(attributes, 'maxlon'),
      });
    }
    // Overpass closes its response properly when it runs out of time, and says so only here.
    if (type === 'remark') {
      throw new Error('is cut short: Overpass stopped early. Export a smaller area.');
    }
    const { id = '', action, visible } = attributes;
    if (!ELEMENT_TYPES.includes(type) || action === 'delete' || visible === 'false') return;
    element = { type, tags: {}, refs: type === 'node' ? [id] : [] };
    if (type === 'way') osm.ways.set(id, element.refs);
    if (type === 'node')
      osm.nodes.set(id, [degrees(attributes, 'lon'), degrees(attributes, 'lat')]);
  }

  parser.on('opentag', ({ name, attributes }) => {
    const { k, v, ref, type, generator }: Tags = attributes;
    depth += 1;
    if (depth === 1) {
      if (name !== 'osm') throw new Error(NOT_AN_EXPORT);
      opened = true;
      osm.sample = generator === SAMPLE_GENERATOR;
    } else if (depth === 2) openElement(name, attributes);
    else if (element && name === 'tag' && k) element.tags[k] = v;
    else if (element && ref && (name === 'nd' || type === 'way')) element.refs.push(ref);
  });
  parser.on('closetag', () => {
    depth -= 1;
    if (depth !== 1 || !element) return;
    if (Object.keys(element.tags).length > 0) osm.tagged.push(element);
    element = undefined;
  });
  parser.on('error', ({ message }) => {
    if (!opened) throw new Error(NOT_AN_EXPORT);
    damaged(message.replace(/^\d+:\d+: |\.$/g, ''));
  });

  parser.write(xml);
  if (depth > 0) {
    throw new Error(
      `is cut short: it ends at line ${parser.line}, before </osm>. Export it again.`,
    );
  }
  parser.close();
  return osm;
}
