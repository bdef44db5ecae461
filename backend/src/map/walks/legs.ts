import { distance, ends, type Line, lengthOf, type Point, resample } from '../geometry';
import { lineKind, namesOf, poiKind } from '../osm/kinds';
import type { Tags } from '../osm/parse';
import { isSteps, wayAccess } from './access';
import type { PathGraph } from './network';

/** A part of a walk that one sentence describes. */
export interface Leg {
  line: Line;
  /** The line without any short lead-in, which says which way to set off. */
  course: Line;
  /** "College Road", "the path". None for a link between a place and a path. */
  way: string | undefined;
  isNamed: boolean;
  surface: 'way' | 'square' | 'steps' | 'roundabout';
  /** For steps, where the export says. */
  slope: 'up' | 'down' | undefined;
  /** The gate at which it starts. */
  gate: string | undefined;
  /** The named roads that it crosses. */
  crossings: string[];
}

/** A change of heading of this many degrees is a turn. */
export const TURN = 40;
/** Under this, a turn is a fork or a bend, and a named way is simply followed through it. */
export const SHARP_TURN = 65;
/** A shorter leg is told as a part of its neighbour. */
const SHORTEST_LEG_METRES = 14;
/** A heading is taken over this distance, so that a kink in the path is not a turn. */
const HEADING_METRES = 12;

/** Degrees clockwise from north, at the start of a line. */
export function headingOf(line: Line): number {
  const [from, last] = ends(line);
  const to = resample(line, HEADING_METRES)[1] ?? last;
  return (Math.atan2(to[0] - from[0], from[1] - to[1]) * 180) / Math.PI;
}

/** Degrees to the right, from -180 to 180, where one line runs into the next. */
export function turnBetween(before: Line, after: Line): number {
  return ((headingOf(after) - headingOf(before.toReversed()) + 720) % 360) - 180;
}

function isRoad(tags: Tags): boolean {
  return ['mainRoad', 'road', 'street'].includes(lineKind(tags) ?? '');
}

function nounFor(tags: Tags): string {
  if (tags.footway === 'sidewalk') return 'pavement';
  if (tags.highway === 'cycleway') return 'cycle path';
  if (tags.service === 'parking_aisle') return 'car park aisle';
  if (tags.highway === 'service') return 'access road';
  return isRoad(tags) ? 'road' : 'path';
}

function isSquare({ area, type }: Tags): boolean {
  return area === 'yes' || type === 'multipolygon';
}

function surfaceOf(tags: Tags): Leg['surface'] {
  if (isSteps(tags)) return 'steps';
  if (tags.junction === 'roundabout') return 'roundabout';
  return isSquare(tags) ? 'square' : 'way';
}

function wayName(tags: Tags): string | undefined {
  if (!tags.highway) return undefined;
  const noun = isSquare(tags) ? 'square' : nounFor(tags);
  return namesOf(tags)[0] ?? `the ${wayAccess(tags) === 'private' ? 'private ' : ''}${noun}`;
}

function gateName(tags: Tags): string | undefined {
  if (isSteps(tags)) return 'the stile';
  return poiKind(tags) === 'gate' ? (namesOf(tags)[0] ?? 'the gate') : undefined;
}

function join(leg: Leg, next: Leg): Leg {
  const line = [...leg.line, ...next.line.slice(1)];
  const course = [...leg.course, ...next.line.slice(1)];
  return { ...leg, line, course, crossings: [...leg.crossings, ...next.crossings] };
}

/** One leg for each edge. `roadBeside` names the road that a pavement follows. */
function edgeLegs(
  graph: PathGraph,
  nodes: string[],
  roadBeside: (line: Line) => string | undefined,
): Leg[] {
  const tagsAfter = (index: number): Tags =>
    graph.getEdgeAttribute(nodes[index], nodes[index + 1], 'tags');
  return nodes.slice(1).map((to, index): Leg => {
    const from = nodes[index] as string;
    const tags = tagsAfter(index);
    const line = [from, to].map((node): Point => graph.getNodeAttribute(node, 'at'));
    const forwards = graph.source(graph.edge(from, to)) === from;
    const up = { up: forwards, down: !forwards }[tags.incline ?? ''];
    const offRoad =
      index > 0 && [tags, tagsAfter(index - 1)].every((each) => each.highway && !isRoad(each));
    const roads = graph.mapEdges(from, (_edge, each) => isRoad(each.tags) && namesOf(each.tags)[0]);
    const road = tags.footway === 'sidewalk' && !tags.name ? roadBeside(line) : undefined;
    return {
      line,
      course: line,
      isNamed: !!(road ?? tags.name),
      way: road ?? wayName(tags),
      surface: surfaceOf(tags),
      slope: up === undefined || !isSteps(tags) ? undefined : up ? 'up' : 'down',
      gate: index > 0 ? gateName(graph.getNodeAttribute(from, 'tags')) : undefined,
      crossings: offRoad ? roads.filter((name) => name !== false && name !== undefined) : [],
    };
  });
}

function continues(leg: Leg, next: Leg): boolean {
  return (
    !next.gate && leg.surface === next.surface && (leg.way === next.way || leg.surface === 'steps')
  );
}

/** Splits a walk where its way changes, at gates, and where it turns at a junction. */
export function legsOf(
  graph: PathGraph,
  nodes: string[],
  roadBeside: (line: Line) => string | undefined,
): Leg[] {
  const points = nodes.map((node) => graph.getNodeAttribute(node, 'at'));
  const split: Leg[] = [];
  for (const [index, edge] of edgeLegs(graph, nodes, roadBeside).entries()) {
    const last = split.at(-1);
    const turns =
      edge.surface !== 'roundabout' &&
      graph.degree(nodes[index]) > 2 &&
      Math.abs(turnBetween(points.slice(0, index + 1), points.slice(index))) >= TURN;
    if (last && continues(last, edge) && !turns) split[split.length - 1] = join(last, edge);
    else if (edge.gate || distance(...ends(edge.line)) > 0) split.push(edge);
  }

  const isShort = (leg: Leg): boolean =>
    leg.surface !== 'steps' && lengthOf(leg.line) < SHORTEST_LEG_METRES;
  const legs: Leg[] = [];
  for (const [index, leg] of split.entries()) {
    const last = legs.pop();
    const isLastLink = index === split.length - 1 && !leg.way;
    if (!last) legs.push(leg);
    else if (leg.gate || isLastLink || leg.surface === 'steps' || last.surface === 'steps')
      legs.push(last, leg);
    else if (isShort(last)) {
      const { line, crossings } = join(last, leg);
      legs.push({ ...leg, gate: last.gate, line, crossings });
    } else if (
      isShort(leg) ||
      (continues(last, leg) &&
        Math.abs(turnBetween(last.line, leg.line)) < (leg.isNamed ? SHARP_TURN : TURN))
    ) {
      legs.push(join(last, leg));
    } else legs.push(last, leg);
  }
  return legs;
}
