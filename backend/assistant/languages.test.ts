// Each kind of question in Turkish, German and English, against the real list of towns.
import { fold } from '@kervan/domain/input/fold';
import { gistOf } from '../../dev/testing/assistant';

// prettier-ignore
const PHRASINGS: Record<string, string[]> = {
  'waits kapikule': [
    'Kapıkule’de sıra var mı?', 'kapikulede sira var mi', 'KAPIKULE KAÇ SAAT', 'kapı kule yoğun mu',
    'Wie lange ist die Wartezeit in Kapıkule?', 'Stau am Grenzübergang Kapitan Andreevo?',
    'How long is the wait at Kapıkule?', 'is there a queue at kapikle', 'Kapıkule?',
    'Selamün aleyküm, Kapıkule ne durumda bilen var mı?', 'wie siehts grad in Kapıkule aus', 'hows Kapıkule looking atm',
  ],
  'waits kapikule, from TR': [
    'Kapıkule çıkışı nasıl?', 'Kapıkule Ausreise', 'Wait at Kapıkule leaving Türkiye',
  ],
  'waits horgos, to HU': [
    'Horgoş Macaristan yönü kaç saat?', 'Wartezeit Röszke Richtung Ungarn', 'Queue at Horgoš towards Hungary',
  ],
  'waits RS BG': [
    'Sırp Bulgar sınırı nasıl?', 'Wartezeit an der serbisch-bulgarischen Grenze', 'Serbia Bulgaria border',
  ],
  'waits RS, from RS': ['Sırbistan çıkışı kaç saat sürüyor?', 'Ausreise Serbien', 'How long is the wait leaving Serbia?'],
  'waits TR': [
    'Hangi kapıdan geçeyim?', 'En boş sınır kapısı hangisi?',
    'Welchen Grenzübergang soll ich nehmen?', 'Welche Grenze ist am schnellsten?', 'Welche Grenze ist leerer?',
    'Which gate should I take?', 'Best border crossing right now',
  ],
  'waits kapikule hamzabeyli': [
    'Kapıkule mi Hamzabeyli mi?', 'Kapıkule oder Hamzabeyli?', 'Kapıkule or Hamzabeyli, which is quicker?',
  ],
  'route Sofia > İstanbul': [
    'Sofya’dan İstanbul’a hangi kapıdan geçmeliyim?', 'İstanbul’a Sofya’dan en iyi kapı',
    'Welche Grenze von Sofia nach İstanbul?', 'Bester Übergang Sofia İstanbul',
    'Which gate from Sofia to İstanbul?', 'Best border to İstanbul from Sofia',
  ],
  'route Köln > Kayseri': [
    'Köln’den Kayseri’ye nasıl giderim?', 'Köln Kayseri arası kaç km',
    'Route von Köln nach Kayseri', 'Wie lange fährt man von Koeln bis Kayseri?',
    'Plan a route from Cologne to Kayseri', 'How far is Kayseri from Köln?',
  ],
  'route München > HR > Ankara': [
    'Münih’ten Ankara’ya Hırvatistan üzerinden rota', 'Von München über Kroatien nach Ankara',
    'Munich to Ankara via Croatia',
  ],
  'route me > Edirne': [
    'Buradan Edirne’ye kaç saat?', 'Wie weit ist es von hier nach Edirne?', 'How far is Edirne from here?',
  ],
  'cost Wien > İzmir': [
    'Viyana’dan İzmir’e yol masrafı ne kadar?', 'Viyana İzmir kaç para tutar', 'Viyana’dan İzmir’e kaç depo yakar?',
    'Was kostet die Fahrt von Wien nach İzmir?', 'Spritkosten Wien İzmir',
    'How much does it cost to drive from Vienna to İzmir?', 'Trip cost Vienna İzmir',
  ],
  'cost Berlin > Konya and back': [
    'Berlin Konya gidiş dönüş maliyeti', 'Kosten Berlin Konya hin und zurück', 'Round trip cost from Berlin to Konya',
  ],
  'fuel near Sofia': [
    'Sofya yakınında benzinlik', 'Sofya’da nereden mazot alabilirim?',
    'Tankstelle in der Nähe von Sofia', 'Wo kann ich bei Sofia tanken?',
    'fuel stop near Sofia', 'Nearest petrol station in Sofia',
  ],
  'rest near Niš': [
    'Niş civarında mola yeri', 'Niş’te dinlenme tesisi var mı?',
    'Raststätte bei Niš', 'Wo können wir in Niš Pause machen?',
    'Rest area near Niš', 'Where can we take a break around Niš?',
  ],
  'pharmacy near me': [
    'En yakın eczane nerede?', 'Yakınımda nöbetçi eczane', 'Başım ağrıyor, yakında eczane var mı?',
    'Wo ist die nächste Apotheke?', 'Apotheke in meiner Nähe',
    'Pharmacy near me', 'Where is the closest chemist?',
  ],
  'fuelPrices RS': [
    'Sırbistan’da mazot ne kadar?', 'Sırbistan benzin fiyatları', 'Sırbistan’da benzinin litresi kaç dinar?',
    'Was kostet Diesel in Serbien?', 'Spritpreise Serbien',
    'How much is petrol in Serbia?', 'Serbian fuel prices',
  ],
  'roadCharges AT': [
    'Avusturya vinyeti kaç euro?', 'Avusturya’da vinyet gerekli mi?',
    'was kostet die Vignette in Österreich', 'Brauche ich ein Pickerl für Oesterreich?',
    'How much is the vignette in Austria?', 'Do I need an Austrian vignette?',
  ],
  'roadCharges TR': [
    'Türkiye’de otoyol ücretleri', 'Türkiye köprü geçiş ücreti ne kadar?',
    'Wie hoch ist die Maut in der Türkei?', 'Autobahngebühren Türkei',
    'Tolls in Türkiye', 'Do I pay for motorways in Turkey?',
  ],
  'weather near Beograd': [
    'Belgrad’da hava nasıl?', 'Belgrad yağmurlu mu', 'Cumartesi Belgrad’da yağış bekleniyor mu?',
    'Wie ist das Wetter in Belgrad?', 'Wie heiß ist es in Belgrad?',
    'What’s the weather like in Belgrade?', 'Is it snowing in Belgrade?',
  ],
};

