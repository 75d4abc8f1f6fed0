// Natural Earth's outlines, public domain, of the countries that a route's map can show.
import { geoBounds } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

// JSON's inferred type has arrays where TopoJSON's has tuples.
const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;

export const countries = feature(
  world,
  world.objects.countries,
).features.filter(country => {
  const [[west, south], [east, north]] = geoBounds(country);
  return north > 28 && south < 62 && west < 55 && (east > -12 || east < west);
});
