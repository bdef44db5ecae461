import { UndirectedGraph } from 'graphology';
import type { Frame } from '../frame';
import {
  between,
  boxContains,
  boxOf,
  cross,
  distance,
  distanceToLines,
  inflate,
  type Line,
  nearestOnSegment,
  overlap,
  type Point,
  ringsContain,
  type Segment,
  segments,
} from '../geometry';
import type { OsmExport, Tags } from '../osm/parse';
import { ofKind, type Scene, type Shape } from '../scene';
import { wayAccess } from './access';

export interface Junction {
  at: Point;
  tags: Tags;
}

/** A straight stretch. It has no `highway` tag where it only links a place to the nearest path. */
export interface Stretch {
  tags: Tags;
}

export type PathGraph = UndirectedGraph<Junction, Stretch>;

// All in metres.
/** How far a place may be from the nearest path, beyond its own outline. */
const LINK_REACH = 35;
/** A pin this far inside a building's wall is taken to be at its door. */
const DOORWAY = 3;
/** A shorter piece of path that joins nothing is passed over for another almost as near. */
const STUB_LENGTH = 60;
const ALMOST_AS_NEAR = 12;
const MAX_SQUARE_EXITS = 60;

/** The ways that can be walked, in the ground frame, and the links from places to them. */
export class PathNetwork {
  readonly graph: PathGraph = new UndirectedGraph();
  private readonly squares: Shape[];
  private readonly buildings: Shape[];
  private readonly barriers: Shape[];
  private readonly places: string[] = [];

  constructor(osm: OsmExport, scene: Scene, { project, canvas }: Frame) {
    this.squares = ofKind(scene.areas, 'square').filter(({ tags }) => wayAccess(tags) !== 'closed');
    this.buildings = ofKind(scene.areas, 'building').filter(({ tags }) => tags.building !== 'roof');
    this.barriers = [
      ...ofKind(scene.ways, 'wall', 'river', 'stream'),
      ...ofKind(scene.areas, 'water'),
      ...[...scene.ways, ...scene.areas].filter(({ tags }) =>
        /^(hedge|wall|fence)$/.test(tags.barrier ?? ''),
      ),
    ];
    for (const { type, tags, refs } of osm.tagged) {
      if (type === 'node' || wayAccess(tags) === 'closed') continue;
      for (const ids of type === 'way' ? [refs] : refs.map((id) => osm.ways.get(id) ?? [])) {
        let previous: string | undefined;
        for (const id of ids) {
          const position = osm.nodes.get(id);
          const at = position && project(position);
          if (at && previous && previous !== id) {
            this.graph.mergeNode(id, { at, tags: {} });
            this.graph.mergeEdge(previous, id, { tags });
          }
          previous =
            at && boxContains(canvas, at)
              ? this.graph.mergeNode(id, { at, tags: {} })[0]
              : undefined;
        }
      }
    }
    for (const {
      type,
      tags,
      refs: [id],
    } of osm.tagged) {
      if (type === 'node' && this.graph.hasNode(id)) this.graph.setNodeAttribute(id, 'tags', tags);
    }
  }

  /**
   * Adds a place, joined by a straight line to the nearest path that no wall, water or building cuts
   * off. Gives its node, or nothing where there is no such path. `reach` adds to the usual limit.
   */
  addPlace(at: Point, reach: number = 0): string | undefined {
    const host = this.buildings.find(
      ({ lines }) => ringsContain(lines, at) && distanceToLines(lines, at) > DOORWAY,
    );
    const limit = LINK_REACH + reach + (host ? distanceToLines(host.lines, at) : 0);
    const isClear = this.clearanceWithin([at], limit, host);
    const near = this.graph
      .mapEdges((edge, { tags }, _source, _target, from, to) => {
        const onPath = nearestOnSegment([from.at, to.at], at);
        return { edge, tags, onPath, gap: distance(at, onPath) };
      })
      .filter(({ tags, gap }) => gap <= limit && tags.highway && tags.tunnel !== 'yes')
      .filter(({ onPath }) => isClear([at, onPath]))
      .sort((a, b) => a.gap - b.gap);
    const [nearest] = near;
    const inSquare = this.squares.some(({ lines }) => ringsContain(lines, at));
    if (!nearest && !inSquare) return undefined;

    const place = this.graph.addNode(`place ${this.places.length}`, { at, tags: {} });
    this.places.push(place);
    if (nearest) {
      const { edge, onPath } =
        near.find(({ edge, gap }) => gap <= nearest.gap + ALMOST_AS_NEAR && !this.isStub(edge)) ??
        nearest;
      this.graph.addEdge(place, this.split(edge, onPath), { tags: {} });
    }
    return place;
  }

