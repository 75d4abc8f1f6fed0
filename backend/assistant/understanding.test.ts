import { understand } from '@kervan/domain/assistant/understand';
import { instantFor } from '@kervan/domain/assistant/when';
import { gistOf } from '../../dev/testing/assistant';
import { places } from '../../dev/testing/roads';
import de from '../../src/i18n/de/assistant.json';
import en from '../../src/i18n/en/assistant.json';
import tr from '../../src/i18n/tr/assistant.json';

const read = (text: string) =>
  understand({ text, unfinished: null, hasRoute: false }, places);

test.each([
  ['Tankstelle', 'which place?'],
  ['Mazot kaç para?', 'which country?'],
  ['How far is Ankara?', 'which origin?'],
  ['Route ab Köln', 'which destination?'],
  ['Almanya’dan Türkiye’ye yol masrafı', 'which trip?'],
  ['Fuel along the route', 'which trip?'],
  ['Sarpxyz sınır kapısında sıra var mı?', 'which gate?'],
])('"%s" is met with "%s"', async (text, gist) => {
  expect(await gistOf(text)).toBe(gist);
});

test.each([
  ['fuel near Xyzzyville', 'which place?'],
  ['saraybosnada benzinlik', 'which place?'],
  ['weather London', 'which place?'],
  ['Köln to İstanbul via Sarajevo, how far?', 'which trip?'],
  ['Tolls in Albania', 'help'],
])('"%s" does not get the figures of another place', async (text, gist) => {
  expect(await gistOf(text, { hasRoute: true })).toBe(gist);
});

test.each([
  ['Mazot kaç para?', 'Sırbistan', 'fuelPrices RS'],
  ['How far is Ankara?', 'From here', 'route me > Ankara'],
  ['How far is Ankara?', 'Sofia', 'route Sofia > Ankara'],
  ['Route ab Köln', 'Kayseri', 'route Köln > Kayseri'],
  ['Apotheke', 'In meiner Nähe', 'pharmacy near me'],
])('"%s" is completed by "%s"', async (unfinished, text, gist) => {
  expect(await gistOf(text, { unfinished })).toBe(gist);
});

test('a new question does not complete the one before', async () => {
  expect(await gistOf('Weather in Sofia', { unfinished: 'Pharmacy' })).toBe(
    'weather near Sofia',
  );
});

test('a town that is also a word counts only where the grammar makes it one', async () => {
  expect(await gistOf('Von Essen nach Van')).toBe('route Essen > Van');
  expect(await gistOf('Nice weather in Sofia?')).toBe('weather near Sofia');
  expect(await gistOf('Weather in Nice')).toBe('weather near Nice');
});

test.each(['Ankara’dan Konya Ereğli’ye kaç km', 'Ankara to Ereğli Konya'])(
  'the province picks the namesake in "%s"',
  async text => {
    expect((await read(text)).question).toMatchObject({
      trip: { stops: [], destination: { label: 'Ereğli', province: 'Konya' } },
    });
  },
);

test.each([
  ['Kapıkule TIR kuyruğu', 'truck'],
  ['Maut Serbien Auto mit Anhänger', 'car_trailer'],
  ['Vignette for a motorhome in Austria', 'camper'],
  ['Wait at Kapıkule', null],
])('"%s" names the vehicle %s', async (text, vehicleClass) => {
  expect((await read(text)).vehicle.vehicleClass).toBe(vehicleClass);
});

describe('on a Wednesday at 20:00 in Bulgaria', () => {
  const now = Date.parse('2027-07-14T20:00+03:00');

  test.each([
    ['Kapıkule şu an nasıl', null],
    ['Guten Morgen, Wartezeit Kapıkule?', null],
    ['Kapıkule this evening', null],
    ['Kapıkule 3 saat sonra', '14T23:00'],
    ['Kapıkule in zwei Stunden', '14T22:00'],
    ['Kapıkule yarın sabah', '15T08:00'],
    ['Kapıkule gece 3’te', '15T03:00'],
    ['Kapıkule morgen um 18.30 Uhr', '15T18:30'],
    ['Kapıkule gece 12:30’da', '15T00:30'],
    ['Kapıkule öğlen 1’de', '15T13:00'],
    ['Kapıkule öğleden sonra 3’te', '15T15:00'],
    ['Kapıkule morgen Mittag um 1', '15T13:00'],
    ['Kapıkule am Morgen', '15T08:00'],
    ['Kapıkule Samstag morgen', '17T08:00'],
    ['Kapıkule Samstagabend', '17T19:00'],
    ['Kapıkule Freitagnacht', '16T23:00'],
    ['Kapıkule übermorgen', '16T12:00'],
    ['Kapıkule on Saturday at 6 pm', '17T18:00'],
    ['Kapıkule Wednesday morning', '21T08:00'],
  ])('"%s" asks about %s', async (text, time) => {
    const { question } = await read(text);

    expect('when' in question && instantFor(question.when, 'BG', now)).toBe(
      time && Date.parse(`2027-07-${time}+03:00`),
    );
  });

  test.each([
    'Kapıkule dün kaç saat sürdü sıra',
    'Wartezeit Kapıkule am 24.07.',
    'Weather in Sofia in August',
  ])('"%s" does not get the figure of now', async text => {
    expect(await gistOf(text)).toBe('which time?');
  });
});

test.each([en, tr, de])(
  'the examples and buttons under "$welcome" are understood',
  async texts => {
    expect(
      await Promise.all(Object.values(texts.example).map(text => gistOf(text))),
    ).toEqual([
      'waits kapikule',
      'route Sofia > İstanbul',
      'fuel near Sofia',
      'cost Köln > Kayseri',
      'roadCharges AT',
      'weather near Beograd',
    ]);
    expect(await gistOf(texts.nearMe, { unfinished: 'Pharmacy' })).toBe(
      'pharmacy near me',
    );
    expect(await gistOf(texts.fromHere, { unfinished: 'Route to Bursa' })).toBe(
      'route me > Bursa',
    );
  },
);
