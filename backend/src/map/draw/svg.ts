import { type MapColours, mapColours } from '@fitness/map';
import { isRing, type Line } from '../geometry';

export type Attributes = Record<string, string | number>;

/** Placeholders, so that one drawing serves for light and dark. `applyColours` fills them in. */
export const colours = Object.fromEntries(
  Object.keys(mapColours.light).map((name) => [name, `var(--${name})`]),
) as MapColours;

export function applyColours(svg: string, scheme: MapColours): string {
  return svg.replace(/"var\(--(\w+)\)"/g, (_, name: keyof MapColours) => `"${scheme[name]}"`);
}

export function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** `children` is markup, so text goes through `escapeXml` first. */
export function element(name: string, attributes: Attributes, ...children: string[]): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${escapeXml(`${value}`)}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

export function path(lines: Line[], attributes: Attributes): string {
  const outlines = lines.map((line) => {
    const points = line.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`);
    return `M${points.join('L')}${isRing(line) ? 'Z' : ''}`;
  });
  return element('path', { d: outlines.join(''), ...attributes });
}

export function stroke(colour: string, width: number, dashes?: string): Attributes {
  const dashed = dashes ? { 'stroke-dasharray': dashes, 'stroke-linecap': 'butt' } : undefined;
  return { stroke: colour, 'stroke-width': width, ...dashed };
}
