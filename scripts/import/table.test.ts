import { ImportError, parseRows, parseTable } from './table';

const columns = { required: ['gate', 'vehicle_class'], optional: ['note'] };

function read(csv: string) {
  return parseTable(csv, columns).map(row => [
    row.line,
    row.cell('gate'),
    row.cell('vehicle_class'),
    row.cell('note'),
  ]);
}

test('a spreadsheet export with a title and empty rows is read', () => {
  const csv =
    '\ufeffWaits, July;\r\n\r\nVehicle Class; GATE\r\n;\r\ncar; ipsala\r\n';

  expect(read(csv)).toEqual([[5, 'ipsala', 'car', '']]);
});

test('a line break inside a cell does not shift later line numbers', () => {
  const csv = 'gate,vehicle_class,note\nsid,car,"two\nlines"\nruse,bus,';

  expect(read(csv)).toEqual([
    [2, 'sid', 'car', 'two\nlines'],
    [4, 'ruse', 'bus', ''],
  ]);
});

test.each([
  ['gate,minutes\nsid,5', 'Line 1: the header lacks vehicle_class.'],
  ['gate,gate,vehicle_class', 'Line 1: the column gate appears twice.'],
  ['gate,vehicle_class\nsid,car,5', 'Line 2: there are more cells than'],
  ['', 'There is no header with the columns gate, vehicle_class.'],
])('the file %j is refused with its cause', (csv, message) => {
  expect(() => read(csv)).toThrow(message);
});

test('every bad row is named by its line', () => {
  const rows = [{ line: 2 }, { line: 4 }];

  expect(() =>
    parseRows(rows, () => {
      throw new ImportError('wrong.');
    }),
  ).toThrow('Line 2: wrong.\nLine 4: wrong.');
});
