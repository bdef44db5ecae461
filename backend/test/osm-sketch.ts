import { parseOsm } from '../src/map/osm/parse';

/** Metres east and south of the entrance. */
type Offset = [number, number];
type Tags = Record<string, string>;

export const ENTRANCE = { lat: 53.3852, lng: -6.2588 };

export function at([east, south]: Offset) {
  return { lat: ENTRANCE.lat - south / 111_294, lng: ENTRANCE.lng + east / 66_539 };
}

export function block(left: number, top: number, right: number, bottom: number): Offset[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
  ];
}

export function line(...numbers: number[]): Offset[] {
  return numbers.flatMap((east, index) =>
    index % 2 ? [] : [[east, numbers[index + 1]] as Offset],
  );
}

function tagged(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

/** Builds a small export, by default one kilometre square, around the entrance. */
export class Sketch {
  private readonly elements: string[] = [];
  private readonly radius: number;

  constructor(radius = 500) {
    this.radius = radius;
  }

  node(tags: Tags, offset: Offset): this {
    const { lat, lng } = at(offset);
    this.elements.push(`<node id="${offset}" lat="${lat}" lon="${lng}">${tagged(tags)}</node>`);
    return this;
  }

  way(tags: Tags, offsets: Offset[], id = `way${this.elements.length}`): this {
    for (const offset of offsets) this.node({}, offset);
    const refs = offsets.map((offset) => `<nd ref="${offset}"/>`).join('');
    this.elements.push(`<way id="${id}">${refs}${tagged(tags)}</way>`);
    return this;
  }

  multipolygon(tags: Tags, wayIds: string[]): this {
    const members = wayIds.map((id) => `<member type="way" ref="${id}" role=""/>`).join('');
    this.elements.push(
      `<relation id="1">${members}${tagged({ ...tags, type: 'multipolygon' })}</relation>`,
    );
    return this;
  }

  get xml(): string {
    const [min, max] = [at([-this.radius, this.radius]), at([this.radius, -this.radius])];
    return [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<osm version="0.6">',
      `<bounds minlat="${min.lat}" minlon="${min.lng}" maxlat="${max.lat}" maxlon="${max.lng}"/>`,
      ...this.elements,
      '</osm>',
    ].join('\n');
  }

  get osm() {
    return parseOsm(this.xml);
  }
}
