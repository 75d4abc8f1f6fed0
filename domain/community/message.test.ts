import { messagePayloadSchema } from './message';

const passes = (changes: object) =>
  messagePayloadSchema.safeParse({
    channelId: 'general',
    text: 'Hello',
    image: null,
    ...changes,
  }).success;

test.each([
  ['1,000 Turkish letters', { text: 'ş'.repeat(1000) }],
  ['an image and no text', { text: '', image: 'AAAA' }],
  ['an image of 300 KB', { image: 'AAAA'.repeat(100_000) }],
])('a message may have %s', (_content, changes) => {
  expect(passes(changes)).toBe(true);
});

test.each([
  ['1,001 characters', { text: 'x'.repeat(1001) }],
  ['more emoji than the rules take', { text: '🚗'.repeat(501) }],
  ['nothing but spaces', { text: ' \n ' }],
  ['an image over 300 KB', { image: 'AAAA'.repeat(100_001) }],
])('a message with %s is refused', (_fault, changes) => {
  expect(passes(changes)).toBe(false);
});

test('a run of empty lines becomes one', () => {
  const { text } = messagePayloadSchema.parse({
    channelId: 'general',
    text: 'Gradina\n\n \n\n\n40 min\nLeft lane',
    image: null,
  });

  expect(text).toBe('Gradina\n\n40 min\nLeft lane');
});
