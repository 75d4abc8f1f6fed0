import type { Tour } from '../Visit';
import { field } from './trips';

export const weather: Tour = async visit => {
  const { t } = visit;
  await visit.signIn();
  await visit.tap(t('trips.title'));
  await visit.tap(t('trips.newPlan'));
  for (const [label, town] of [
    [t('routes.from'), 'Sofia'],
    [t('routes.to'), 'Erzurum'],
  ] as const) {
    await visit.tap(field(label));
    await visit.fill(t('routes.search.field'), town);
    await visit
      .control(new RegExp(`^${town} `))
      .first()
      .click();
  }

  async function shot(name: string, text: string | RegExp) {
    await visit.page.getByText(text).scrollIntoViewIfNeeded();
    await visit.shot(name);
  }

  await visit.see(t('weather.title'));
  await visit.devAction('Airplane mode on');
  await visit.tap(t('weather.title'));
  await shot('weather-offline', t('weather.offline'));
  await visit.devAction('Airplane mode off');
  await shot('weather', /MET Norway/);
};