  /** A square is mapped by its outline. This adds the ways across, once every place is added. */
  crossSquares(): void {
    const { graph } = this;
    const pointOf = (node: string): Point => graph.getNodeAttribute(node, 'at');
    for (const { lines, tags } of this.squares) {
      const box = inflate(boxOf(lines.flat()), 1);
      const onOutline = (at: Point): boolean => distanceToLines(lines, at) < 0.01;
      const exits = graph.filterNodes((node, { at }) => {
        if (!boxContains(box, at)) return false;
        if (this.places.includes(node) && ringsContain(lines, at)) return true;
        return graph.degree(node) > 2 && onOutline(at);
      });
      if (exits.length > MAX_SQUARE_EXITS) continue;
      const isClear = this.clearanceWithin(lines.flat(), 0);
      const outline = lines.flatMap(segments);
      for (const [index, from] of exits.entries()) {
        for (const to of exits.slice(index + 1)) {
          const across: Segment = [pointOf(from), pointOf(to)];
          const inside =
            ringsContain(lines, between(...across, 0.5)) &&
            !outline.some((side) => cross(across, side));
          if (inside && isClear(across) && !graph.hasEdge(from, to))
            graph.addEdge(from, to, { tags });
        }
      }
    }
  }

  /** A test of whether a straight line near these points can be walked. */
  private clearanceWithin(points: Line, margin: number, host?: Shape): (line: Segment) => boolean {
    const box = inflate(boxOf(points), margin);
    const sidesOf = (shapes: Shape[]): Segment[] =>
      shapes
        .filter((shape) => shape !== host && overlap(boxOf(shape.lines.flat()), box))
        .flatMap(({ lines }) => lines.flatMap(segments));
    const [barriers, walls] = [sidesOf(this.barriers), sidesOf(this.buildings)];
    return (line) => {
      const outdoors: Segment = [
        between(...line, Math.min(1, DOORWAY / (distance(...line) || 1))),
        line[1],
      ];
      return (
        !barriers.some((side) => cross(line, side)) && !walls.some((side) => cross(outdoors, side))
      );
    };
  }

  private isStub(edge: string): boolean {
    const seen = new Set(this.graph.extremities(edge));
    const pointOf = (node: string): Point => this.graph.getNodeAttribute(node, 'at');
    let length = distance(...(this.graph.extremities(edge).map(pointOf) as Segment));
    for (const node of seen) {
      for (const next of this.graph.neighbors(node).filter((each) => !seen.has(each))) {
        length += distance(pointOf(node), pointOf(next));
        seen.add(next);
      }
      if (length >= STUB_LENGTH) return false;
    }
    return true;
  }

  /** The node at a point of an edge: one of its ends, or a new one. */
  private split(edge: string, at: Point): string {
    const { graph } = this;
    const [source, target] = graph.extremities(edge);
    const end = [source, target].find(
      (node) => distance(graph.getNodeAttribute(node, 'at'), at) < 0.3,
    );
    if (end) return end;
    const stretch = graph.getEdgeAttributes(edge);
    const node = graph.addNode(`split ${graph.order}`, { at, tags: {} });
    graph.dropEdge(edge);
    graph.addEdge(source, node, stretch);
    graph.addEdge(node, target, stretch);
    return node;
  }
}
