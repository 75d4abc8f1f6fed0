// Reads the European Central Bank's reference rates: eurofxref-daily.xml, or
// the newest day of one of its history files.
import { greatest } from 'd3-array';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import type { Currency } from '@kervan/domain/costs/tariff';
import { parseDecimal } from '@kervan/domain/input/decimal';
import { bundledCountryCosts } from '../../backend/costs/catalogue';
import type { RateUpdate } from '../../backend/costs/store';
import { priceCommand, priceDate } from './priceImport';
import { readSmallFile } from './smallFile';
import { ImportError } from './table';

type CurrencyUpdate = RateUpdate & { currency: Currency };

/** Leaves room for years of inflation, and still catches a slipped decimal point. */
const MAX_FACTOR_FROM_BUNDLED = 5;

const daySchema = z.object({
  time: z.iso.date(),
  Cube: z.array(z.object({ currency: z.string(), rate: z.string() })),
});
type Day = z.infer<typeof daySchema>;

const documentSchema = z.object({
  Envelope: z.object({
    Cube: z.tuple([z.object({ Cube: z.array(daySchema) })]),
  }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: tag => tag === 'Cube',
});

function newestDay(xml: string): Day {
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    throw new ImportError(
      `Line ${line}: it is not well-formed XML in UTF-8. ${msg}`,
    );
  }
  const days = documentSchema.safeParse(parser.parse(xml)).data?.Envelope
    .Cube[0].Cube;
  const newest = greatest(days ?? [], day => day.time);
  if (!newest) {
    throw new ImportError(
      "It has no dated list of rates. Is it the ECB's eurofxref-daily.xml?",
    );
  }
  return newest;
}

function plausibleRate(
  text: string,
  currency: Currency,
  bundled: number,
): number {
  const perEur = parseDecimal(text);
  if (
    perEur === null ||
    perEur < bundled / MAX_FACTOR_FROM_BUNDLED ||
    perEur > bundled * MAX_FACTOR_FROM_BUNDLED
  ) {
    throw new ImportError(
      `"${text}" cannot be the rate of ${currency}, which was about ${bundled} to the euro.`,
    );
  }
  return perEur;
}

export async function readRates(
  file: string,
  now: number,
): Promise<CurrencyUpdate[]> {
  const day = newestDay((await readSmallFile(file)).toString().trim());
  const date = priceDate(Date.parse(day.time), now);
  return bundledCountryCosts.flatMap(({ country, currency, rate: bundled }) => {
    const quotes = day.Cube.filter(quote => quote.currency === currency);
    const [text, conflicting] = new Set(quotes.map(quote => quote.rate));
    if (text === undefined || !bundled) {
      return [];
    }
    if (conflicting !== undefined) {
      throw new ImportError(
        `${currency} has two rates: ${text} and ${conflicting}.`,
      );
    }
    const perEur = plausibleRate(text, currency, bundled.perEur);
    return {
      country,
      currency,
      rate: { perEur, date, source: 'ECB', basis: 'published' },
    };
  });
}

function listRates(updates: CurrencyUpdate[]): string[] {
  const absent = bundledCountryCosts
    .filter(
      ({ country, rate }) =>
        rate && !updates.some(update => update.country === country),
    )
    .map(({ currency }) => `${currency}  not in the file`);
  return [
    'Units per euro:',
    ...updates.map(
      ({ currency, rate }) =>
        `${currency}  ${String(rate.perEur).padEnd(8)}  ${rate.date}`,
    ),
    ...absent,
  ];
}

export const ratesCommand = priceCommand({
  name: 'rates',
  description: "Import exchange rates from the ECB's eurofxref-daily.xml.",
  read: readRates,
  list: listRates,
});
