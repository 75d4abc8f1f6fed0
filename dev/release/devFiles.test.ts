import { resolve } from 'node:path';
import { refuseDevFiles } from './devFiles';

const checking = (source: string) => () =>
  refuseDevFiles('The bundle', ['domain/geo.ts', source]);

test('a file from dev/ is refused by name', () => {
  expect(checking('dev/samples/logins.ts')).toThrow(
    'The bundle must not contain dev/samples/logins.ts.',
  );
});

test('a file from dev/ is found by its absolute path too', () => {
  expect(checking(resolve('dev/samples/logins.ts'))).toThrow('logins.ts');
});

test("a library's own dev folder passes", () => {
  expect(checking('node_modules/library/dev/index.js')).not.toThrow();
});

test('sources that do not lead to the project are refused', () => {
  expect(() =>
    refuseDevFiles('The bundle', ['/elsewhere/domain/geo.ts']),
  ).toThrow('cannot tell');
});
