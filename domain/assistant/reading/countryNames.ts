import type { Country } from '../../countries';
import { phraseFinder } from './words';

const findCountry = phraseFinder<Country>({
  AT: 'avusturya, österreich, österreichs, österreichisch*, austria, austrian',
  BE: 'belçika, belgien, belgisch*, belgium, belgian',
  BG: 'bulgaristan, bulgar, bulgarya, bulgarien, bulgarisch*, bulgaria, bulgarian',
  CH: 'isviçre, schweiz, schweizer, switzerland, swiss',
  CZ: 'çekya, çek, çek cumhuriyeti, tschechien, tschechisch*, czechia, czech, czech republic',
  DE: 'almanya, alman, deutschland, deutsche*, germany, german',
  DK: 'danimarka, dänemark, dänisch*, denmark, danish',
  FR: 'fransa, fransız, frankreich, französisch*, france, french',
  GR: 'yunanistan, yunan, griechenland, griechisch*, greece, greek',
  HR: 'hırvatistan, hırvat, kroatien, kroatisch*, croatia, croatian',
  HU: 'macaristan, macar, ungarn, ungarisch*, hungary, hungarian',
  IT: 'italya, italyan, italien, italienisch*, italy, italian',
  LU: 'lüksemburg, luxemburg, luxembourg',
  MK: `makedonya, kuzey makedonya, makedon, mazedonien, nordmazedonien, mazedonisch*,
    macedonia, north macedonia, macedonian`,
  NL: 'hollanda, niederlande, niederlanden, niederländisch*, holland, netherlands, dutch',
  PL: 'polonya, polen, polnisch*, poland, polish',
  RO: 'romanya, romen, rumänien, rumänisch*, romania, romanian',
  RS: 'sırbistan, sırp, serbien, serbisch*, serbia, serbian',
  SI: 'slovenya, sloven, slowenien, slowenisch*, slovenia, slovenian',
  SK: 'slovakya, slowakei, slowakisch*, slovakia, slovak',
  TR: 'türkiye, türk, türkei, türkisch*, turkey, turkish',
});

/** The country with exactly this name or adjective, in any of the three languages. */
export function countryCalled(name: string): Country | null {
  const keys = name.split(' ');
  const { meanings, wordCount } = findCountry(keys);
  return wordCount === keys.length ? (meanings[0] ?? null) : null;
}
