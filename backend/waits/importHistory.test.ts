import { sensor } from '../../dev/waits/observations';
import { KAPIKULE_CARS, scratchGate } from '../../dev/waits/scratchGate';
import { importHistory } from './importHistory';

const past = (minutes: number, minutesAgo: number) => ({
  ...KAPIKULE_CARS,
  ...sensor(minutes, { minutesAgo }),
});
const waits = [past(10, 170), past(20, 130), past(80, 100)];

test('rows become hourly readings, and a repeat adds nothing', async () => {
  const gate = scratchGate();

  expect(await importHistory(gate.db, waits)).toEqual({ hours: 2, changed: 2 });
  expect(await importHistory(gate.db, waits)).toEqual({ hours: 2, changed: 0 });
  expect(await gate.history()).toEqual([15, 80]);
});

test("an import keeps the day's reported and earlier imported hours", async () => {
  const gate = scratchGate();
  await importHistory(gate.db, waits);
  await gate.report('driver');

  await importHistory(gate.db, [past(5, 300)]);

  expect(await gate.history()).toEqual([5, 15, 80, 45]);
});
