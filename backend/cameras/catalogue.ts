// The public cameras at the gates. The addresses come from second-hand lists and
// were never opened, and no publisher has given a licence to reuse its pictures.
import type { CameraListing } from '@kervan/domain/cameras/camera';
import type { Direction } from '@kervan/domain/gates/gate';

type View = [
  gateId: string,
  label: string,
  direction: Direction | null,
  path: string,
];

interface Feed {
  id: string;
  publisher: string;
  pageUrl: string;
  addressOf(path: string): string;
  /** Null for streams. */
  refreshSeconds: number | null;
  views: View[];
}

const SERBIAN_PAGE = 'https://www.mup.gov.rs/wps/portal/sr/kamere';

const feeds: Feed[] = [
  {
    id: 'trakya',
    publisher: 'T.C. Ticaret Bakanlığı',
    pageUrl: 'https://trakya.ticaret.gov.tr/yayinlar/canli-kameralar',
    addressOf: path => `https://trakya.iscoz.com/${path}.jpg`,
    refreshSeconds: 600,
    views: [
      ['kapikule', 'Kapıkule', 'toTR', 'kapikule/yolcugiris'],
      ['kapikule', 'Kapıkule 1', 'fromTR', 'kapikule/yolcucikis'],
      ['kapikule', 'Kapıkule 2', 'fromTR', 'kapikule/yolcucikis1'],
      ['kapikule', 'Kapıkule 3', 'fromTR', 'kapikule/edirnekapi'],
      ['hamzabeyli', 'Hamzabeyli', 'toTR', 'hamzabeyli/yolcugiris'],
      ['hamzabeyli', 'Hamzabeyli 1', 'fromTR', 'hamzabeyli/yolcucikis'],
      ['hamzabeyli', 'Hamzabeyli 2', 'fromTR', 'hamzabeyli/turkiyeyolu'],
      ['derekoy', 'Dereköy', 'toTR', 'derekoy/turkiyekapi'],
      ['derekoy', 'Dereköy', 'fromTR', 'derekoy/hudutkapi'],
      ['ipsala', 'İpsala', 'toTR', 'ipsala/GirisPeronlar'],
      ['ipsala', 'İpsala 1', 'fromTR', 'ipsala/Turkiye-Cikis-TurkiyeTarafi'],
      // Its caption and its file name disagree on the direction.
      ['ipsala', 'İpsala 2', null, 'ipsala/Turkiye-Giris-YunanTarafi'],
      ['pazarkule', 'Pazarkule', 'toTR', 'pazarkule/yolcugiris'],
      ['pazarkule', 'Pazarkule', 'fromTR', 'pazarkule/yolcucikis'],
    ],
  },
  {
    id: 'amss',
    publisher: 'AMSS',
    pageUrl: SERBIAN_PAGE,
    addressOf: path => `https://kamere.amss.org.rs/${path}/${path}.m3u8`,
    refreshSeconds: null,
    // 1 shows traffic into Serbia, and 2 traffic out of it.
    views: [
      ['horgos', 'Horgoš', 'toTR', 'horgos1'],
      ['horgos', 'Horgoš', 'fromTR', 'horgos2'],
      ['batrovci', 'Batrovci', 'toTR', 'batrovci1'],
      ['batrovci', 'Batrovci', 'fromTR', 'batrovci2'],
      ['gradina', 'Gradina', 'fromTR', 'gradina1'],
      ['gradina', 'Gradina', 'toTR', 'gradina2'],
      ['presevo', 'Preševo', 'fromTR', 'presevo1'],
      ['presevo', 'Preševo', 'toTR', 'presevo2'],
    ],
  },
  {
    id: 'mup',
    publisher: 'MUP Republike Srbije',
    pageUrl: SERBIAN_PAGE,
    addressOf: path => `https://kamere.mup.gov.rs:4443/${path}.m3u8`,
    refreshSeconds: null,
    // Numbered like AMSS's, except at Đala.
    views: [
      ['kelebija', 'Kelebija', 'toTR', 'Kelebija/kelebija1'],
      ['kelebija', 'Kelebija', 'fromTR', 'Kelebija/kelebija2'],
      ['djala', 'Đala', 'fromTR', 'Djala/djala1'],
      ['djala', 'Đala', 'toTR', 'Djala/djala2'],
      ['sid', 'Šid', 'toTR', 'Sid/sid1'],
      ['sid', 'Šid', 'fromTR', 'Sid/sid2'],
      ['vrska-cuka', 'Vrška Čuka', 'fromTR', 'VrskaCuka/vrskacuka1'],
      ['vrska-cuka', 'Vrška Čuka', 'toTR', 'VrskaCuka/vrskacuka2'],
    ],
  },
  {
    id: 'hak',
    publisher: 'HAK',
    pageUrl: 'https://www.hak.hr/',
    addressOf: path => `https://www.hak.hr/info/kamere/${path}.jpg`,
    refreshSeconds: 10,
    views: [
      ['batrovci', 'Bajakovo 1', 'toTR', '1'],
      ['batrovci', 'Bajakovo 2', 'toTR', '3'],
      ['batrovci', 'Bajakovo', 'fromTR', '2'],
      ['sid', 'Tovarnik', 'toTR', '419'],
      ['sid', 'Tovarnik', 'fromTR', '420'],
      ['backa-palanka', 'Ilok', 'toTR', '417'],
      ['backa-palanka', 'Ilok', 'fromTR', '418'],
    ],
  },
  {
    id: 'roads-mk',
    publisher: 'roads.org.mk',
    pageUrl: 'https://roads.org.mk/en/road-network/live-webcast',
    addressOf: path => `https://streaming1.neotel.net.mk/stream/${path}.m3u8`,
    refreshSeconds: null,
    views: [
      ['bogorodica', 'Bogorodica', null, 'bogorodica'],
      ['presevo', 'Tabanovce', null, 'tabanovce'],
      ['deve-bair', 'Deve Bair', null, 'deve_bair'],
      ['dojran', 'Dojran', null, 'dojran'],
    ],
  },
];

export const bundledCameras: CameraListing[] = feeds.flatMap(
  ({ id, views, addressOf, ...feed }) =>
    views.map(([gateId, label, direction, path]) => ({
      ...feed,
      id: `${id}-${path.toLowerCase().replace('/', '-')}`,
      gateId,
      label,
      direction,
      streamUrl: feed.refreshSeconds === null ? addressOf(path) : null,
      stillUrl: feed.refreshSeconds === null ? null : addressOf(path),
    })),
);
