import type { Tour } from '../Visit';
import { choosePlace } from './routes';

export const navigation: Tour = async visit => {
  const { t } = visit;
  await visit.tap(t('routes.title'));
  await choosePlace(visit, t('routes.from'), 'Sofia');
  await choosePlace(visit, t('routes.to'), 'İstanbul');
  await visit.see(t('routes.advice.recommended'));
  await visit.devAction('Deny location');
  await visit.tap(t('routes.start'));
  await visit.see(t('navigation.routeIsKept'));
  await visit.shot('navigation-denied');

  await visit.devAction('Allow location');
  await visit.tap(t('common.retry'));
  await visit.devAction('Drive 20 km of the route');
  await visit.see(/^A1$/);
  await visit.shot('navigation');
  await visit.tap(t('navigation.overview'));
  await visit.shot('navigation-overview');
  await visit.tap(t('weather.title'));
  await visit.shot('navigation-weather');
  await visit.tap(t('common.close'));
  await visit.tap(t('navigation.end.open'));
  await visit.shot('navigation-end');
  await visit.tap(t('common.cancel'));
  await visit.tap(t('navigation.leave'));
  await visit.shot('navigation-bar');
};

export const betterGate: Tour = async visit => {
  const { t } = visit;
  await visit.page.getByText('Horgoš', { exact: true }).first().click();
  await visit.tap(t('routes.viaThisGate'));
  await choosePlace(visit, t('routes.from'), 'Budapest');
  await choosePlace(visit, t('routes.to'), 'Niš');
  await visit.tap(t('routes.start'));
  await visit.see(t('navigation.approximate'));
  await visit.devAction('Drive 1 km of the route');
  await visit.control(t('navigation.offer.accept')).waitFor();
  await visit.shot('better-gate');
  await visit.tap(t('navigation.offer.accept'));
  await visit
    .control(t('navigation.offer.accept'))
    .waitFor({ state: 'hidden' });
  await visit.shot('better-gate-taken');
};

export const streets: Tour = async visit => {
  const { t } = visit;
  await visit.see('Kapıkule');
  await visit.devAction('Start a street-level sample route');
  await visit.tap(t('navigation.to', { destination: 'Kalekovets' }));
  await visit.shot('streets-turn');
  await visit.devAction('Drive 1 km of the route');
  await visit.see(/^1.1\skm$/);
  await visit.shot('streets-roundabout');
  await visit.devAction('Airplane mode on');
  await visit.devAction('Leave the route');
  await visit.see(t('navigation.offRoute.offline'));
  await visit.shot('streets-off-route');
  await visit.devAction('Drive all the route, at speed');
  await visit.see(t('navigation.arrived.street'));
  await visit.shot('streets-arrived');
};
