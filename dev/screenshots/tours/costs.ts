import type { Tour, Visit } from '../Visit';
import { enterSummerTrip, field } from './trips';

const row = (name: string) => new RegExp(`^${name}(,|$| )`);

async function openLines(visit: Visit): Promise<void> {
  const { t } = visit;
  await visit.tap(t('costs.byCountry'));
  await visit.tap(row(t('country.AT')));
  await visit.tap(row(t('costs.fuel.diesel')));
  await visit.tap(/^[^,]*(vignette|vinyet),/i);
  await visit.tap(row(t('country.RS')));
  await visit.tap(/Niš.*,/);
  await visit.shot('costs-lines', { whole: true });
  await visit.tap(t('costs.byCountry'));
}

export const costs: Tour = async visit => {
  const { t } = visit;
  await visit.tap(t('trips.title'));
  await visit.tap(row(t('costs.title')));
  await visit.shot('costs-empty');

  await enterSummerTrip(visit);
  await visit.shot('costs', { whole: true });
  await openLines(visit);

  await visit.tap(t('costs.fillUp.title'));
  await visit.tap(row(t('costs.buy.title')));
  await visit.tap(field(t('country.AT')));
  await visit.shot('costs-to-buy', { whole: true });

  await visit.tap(field(t('account.vehicle')));
  await visit.tap(t('fuelType.lpg'));
  await visit.tap(t('common.close'));
  await visit.devAction('Airplane mode on');
  await visit.shot('costs-incomplete-offline', { whole: true });

  await visit.tap(t('costs.view.countries'));
  await visit.shot('costs-countries');
  await visit.tap(row(t('country.AT')));
  await visit.tap(row(t('country.CZ')));
  await visit.shot('costs-country', { whole: true });
};
