import { judgeDetour } from './detour';

const anHour = { extraMin: 60 };

test.each([
  [240, 'pays', 150],
  [95, 'nearTie', 5],
  [60, 'doesNotPay', -30],
])(
  'against %i minutes at the main gate the verdict is %s',
  (atMainGate, kind, savedMin) => {
    expect(judgeDetour(anHour, { here: 30, atMainGate })).toEqual({
      kind,
      savedMin,
    });
  },
);

test('a silent gate gets no verdict', () => {
  expect(judgeDetour(anHour, { here: null, atMainGate: 240 })).toBeNull();
});
