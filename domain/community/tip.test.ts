import { tipsByCountry, type TipPayload } from './tip';

const lights: TipPayload = { country: 'RS', category: 'rule', text: 'Lights' };
const tank: TipPayload = { country: 'BG', category: 'fuel', text: 'Tank' };
const lpg: TipPayload = { country: 'RS', category: 'fuel', text: 'LPG' };
const tips = [lights, tank, lpg];

test('tips gather under their countries and keep their order', () => {
  expect(tipsByCountry(tips, { country: null, category: null })).toEqual([
    ['RS', [lights, lpg]],
    ['BG', [tank]],
  ]);
});

test('a tip must fit both the country and the category', () => {
  expect(tipsByCountry(tips, { country: 'RS', category: 'fuel' })).toEqual([
    ['RS', [lpg]],
  ]);
});
