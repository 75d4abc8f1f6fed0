import writeExcelFile from 'write-excel-file/universal';
import { scratchFile } from '../../dev/testing/scratchFile';
import { readFuel } from './fuel';

const NOW = Date.parse('2027-01-07T12:00Z');

async function pricesIn(name: string, content: string | Buffer) {
  const updates = await readFuel(scratchFile(name, content), NOW);
  return updates.map(
    ({ country, fuelType, price }) =>
      `${country} ${fuelType} ${price.eur} ${price.date}`,
  );
}

describe('a CSV file', () => {
  const read = (rows: string) =>
    pricesIn('fuel.csv', `country,petrol,diesel,lpg,date\n${rows}`);

  test('gives no price for an empty cell', async () => {
    expect(await read('RS,1.70,1.98,,2027-01-04')).toEqual([
      'RS petrol 1.7 2027-01-04',
      'RS diesel 1.98 2027-01-04',
    ]);
  });

  test('is read as a German spreadsheet saves it', async () => {
    const csv =
      'Preise\r\n\r\nCountry;Petrol;Diesel;LPG;Date\r\nTürkei;1,312 €;-;n/a;04.01.2027\r\n';

    expect(await pricesIn('fuel.csv', csv)).toEqual([
      'TR petrol 1.312 2027-01-04',
    ]);
  });

  test.each([
    ['RS,207,,,2027-01-04', 'Line 2: petrol in RS cannot cost 207 euros'],
    ['RS,,0,,2027-01-04', 'Line 2: diesel in RS cannot cost 0 euros'],
    ['RS,,,cheap,2027-01-04', 'Line 2: lpg in RS is "cheap"'],
    ['XX,1.7,,,2027-01-04', 'Line 2: "XX" is not a country'],
    ['RS,1.7,,,2072-01-04', 'Line 2: the date 2072-01-04 is in the future'],
    [
      'RS,1.7,,,2027-01-04\nrs,1.8,,,2027-01-04',
      'Line 3: an earlier line has another price',
    ],
  ])('with %j is refused: %s', (rows, message) =>
    expect(read(rows)).rejects.toThrow(message),
  );
});

describe('the Weekly Oil Bulletin', () => {
  const headings = [
    'in EUR',
    'Euro-super 95  (I)',
    'Gas oil de chauffage Heating gas oil',
    'Gas oil automobile Automotive gas oil',
    'GPL pour moteur LPG motor fuel',
  ];
  const units = [
    new Date('2026-10-05'),
    '1000 l',
    '1000 l',
    '1000 l',
    '1000 l',
  ];
  async function workbook(...rows: (string | number | Date | null)[][]) {
    const blob = await writeExcelFile(rows, {
      dateFormat: 'dd/mm/yyyy',
    }).toBlob();
    return Buffer.from(await blob.arrayBuffer());
  }

  test('gives motor fuels by the litre, for the countries on the way', async () => {
    const file = await workbook(
      headings,
      units,
      ['Austria', 1837, 1799.99, 2138, null],
      ['Czechia', null, null, null, 889.5158],
      ['Malta', 1340, 1000, 1210, null],
      ['Weighted average', 2006, 1741, 2148, 860],
    );

    expect(await pricesIn('bulletin.xlsx', file)).toEqual([
      'AT petrol 1.837 2026-10-05',
      'AT diesel 2.138 2026-10-05',
      'CZ lpg 0.8895 2026-10-05',
    ]);
  });

  test('is refused for one absurd price', async () => {
    const file = await workbook(headings, units, [
      'Austria',
      18370,
      null,
      2138,
    ]);

    await expect(pricesIn('bulletin.xlsx', file)).rejects.toThrow(
      'Line 3: petrol in AT cannot cost 18.37',
    );
  });

  test('is refused in its edition without taxes', async () => {
    const file = await workbook(headings, units, ['Austria', 950]);

    await expect(pricesIn('Prices without taxes.xlsx', file)).rejects.toThrow(
      'with taxes',
    );
  });

  test('is told from another workbook', async () => {
    await expect(
      pricesIn('other.xlsx', await workbook(['Austria', 1837])),
    ).rejects.toThrow('Is it the Weekly Oil Bulletin?');
  });

  test('is refused when its download was cut short', async () => {
    const file = await workbook(headings, units, ['Austria', 1837]);

    await expect(
      pricesIn('bulletin.xlsx', file.subarray(0, 900)),
    ).rejects.toThrow('damaged');
  });
});
