import { parseTable } from './table';
import { parseGateWaits } from './waits';
import { WAIT_COLUMNS } from './waitsFile';

const NOW = Date.parse('2027-07-17T10:00Z');

function parse(row: string) {
  const csv = `${WAIT_COLUMNS.required.join()}\n${row}`;
  return parseGateWaits(parseTable(csv, WAIT_COLUMNS), NOW);
}

test('a row is read as an operator would type it', () => {
  expect(
    parse('KAPIKULE,to TR,Camper,13.07.2027 09:00,"42,5",Measured'),
  ).toMatchObject([
    {
      gateId: 'kapikule',
      direction: 'toTR',
      lane: 'car',
      kind: 'sensor',
      at: Date.parse('2027-07-13T09:00Z'),
      minutes: 42.5,
    },
  ]);
});

test.each([
  ['tecate,toTR,car,2027-07-13 09:00,5,measured', 'there is no gate "tecate"'],
  ['djala,toTR,truck,2027-07-13 09:00,5,measured', 'Đala has no truck lane'],
  ['sid,north,car,2027-07-13 09:00,5,measured', 'the direction "north"'],
  ['sid,toTR,car,2027-07-18 09:00,5,measured', 'observed_at is in the future'],
  ['sid,toTR,car,2027-07-13 09:00,-5,measured', 'the minutes "-5"'],
  ['sid,toTR,car,2027-07-13 09:00,1.200,measured', 'the minutes "1.200" could'],
  ['sid,toTR,car,2027-07-13 09:00,,measured', 'minutes is empty'],
  ['sid,toTR,car,2027-07-13 09:00,5,bulletin', 'the source "bulletin"'],
])('the row %s is refused by line and cause', (row, cause) => {
  expect(() => parse(row)).toThrow(`Line 2: ${cause}`);
});
