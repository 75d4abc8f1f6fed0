// The phrases that narrow a question down: Turkish, German, then English.

export const DETAIL_WORDS = {
  which: `
    hangi-, en iyi-, en hızlı-, en uygun-, en boş, en sakin, en az, en rahat, daha iyi, nereden geç*, öner*, tavsiye-,
    welche*, beste*, besser, schnellste*, schneller, kürzeste*, kürzer, leerste*, leerer, wenigsten, empfiehl*, empfehl*,
    which, best, better, fastest, faster, quickest, quicker, shortest, least, recommend*, should`,
  /** A price beside a fuel, a wait beside a gate, and a distance between towns. */
  amount: 'ne kadar-, nekadar-, kaç, wie viel*, wieviel*, how many',
  trip: `
    yol-, yolculuk-, yolculuğ-, seyahat-, gitmek, gidiş-, arası-,
    fahrt, reise, fahren, fahre, fährt, hinfahrt,
    trip, journey, drive, driving, travel*`,
  bothWays: `
    gidiş dönüş-, gidiş geliş-, gidip gel*, gidip dön*, git gel,
    hin und zurück, hin und rück*,
    round trip, roundtrip, return trip, and back, both ways`,

  me: `
    yakınım-, yakınlarım-, etrafım-, çevrem-, bura-, burda-, burdan, konumum-, bulunduğum-, bana yakın, bize yakın,
    hier, meiner nähe, unserer nähe, bei mir, standort,
    near me, near us, near here, around me, close to me, here, my location, my position, where i am`,
  /** Near the driver, unless a place is named. */
  nearest: `
    en yakın-, yakında, yakındaki, yakınlarda, civarda,
    nächste*, in der nähe,
    nearest, closest, nearby, close by, next`,
  onRoute: `
    yolda, yoldaki, yol üzeri-, yol üstü-, yol boyu*, yolum-, rotam-, rotada, rotadaki, rota üzeri-, rota boyu*,
    güzergahım-, güzergahta, güzergah üzeri-, yolculuğum-,
    unterwegs, entlang, auf dem weg, auf der strecke, auf der route, meine route, meiner route, meiner strecke,
    meine reise, meine fahrt,
    along, on the way, on my way, on our way, on the road, on the route, en route, my route, our route, my trip`,

  // These stand before a name.
  from: 'von, vom, ab, aus, aus der, aus den, zwischen, from, from the, between, out of',
  to: 'nach, bis, zum, zur, in die, richtung, to, to the, into, towards, toward, direction',
  via: 'über, durch, via, through, over',
  at: `
    in, in der, im, bei, am, an der, um, nahe, nähe, nähe von, in der nähe von, vor, hinter,
    in the, at, at the, near, near to, around, close to, next to, nearest to, closest to, before, after, outside`,
  // These follow one.
  fromThere: 'dan, den, tan, ten',
  toThere: 'yön-, istikamet-, tarafına, doğru, ya, ye, a, e',
  viaThere: 'üzerinden, üstünden, üzeri',
  atThere: 'yakın-, civar-, çevre-, taraf-, etraf-, da, de, ta, te',

  entering:
    'giriş-, girerken, girmek, einreise*, entering, enter, entry, inbound',
  leaving: 'çıkış-, çıkarken, çıkmak, ausreise*, leaving, exit*, outbound',
  homeward: `
    dönüş-, dönerken, dönüyor*, avrupa-,
    rückreise, rückfahrt, rückweg, heimreise, zurück, nach europa, richtung europa,
    return*, back, way back, way home, to europe, towards europe`,

  car: 'araba-, otomobil-, binek, auto, pkw, car, cars',
  car_trailer:
    'römork*, çekme karavan-, anhänger, wohnwagen, gespann, trailer, caravan',
  camper: 'karavan-, wohnmobil*, camper*, motorhome*',
  bus: 'otobüs-, bus, busse, reisebus*, buses, coach*',
  truck: 'tır-, kamyon-, lkw, lkws, lastwagen, truck*, lorry, lorries, hgv',
};
