// Reads the text in which the default network is written. docs/routing.md
// describes its lines.
import { z } from 'zod';
import { countrySchema, type Country } from '@kervan/domain/countries';
import type { Town } from '@kervan/domain/routes/route';

const roadKindSchema = z.enum(['motorway', 'expressway', 'main', 'minor']);
export type RoadKind = z.infer<typeof roadKindSchema>;

export interface Road {
  /** The file and line, for messages. */
  source: string;
  country: Country;
  number: string | null;
  kind: RoadKind;
  toll: boolean;
  /** Closed to buses and trucks. */
  light: boolean;
  /** How much longer than its straight lines it is, where not as usual for its kind. */
  extraPercent: number | null;
  chain: string[];
}

export interface NetworkText {
  roads: Road[];
  points: Town[];
}

const COUNTRY = /^country (\w+)$/;
const POINT = /^point (.+) (-?\d+\.\d+) (-?\d+\.\d+)$/;
const ROAD = /^(\S+) (\w+)( toll)?( light)?(?: \+(\d+)%)?: (.+,.+)$/;

function parseRoad(line: string): Omit<Road, 'source' | 'country'> | null {
  const [, number, kindName, toll, light, extra, chain] = ROAD.exec(line) ?? [];
  const kind = roadKindSchema.safeParse(kindName).data;
  if (!number || !kind || !chain) {
    return null;
  }
  return {
    number: number === '-' ? null : number,
    kind,
    toll: Boolean(toll),
    light: Boolean(light),
    extraPercent: extra ? Number(extra) : null,
    chain: chain.split(',').map(name => name.trim()),
  };
}

export function parseNetwork(fileName: string, text: string): NetworkText {
  const network: NetworkText = { roads: [], points: [] };
  let country: Country | undefined;

  for (const [index, written] of text.split('\n').entries()) {
    const line = written.trim();
    if (line === '' || line.startsWith('#')) {
      continue;
    }
    const source = `${fileName}:${index + 1}`;
    const heading = countrySchema.safeParse(COUNTRY.exec(line)?.[1]).data;
    const [, label, lat, lng] = POINT.exec(line) ?? [];
    const road = parseRoad(line);
    if (heading) {
      country = heading;
    } else if (country && label) {
      network.points.push({
        label,
        lat: Number(lat),
        lng: Number(lng),
        country,
      });
    } else if (country && road) {
      network.roads.push({ ...road, source, country });
    } else {
      throw new Error(
        `${source}: expected a country, or a point or a road below one: "${line}"`,
      );
    }
  }
  return network;
}
