import { fold } from './fold';

test.each([
  ['İzmir', 'izmir'],
  ['Kapıkule', 'kapikule'],
  ['Horgoš', 'horgos'],
  ['Đala', 'dala'],
  ['Gießen', 'giessen'],
  ['København', 'kobenhavn'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
