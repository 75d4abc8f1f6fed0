/** The data and artwork in Kervan, with the credit that their terms ask for. */
export const CREDITS = [
  {
    topic: 'places',
    credit: 'GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    topic: 'roads',
    credit: '© OpenStreetMap contributors, ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    topic: 'map',
    credit: 'Google Maps',
    url: 'https://www.google.com/help/legalnotices_maps',
  },
  {
    topic: 'fuel',
    credit: 'European Commission, Weekly Oil Bulletin',
    url: 'https://energy.ec.europa.eu',
  },
  {
    topic: 'rates',
    credit: 'European Central Bank',
    url: 'https://www.ecb.europa.eu',
  },
  {
    topic: 'weather',
    credit: 'MET Norway, CC BY 4.0',
    url: 'https://api.met.no',
  },
  {
    topic: 'font',
    credit: 'The Inter Project Authors, SIL OFL 1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    topic: 'icons',
    credit: 'Pictogrammers, Apache 2.0',
    url: 'https://pictogrammers.com',
  },
] as const;
