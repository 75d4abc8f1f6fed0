// The nodes and ways of an OpenStreetMap file, in either of its formats.
import { readFile } from 'node:fs/promises';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

const elementSchema = z.object({
  type: z.string().optional(),
  id: z.coerce.number().default(0),
  lat: z.coerce.number().default(0),
  lon: z.coerce.number().default(0),
  refs: z.array(z.number()).default([]),
  tags: z.record(z.string(), z.string()).default({}),
});
type OsmElement = z.infer<typeof elementSchema>;

const xmlElementsSchema = z
  .array(
    elementSchema
      .extend({
        nd: z.array(z.object({ ref: z.coerce.number() })).default([]),
        tag: z.array(z.object({ k: z.string(), v: z.string() })).default([]),
      })
      .transform(({ nd, tag, ...element }) => ({
        ...element,
        refs: nd.map(({ ref }) => ref),
        tags: Object.fromEntries(tag.map(({ k, v }) => [k, v])),
      })),
  )
  .default([]);

const xmlSchema = z.object({
  osm: z.object({ node: xmlElementsSchema, way: xmlElementsSchema }),
});

async function* xmlElementsOf(file: string): AsyncGenerator<OsmElement> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: name => ['node', 'way', 'nd', 'tag'].includes(name),
  });
  const { osm } = xmlSchema.parse(parser.parse(await readFile(file)));
  yield* osm.node.map(node => ({ ...node, type: 'node' }));
  yield* osm.way.map(way => ({ ...way, type: 'way' }));
}

async function* pbfElementsOf(file: string): AsyncGenerator<OsmElement> {
  const { createOSMStream } = await import('osm-pbf-parser-node');
  for await (const element of createOSMStream(file, {
    withTags: { relation: false },
  })) {
    yield elementSchema.parse(element);
  }
}

export function elementsOf(file: string): AsyncGenerator<OsmElement> {
  return file.endsWith('.osm') ? xmlElementsOf(file) : pbfElementsOf(file);
}