// prettier-ignore
const WITH_A_ROUTE: Record<string, string[]> = {
  'route own route': ['Hangi kapıdan geçeyim?', 'Welchen Grenzübergang soll ich nehmen?', 'Which gate should I take?'],
  'fuel along own route': [
    'Yol üstünde benzinlik', 'Rotamda akaryakıt istasyonu', 'Tankstelle auf der Strecke', 'Wo kann ich unterwegs tanken?',
    'Fuel along the route', 'Running low, I need a petrol station',
  ],
  'rest along own route RS': ['Sırbistan’da mola yeri', 'Raststätte in Serbien', 'Rest stop in Serbia'],
  'weather along own route': ['Yolda hava nasıl?', 'Wetter auf meiner Route', 'Weather on the way'],
  'cost own route': ['Yolculuğum kaça mal olur?', 'Was kostet die Fahrt?', 'What will my trip cost?'],
  'roadCharges route': ['Hangi vinyetler lazım?', 'Welche Vignetten brauche ich?', 'Which vignettes do I need?'],
};

// prettier-ignore
const NOT_OUR_SUBJECT = [
  'Merhaba', 'Nasılsın?', 'Teşekkür ederim', 'Saat kaç?', 'Kaç yaşındasın?', 'Bir şey sorabilir miyim?',
  'Sofya’da otel ne kadar?', 'Kapıkule’de kaç karton sigara geçer?', 'Köln İstanbul uçak bileti kaç para?',
  'Kapıkule’de döner kaç lira?', 'Sıra bende mi?',
  'Hallo', 'Wie geht es dir?', 'Toll, danke!', 'Wie spät ist es?', 'Was kostet ein Döner in Berlin?',
  'Strafe ohne Vignette in Österreich', 'Wie viele Einwohner hat Istanbul?', 'Warte mal',
  'Hello', 'Thanks, you are the best', 'Tell me a joke', 'I can’t wait to see Istanbul', 'How much is a coffee in Sofia?',
  'Who won, Istanbul or Ankara?', 'Speed limit on Serbian motorways', 'Is Kapıkule older than me?', '???', '42',
];

function casesOf(phrasings: Record<string, string[]>) {
  return Object.entries(phrasings).flatMap(([gist, texts]) =>
    texts.map(text => ({ text, gist })),
  );
}

const asTypedInAHurry = (text: string) => fold(text).replace(/[’?,]/g, '');

test.each(casesOf(PHRASINGS))(
  '"$text" means $gist, with and without accents',
  async ({ text, gist }) => {
    expect(await gistOf(text)).toBe(gist);
    expect(await gistOf(asTypedInAHurry(text))).toBe(gist);
  },
);

test.each(casesOf(WITH_A_ROUTE))(
  'with a route open, "$text" means $gist',
  async ({ text, gist }) => {
    expect(await gistOf(text, { hasRoute: true })).toBe(gist);
    expect(await gistOf(asTypedInAHurry(text), { hasRoute: true })).toBe(gist);
  },
);

test.each(NOT_OUR_SUBJECT)('"%s" gets the help answer', async text => {
  expect(await gistOf(text)).toBe('help');
  expect(await gistOf(asTypedInAHurry(text), { hasRoute: true })).toBe('help');
});
