import type { Tour, Visit } from '../Visit';

async function pick(visit: Visit, place: string): Promise<void> {
  await visit.fill(visit.t('routes.search.field'), place);
  await visit.page
    .getByTestId('modal-surface')
    .getByRole('button', { name: new RegExp(`^${place} `) })
    .first()
    .click();
}

/** Fills the place field with that label. */
export async function choosePlace(
  visit: Visit,
  label: string,
  place: string,
): Promise<void> {
  await visit.tap(new RegExp(`^${label}: `));
  await pick(visit, place);
}

async function plan(visit: Visit, from: string, to: string): Promise<void> {
  await choosePlace(visit, visit.t('routes.from'), from);
  await choosePlace(visit, visit.t('routes.to'), to);
}

/** Drags across the screen at the height of that text. */
async function swipeLeft({ page }: Visit, text: string): Promise<void> {
  const box = await page.getByText(text).boundingBox();
  if (!box) {
    throw new Error(`"${text}" is not on the screen.`);
  }
  await page.mouse.move(300, box.y);
  await page.mouse.down();
  await page.mouse.move(20, box.y, { steps: 10 });
  await page.mouse.up();
}

export const planner: Tour = async visit => {
  const { t } = visit;
  await visit.see(/Sofia–İstanbul/);
  await visit.shot('borders-detours');
  await visit.tap(t('routes.title'));
  await visit.shot('planner-empty');
  await visit.tap(new RegExp(`^${t('routes.from')}: `));
  await visit.shot('search-empty');
  await visit.fill(t('routes.search.field'), 'eregli');
  await visit.see('Konya');
  await visit.shot('search');
  await visit.tap(t('routes.search.close'));

  await plan(visit, 'Köln', 'Köln');
  await visit.see(t('routes.failure.samePlace', { name: 'Köln' }));
  await visit.shot('planner-same-place');
  await choosePlace(visit, t('routes.to'), 'Kayseri');
  await visit.see(t('routes.advice.corridors'));
  await visit.shot('planner', { whole: true });
  await visit.tap(new RegExp(`^${t('routes.advice.corridors')}`));
  await visit.shot('planner-corridors');
  await visit.tap(t('routes.enlargeMap'));
  await visit.shot('planner-map');
  await visit.tap(t('routes.shrinkMap'));

  await visit.tap(t('routes.edit', { trip: 'Köln → Kayseri' }));
  await choosePlace(visit, t('routes.from'), 'Budapest');
  for (const place of ['Plovdiv', 'Dereköy']) {
    await visit.tap(t('routes.add'));
    await pick(visit, place);
  }
  await visit.see(t('routes.advice.takeIt'));
  await visit.shot('planner-form');
  await visit.tap(t('routes.done'));
  await visit.tap(new RegExp(`^${t('routes.countries.title')}`));
  await visit.tap(t('weather.title'));
  await visit.shot('planner-own-gate', { whole: true });
};

export const savedRoutes: Tour = async visit => {
  const { t } = visit;
  const name = 'Sofia → İstanbul';
  await visit.tap(t('routes.title'));
  await visit.tap(t('routes.saved.title'));
  await visit.shot('saved-guest');
  await visit.tap(t('common.back'));
  await visit.signIn();
  await visit.tap(t('routes.saved.title'));
  await visit.see(t('routes.saved.none'));
  await visit.shot('saved-empty');
  await visit.tap(t('routes.saved.plan'));

  await plan(visit, 'Sofia', 'İstanbul');
  await visit.see(t('routes.advice.recommended'));
  await visit.shot('planner-sofia');
  await visit.tap(t('routes.saved.save'));
  await visit.control(t('common.save')).waitFor();
  await visit.shot('save-route');
  await visit.devAction('Airplane mode on');
  await visit.tap(t('common.save'));
  await visit.tap(t('routes.saved.title'));
  await visit.tap(t('routes.saved.actions', { name }));
  await visit.shot('saved-routes');
  await visit.tap(t('routes.saved.actions', { name }));
  await swipeLeft(visit, t('common.pending'));
  await visit.shot('saved-swiped');
  await visit.page.getByText(t('common.delete'), { exact: true }).click();
  await visit.shot('saved-delete');
  await visit.tap(t('common.cancel'));
  await visit.tap(new RegExp(`^${name}`));
  await visit.shot('saved-route');
};
