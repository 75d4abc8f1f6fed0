import { MINUTE } from '../time/units';
import { withOneMorePost } from './flood';

const twentyAtOnce = Array<number>(20).fill(0);

test('the twentieth message in five minutes passes', () => {
  expect(
    withOneMorePost('message', twentyAtOnce.slice(1), MINUTE),
  ).toHaveLength(20);
});

test('one more is refused until the first is five minutes old', () => {
  expect(() => withOneMorePost('message', twentyAtOnce, MINUTE)).toThrow(
    expect.objectContaining({
      refusal: { reason: 'flood', until: 5 * MINUTE },
    }),
  );
});

test('older messages are forgotten', () => {
  expect(withOneMorePost('message', twentyAtOnce, 5 * MINUTE)).toEqual([
    5 * MINUTE,
  ]);
});
