import { readSettings } from './buildSettings';

const env = {
  FIREBASE_PROJECT_ID: 'demo-app',
  FIREBASE_API_KEY: 'key',
  GOOGLE_MAPS_API_KEY: 'key',
};

test("the functions are reached over HTTPS, at the project's address", () => {
  expect(readSettings(env).functionsUrl).toBe(
    'https://europe-west3-demo-app.cloudfunctions.net',
  );
});

test.each(Object.keys(env))('an empty %s stops the app with its name', name => {
  expect(() => readSettings({ ...env, [name]: '' })).toThrow(name);
});
