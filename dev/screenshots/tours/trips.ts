import type { Tour, Visit } from '../Visit';

const YEAR = new Date().getFullYear() + 1;

const LONG_PRESS = 600;

export const field = (label: string) => new RegExp(`^${label}: `);
const row = (title: string) => new RegExp(title);

export async function pickTown(
  visit: Visit,
  control: string | RegExp,
  town: string,
) {
  await visit.tap(control);
  await visit.fill(visit.t('routes.search.field'), town);
  await visit
    .control(new RegExp(`^${town} `))
    .first()
    .click();
}

/** Types the day and the month, such as 1707, into the open calendar. */
export async function typeDay({ page }: Visit, dayAndMonth: string) {
  await page.getByTestId('react-native-paper-dates-toggle-edit').click();
  await page.getByRole('textbox').last().clear();
  await page.keyboard.type(`${dayAndMonth}${YEAR}`, { delay: 30 });
  await page.getByTestId('react-native-paper-dates-save').click();
}

/** Fills a new plan with a trip from Köln to Kayseri and back. */
export async function enterSummerTrip(visit: Visit) {
  const { t } = visit;
  await pickTown(visit, field(t('routes.from')), 'Köln');
  await pickTown(visit, field(t('routes.to')), 'Kayseri');
  await visit.tap(field(t('trips.leave.out')));
  await typeDay(visit, '1507');
  await visit.tap(field(t('trips.leave.back')));
  await typeDay(visit, '2108');
  await visit.see(t('costs.thereAndBack'));
}

/** Sets 04:30 on the dial, which reads where it is touched. */
async function pickEarlyStart(visit: Visit) {
  const { page, t } = visit;
  await visit
    .control(field(t('common.time')))
    .first()
    .click();
  for (const figure of ['4', '30']) {
    await page.getByText(figure, { exact: true }).last().click({ force: true });
  }
  await visit.tap(t('common.done'));
  await visit.see('04:30');
}

async function editTimeline(visit: Visit) {
  const { t } = visit;
  await pickTown(visit, t('trips.stop.add'), 'Niš');
  await visit.see(t('costs.thereAndBack'));
  await visit
    .control(row(t('trips.sleepIn', { town: '.+' })))
    .first()
    .click();
  await visit.tap(/\d Niš/);
  await visit.fill(t('trips.stop.price'), '1.200');
  await visit.shot('plan-stop');
  await visit.fill(t('trips.stop.price'), '85');
  await visit.tap(t('common.close'));
  await visit.tap(/Batrovci/);
  await visit.shot('plan-gate', { whole: true });
  await visit.tap(row(t('borders.moreGates', { count: 2 }).replace('2', '')));
  await visit.tap(/^Đala/);
  await visit.shot('plan-timeline', { whole: true });
}

async function dragSecondStopUp({ page }: Visit) {
  const [first, second] = await page.getByTestId('drag-handle').all();
  await first?.evaluate(handle => handle.scrollIntoView());
  const top = await first?.boundingBox();
  await second?.hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS);
  await page.mouse.move(top?.x ?? 0, top?.y ?? 0, { steps: 20 });
  await page.mouse.up();
}

async function unfold(visit: Visit) {
  const { t } = visit;
  await visit.tap(row(t('trips.corridors.out')));
  await visit.control(row(t('trips.corridors.quickest'))).click();
  await visit.shot('plan-corridors');
  await visit.tap(row(t('trips.ownCosts')));
  await visit.fill(t('trips.nightPrice'), '110');
  await visit.tap(t('trips.extra.add'));
  await visit.fill(t('trips.extra.label'), 'Proviant');
  await visit.tap(t('common.done'));
  await visit.shot('plan-extra');
  await visit.fill(t('trips.extra.amount'), '150');
  await visit.tap(t('common.done'));
  await visit.tap(row(t('weather.title')));
  await visit.tap(row(t('costs.buy.title')));
  await visit.shot('plan-unfolded', { whole: true });
}

export const trips: Tour = async visit => {
  const { t } = visit;
  await visit.tap(t('trips.title'));
  await visit.shot('trip-guest');
  await visit.signIn();
  await visit.tap(t('trips.newPlan'));
  await visit.shot('plan-new');
  await enterSummerTrip(visit);
  await pickEarlyStart(visit);
  await visit
    .control(t('trips.more', { label: t('trips.people') }))
    .click({ clickCount: 4 });
  await visit.shot('plan', { whole: true });
  await editTimeline(visit);
  await unfold(visit);

  await visit.tap(t('common.save'));
  await visit.see(t('trips.saved'));
  await visit.tap(t('common.back'));
  await visit.shot('trip');

  await visit.devAction('Airplane mode on');
  await visit.tap(/^Köln/);
  await visit.shot('plan-offline');
  await dragSecondStopUp(visit);
  await visit.see(t('trips.roadsOffline'));
  await visit.shot('plan-offline-edited', { whole: true });
  await visit.tap(t('trips.delete.button'));
  await visit.shot('plan-delete');
};
