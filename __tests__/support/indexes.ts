// The emulator runs any query, where production refuses one that has no index.
// So after each test file, the indexes that it used are compared with ours.
import { getApps } from 'firebase-admin/app';
import { addressOf, testStack } from '../../dev/stack/stacks';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

interface Field {
  fieldPath: string;
  order: string;
}

/** The fields before the last are compared for equality, in any order. */
function describeIndex(
  collection: string,
  scope: string,
  fields: Field[],
): string {
  const named = fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${scope} ${collection}: ${[...named.slice(0, -1).sort(), named.at(-1)].join(', ')}`;
}

const declared = [
  ...indexes.map(({ collectionGroup, queryScope, fields }) =>
    describeIndex(collectionGroup, queryScope, fields),
  ),
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: own }) =>
    own.map(({ queryScope, order }) =>
      describeIndex(collectionGroup, queryScope, [{ fieldPath, order }]),
    ),
  ),
];

async function indexesUsedBy(projectId: string): Promise<string[]> {
  const usage = `projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `${addressOf(testStack, 'firestore')}/emulator/v1/${usage}`,
  );
  const { reports = [] } = await response.json();

  return reports.flatMap(({ index }) => {
    const fields = index.fields.filter(
      ({ fieldPath }: Field) => fieldPath !== '__name__',
    );
    const automatic =
      fields.length === 0 ||
      (fields.length === 1 && index.queryScope === 'COLLECTION');
    return automatic
      ? []
      : describeIndex(index.name.split('/').at(-3), index.queryScope, fields);
  });
}

afterAll(async () => {
  const projects = getApps().flatMap(({ options }) => options.projectId ?? []);
  const used = (await Promise.all(projects.map(indexesUsedBy))).flat();
  const missing = new Set(used.filter(index => !declared.includes(index)));
  if (missing.size > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${[...missing].join('\n')}`,
    );
  }
});
