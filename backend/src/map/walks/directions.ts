import { distanceLabel } from '@fitness/map';
import {
  between,
  distance,
  distanceToLines,
  ends,
  type Line,
  lengthOf,
  type Point,
  resample,
  type Segment,
  segments,
  sideOf,
} from '../geometry';
import { namesOf } from '../osm/kinds';
import { middleOf, ofKind, type Scene, type Shape } from '../scene';
import { headingOf, type Leg, legsOf, SHARP_TURN, TURN, turnBetween } from './legs';
import type { PathGraph } from './network';

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');
// In metres.
const PASSING = 25;
const PAVEMENT_TO_ROAD = 18;
/** Nearer the path than this, the entrance is on no particular side of it. */
const AT_THE_DOOR = 4;
const LANDMARKS_PER_LEG = 2;

const list = new Intl.ListFormat('en-GB');

function isNegligible({ line }: Leg): boolean {
  return lengthOf(line) < 1;
}

function turnWords(degrees: number): string | undefined {
  const side = degrees > 0 ? 'right' : 'left';
  if (Math.abs(degrees) < TURN) return undefined;
  return `${Math.abs(degrees) < SHARP_TURN ? 'bear' : 'turn'} ${side}`;
}

/** "turn left onto College Road and follow it for 80 m" */
function movement(leg: Leg, previous: Leg | undefined): string {
  const { way, surface, slope, line, course } = leg;
  const turn = previous && turnWords(turnBetween(previous.line, course));
  const heading = `head ${COMPASS[Math.round(headingOf(course) / 45 + 8) % 8]}`;
  const length = distanceLabel(lengthOf(line));
  if (surface === 'steps') {
    const steps = slope ? `go ${slope} the steps` : 'take the steps';
    return turn ? `${turn} and ${steps}` : steps;
  }
  if (surface === 'roundabout') return 'go round the roundabout';
  const along = way ? ` ${surface === 'square' ? 'across' : 'along'} ${way}` : '';
  return `${previous ? (turn ?? 'continue') : heading}${along} for ${length}`;
}

/** Describes walks by the named ways and buildings that they pass. */
export class Directions {
  private readonly graph: PathGraph;
  private readonly landmarks: Shape[];
  private readonly roads: Shape[];

  constructor(graph: PathGraph, scene: Scene) {
    const named = ({ tags }: Shape): boolean => namesOf(tags).length > 0;
    this.graph = graph;
    this.landmarks = ofKind(scene.areas, 'building').filter(named);
    this.roads = ofKind(scene.ways, 'mainRoad', 'road', 'street').filter(named);
  }

  /** A sentence for each leg of a walk along these nodes, and one for the arrival. */
  describe(nodes: string[]): string[] {
    const legs = legsOf(this.graph, nodes, (line) => this.roadBeside(line)).filter(
      (leg) => leg.gate || leg.surface === 'steps' || !isNegligible(leg),
    );
    const last = legs.at(-1);
    const link = legs.length > 1 && !last?.way && !last?.gate ? legs.pop() : undefined;
    const mentioned = new Set<string>();
    const sentences = legs.map((leg, index) => {
      const gate = leg.gate && `go ${leg.gate === 'the stile' ? 'over' : 'through'} ${leg.gate}`;
      const move =
        !(gate && leg.surface !== 'steps' && isNegligible(leg)) && movement(leg, legs[index - 1]);
      const crossings = [...new Set(leg.crossings)].filter((road) => road !== leg.way);
      const clauses = [
        [gate, move].filter(Boolean).join(', then '),
        crossings.length > 0 && `crossing ${list.format(crossings)}`,
        this.passing(leg.line, mentioned),
      ];
      return `${clauses
        .filter(Boolean)
        .join(', ')
        .replace(/^./, (letter) => letter.toUpperCase())}.`;
    });
    return [...sentences, arrival(legs.at(-1), link)];
  }

  private roadBeside(line: Line): string | undefined {
    const middle = between(...ends(line), 0.5);
    const [road] = this.roads
      .map(({ tags, lines }) => ({ tags, gap: distanceToLines(lines, middle) }))
      .filter(({ gap }) => gap <= PAVEMENT_TO_ROAD)
      .sort((a, b) => a.gap - b.gap);
    return road && namesOf(road.tags)[0];
  }

  /** "with Library on your left". A building that is only ahead or behind is not passed. */
  private passing(line: Line, mentioned: Set<string>): string | undefined {
    const stretches = segments(resample(line, 5));
    const passed = this.landmarks
      .flatMap((building) => {
        const [name = ''] = namesOf(building.tags);
        const middle = middleOf(building);
        const gapTo = ([from]: Segment): number => distance(from, middle);
        const abreast = stretches.toSorted((a, b) => gapTo(a) - gapTo(b))[0];
        const order = abreast ? stretches.indexOf(abreast) : -1;
        if (!abreast || mentioned.has(name) || order < 1 || order > stretches.length - 2) return [];
        const gap = distanceToLines(building.lines, abreast[0] as Point);
        const side = sideOf(abreast, middle) > 0 ? 'right' : 'left';
        return gap <= PASSING ? [{ name, gap, order, side }] : [];
      })
      .sort((a, b) => a.gap - b.gap)
      .slice(0, LANDMARKS_PER_LEG)
      .sort((a, b) => a.order - b.order);
    for (const { name } of passed) mentioned.add(name);
    if (passed.length === 0) return undefined;
    const sides = [...new Set(passed.map(({ side }) => side))].map((side) => {
      const names = passed.filter((each) => each.side === side).map(({ name }) => name);
      return `${list.format(new Set(names))} on your ${side}`;
    });
    return `with ${sides.join(', and ')}`;
  }
}

function arrival(last: Leg | undefined, link: Leg | undefined): string {
  const metres = link ? lengthOf(link.line) : 0;
  if (!last || !link || metres < AT_THE_DOOR) return 'You are at the entrance.';
  const turn = turnBetween(last.line, link.line);
  const side = Math.abs(turn) < TURN ? 'ahead' : `to your ${turn > 0 ? 'right' : 'left'}`;
  return `The entrance is ${distanceLabel(metres)} ${side}.`;
}
