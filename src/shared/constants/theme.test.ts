import Color from 'color';
import { darkTheme, lightTheme } from './theme';

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, { colors, tones }) => {
  const contrast = (ink: string, ground: string) =>
    Color(ink).contrast(Color(ground));

  test.each(Object.entries(tones))(
    'keeps %s text readable on each ground',
    (_tone, { ink, ground }) => {
      const grounds = [colors.background, colors.surface, ground];

      expect(
        Math.min(...grounds.map(under => contrast(ink, under))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("keeps a main button's label readable", () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
