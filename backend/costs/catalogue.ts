import { z } from 'zod';
import {
  countryCostSchema,
  tariffsOf,
  type CountryCost,
} from '@kervan/domain/costs/tariff';
import at from './tariffs/at.json';
import be from './tariffs/be.json';
import bg from './tariffs/bg.json';
import ch from './tariffs/ch.json';
import cz from './tariffs/cz.json';
import de from './tariffs/de.json';
import dk from './tariffs/dk.json';
import fr from './tariffs/fr.json';
import gr from './tariffs/gr.json';
import hr from './tariffs/hr.json';
import hu from './tariffs/hu.json';
import it from './tariffs/it.json';
import lu from './tariffs/lu.json';
import mk from './tariffs/mk.json';
import nl from './tariffs/nl.json';
import pl from './tariffs/pl.json';
import ro from './tariffs/ro.json';
import rs from './tariffs/rs.json';
import si from './tariffs/si.json';
import sk from './tariffs/sk.json';
import tr from './tariffs/tr.json';

// prettier-ignore
const files = [
  at, be, bg, ch, cz, de, dk, fr, gr, hr, hu,
  it, lu, mk, nl, pl, ro, rs, si, sk, tr,
];

function parseFile(file: { country: string }): CountryCost {
  const parsed = countryCostSchema.safeParse(file);
  if (!parsed.success) {
    throw new Error(
      `The tariffs of ${file.country} are not valid:\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}

/** The tariffs as shipped. Firestore may hold newer ones. */
export const bundledCountryCosts = files.map(parseFile);

export const bundledTariffs = tariffsOf(bundledCountryCosts);
