import type { Tour } from '../Visit';
import { choosePlace } from './routes';

export const weather: Tour = async visit => {
  const { t } = visit;
  await visit.signIn();
  await visit.tap(t('trips.title'));
  await visit.tap(t('trips.newPlan'));
  await choosePlace(visit, t('routes.from'), 'Sofia');
  await choosePlace(visit, t('routes.to'), 'Erzurum');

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
