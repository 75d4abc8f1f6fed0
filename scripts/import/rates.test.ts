import { scratchFile } from '../../dev/testing/scratchFile';
import { readRates } from './rates';

const NOW = Date.parse('2027-01-07T12:00Z');

const quote = (currency: string, rate: string) =>
  `<Cube currency='${currency}' rate='${rate}'/>`;
const day = (date: string, ...quotes: string[]) =>
  `<Cube time='${date}'>${quotes.join('')}</Cube>`;
const envelope = (...days: string[]) =>
  `<?xml version="1.0"?><gesmes:Envelope><Cube>${days.join('')}</Cube></gesmes:Envelope>`;
const read = (xml: string) => readRates(scratchFile('rates.xml', xml), NOW);

test('the rates of the currencies on the way are read, in units per euro', async () => {
  const xml = envelope(
    day('2027-01-06', quote('USD', '1.16'), quote('TRY', '55.1234')),
  );

  expect(await read(xml)).toMatchObject([
    {
      country: 'TR',
      rate: { perEur: 55.1234, date: '2027-01-06', source: 'ECB' },
    },
  ]);
});

test('a history file gives its newest day', async () => {
  const xml = envelope(
    day('2027-01-05', quote('HUF', '360')),
    day('2027-01-06', quote('HUF', '365')),
  );

  expect(await read(xml)).toMatchObject([{ rate: { perEur: 365 } }]);
});

test.each([
  [
    'cannot be the rate of HUF',
    envelope(day('2027-01-06', quote('HUF', '36.5'))),
  ],
  [
    'cannot be the rate of CHF',
    envelope(day('2027-01-06', quote('CHF', 'N/A'))),
  ],
  [
    'HUF has two rates',
    envelope(day('2027-01-06', quote('HUF', '360'), quote('HUF', '365'))),
  ],
  ['is in the future', envelope(day('2028-01-06', quote('HUF', '365')))],
  [
    'not well-formed XML',
    envelope(day('2027-01-06', quote('HUF', '365'))).slice(0, -25),
  ],
  ['no dated list of rates', '<html><body>Not found</body></html>'],
])('a bad file is refused with "%s"', (message, xml) =>
  expect(read(xml)).rejects.toThrow(message),
);
