// What GeoNames' list of towns lacks: the names on the road signs where it gives
// another one, and the provinces that are not named after their seat.
import type { Country } from '@kervan/domain/countries';

type NamesByCountry = Partial<Record<Country, Record<string, string>>>;

// prettier-ignore
export const LOCAL_NAMES: NamesByCountry = {
  AT: { Vienna: 'Wien' },
  BE: { Brussels: 'Bruxelles', Ostend: 'Oostende' },
  CH: { Sitten: 'Sion' },
  CZ: { Prague: 'Praha', Pilsen: 'Plzeň' },
  DE: { Munich: 'München', Lubnjow: 'Lübbenau' },
  DK: { Copenhagen: 'København', Århus: 'Aarhus' },
  FR: { Dunkirk: 'Dunkerque' },
  GR: { Athens: 'Athína' },
  IT: {
    Florence: 'Firenze', Genoa: 'Genova', Milan: 'Milano', Naples: 'Napoli',
    Rome: 'Roma', Turin: 'Torino', Venice: 'Venezia',
  },
  NL: { 'The Hague': 'Den Haag' },
  PL: { Warsaw: 'Warszawa' },
  RO: { Bucharest: 'București' },
  RS: { Belgrade: 'Beograd', Knjazevac: 'Knjaževac' },
  TR: {
    Istanbul: 'İstanbul', Umraniye: 'Ümraniye', İnegol: 'İnegöl', Cimin: 'Üzümlü',
    'Şebin Karahisar': 'Şebinkarahisar',
  },
};

/** Turkish and German names along the way, by the local one. */
// prettier-ignore
export const OTHER_NAMES: NamesByCountry = {
  BG: {
    Plovdiv: 'Filibe', Haskovo: 'Hasköy', Kardzhali: 'Kırcaali', Ruse: 'Rusçuk',
    Shumen: 'Şumnu', 'Stara Zagora': 'Eski Zağra', Yambol: 'Yanbolu', Burgas: 'Burgaz',
  },
  GR: { Alexandroupoli: 'Dedeağaç', Komotiní: 'Gümülcine', Xánthi: 'İskeçe', Thessaloníki: 'Selanik' },
  TR: {
    Adapazarı: 'Sakarya', Antakya: 'Hatay', İzmit: 'Kocaeli', Mersin: 'İçel',
    Afyonkarahisar: 'Afyon', Gaziantep: 'Antep', Kahramanmaraş: 'Maraş', Şanlıurfa: 'Urfa',
  },
};

/** By GeoNames' first-level code. */
// prettier-ignore
export const PROVINCES: NamesByCountry = {
  AT: {
    '01': 'Burgenland', '02': 'Kärnten', '03': 'Niederösterreich', '04': 'Oberösterreich',
    '05': 'Salzburg', '06': 'Steiermark', '07': 'Tirol', '08': 'Vorarlberg', '09': 'Wien',
  },
  BE: { BRU: 'Bruxelles', VLG: 'Vlaanderen', WAL: 'Wallonie' },
  CH: {
    AG: 'Aargau', AR: 'Appenzell', BL: 'Basel-Landschaft', GR: 'Graubünden', JU: 'Jura', NW: 'Nidwalden',
    OW: 'Obwalden', TG: 'Thurgau', TI: 'Ticino', UR: 'Uri', VD: 'Vaud', VS: 'Valais',
  },
  DE: {
    '01': 'Baden-Württemberg', '02': 'Bayern', '03': 'Bremen', '04': 'Hamburg', '05': 'Hessen',
    '06': 'Niedersachsen', '07': 'Nordrhein-Westfalen', '08': 'Rheinland-Pfalz', '09': 'Saarland',
    '10': 'Schleswig-Holstein', '11': 'Brandenburg', '12': 'Mecklenburg-Vorpommern',
    '13': 'Sachsen', '14': 'Sachsen-Anhalt', '15': 'Thüringen', '16': 'Berlin',
  },
  DK: { '17': 'Hovedstaden', '18': 'Midtjylland', '19': 'Nordjylland', '20': 'Sjælland', '21': 'Syddanmark' },
  NL: {
    '01': 'Drenthe', '02': 'Friesland', '03': 'Gelderland', '05': 'Limburg', '06': 'Noord-Brabant',
    '07': 'Noord-Holland', '10': 'Zeeland', '11': 'Zuid-Holland', '15': 'Overijssel', '16': 'Flevoland',
  },
  TR: { '31': 'Hatay', '41': 'Kocaeli', '54': 'Sakarya' },
};
