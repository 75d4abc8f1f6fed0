// Reads the fuel stations, rest areas and pharmacies out of an extract.
import { mean } from 'd3-array';
import type { Point } from '@kervan/domain/geo';
import type { Amenity, AmenityKind } from '@kervan/domain/routes/requests';
import { elementsOf } from './osmElements';
import type { Tags } from './osmXml';

function kindOf({ amenity, highway }: Tags): AmenityKind | null {
  if (amenity === 'fuel' || amenity === 'pharmacy') {
    return amenity;
  }
  return highway === 'services' || highway === 'rest_area' ? 'rest' : null;
}

async function positionsOf(
  file: string,
  nodeIds: Set<number>,
): Promise<Map<number, Point>> {
  const positions = new Map<number, Point>();
  for await (const { type, id, lat, lon } of elementsOf(file)) {
    if (type === 'node' && nodeIds.has(id)) {
      positions.set(id, { lat, lng: lon });
    }
  }
  return positions;
}

/** Many are mapped as an outline, whose points take a second pass to find. */
export async function readAmenities(file: string): Promise<Amenity[]> {
  const found = [];
  for await (const { type, id, refs, tags } of elementsOf(file)) {
    const kind = kindOf(tags);
    if (kind) {
      found.push({
        kind,
        name: tags.name ?? tags.brand ?? null,
        nodeIds: type === 'node' ? [id] : refs,
      });
    }
  }

  const positions = await positionsOf(
    file,
    new Set(found.flatMap(({ nodeIds }) => nodeIds)),
  );
  return found.flatMap(({ kind, name, nodeIds }) => {
    const outline = nodeIds.flatMap(id => positions.get(id) ?? []);
    const lat = mean(outline, point => point.lat);
    const lng = mean(outline, point => point.lng);
    return lat === undefined || lng === undefined
      ? []
      : { kind, name, lat, lng };
  });
}
