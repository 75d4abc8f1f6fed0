import domain from '../../../domain/package.json';
import app from '../../../package.json';
import libraries from './libraries.json';

test('the licences screen lists every library that the app depends on', () => {
  const dependencies = Object.keys({
    ...app.dependencies,
    ...domain.dependencies,
  });

  expect(Object.keys(libraries).sort()).toEqual(
    dependencies.filter(name => name !== domain.name).sort(),
  );
});
