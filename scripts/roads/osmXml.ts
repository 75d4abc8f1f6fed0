import { XMLBuilder } from 'fast-xml-parser';
import type { Point } from '@kervan/domain/geo';

export type Tags = Record<string, string>;

export interface Way {
  points: Point[];
  tags: Tags;
}

/** Ways meet wherever they share a point. */
export function toOsmXml(ways: Way[]): string {
  const nodes = new Map<string, { $id: number; $lat: string; $lon: string }>();

  function nodeAt({ lat, lng }: Point): number {
    const position = { $lat: lat.toFixed(6), $lon: lng.toFixed(6) };
    const key = `${position.$lat} ${position.$lon}`;
    const node = nodes.get(key) ?? { $id: nodes.size + 1, ...position };
    nodes.set(key, node);
    return node.$id;
  }

  const way = ways.map(({ points, tags }, index) => ({
    $id: index + 1,
    nd: points.map(point => ({ $ref: nodeAt(point) })),
    tag: Object.entries(tags).map(([$k, $v]) => ({ $k, $v })),
  }));
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '$',
  });
  return builder.build({
    osm: { $version: '0.6', node: [...nodes.values()], way },
  });
}
