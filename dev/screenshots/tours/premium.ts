import type { Tour } from '../Visit';

export const premium: Tour = async visit => {
  const { t } = visit;
  const openPaywall = () => visit.tap(new RegExp(t('premium.title')));

  await visit.devAction('App store: offer nothing');
  await visit.tap(t('account.profile'));
  await openPaywall();
  await visit.see(t('refusal.storeUnavailable'));
  await visit.shot('paywall-no-vendor');
  await visit.tap(t('common.close'));

  await visit.devAction('App store: refuse');
  await openPaywall();
  await visit.see(t('premium.signIn'));
  await visit.shot('paywall-guest');
  await visit.tap(t('common.close'));
  await visit.tap(t('common.back'));

  await visit.signIn();
  await visit.tap(t('account.profile'));
  await openPaywall();
  await visit.shot('paywall');
  await visit.tap(t('premium.buy'));
  await visit.see(t('refusal.storeRefused'));
  await visit.shot('paywall-refused');

  await visit.devAction('App store: be slow');
  await visit.tap(t('premium.buy'));
  await visit.see(t('premium.slow'));
  await visit.shot('paywall-slow');

  await visit.devAction('App store: sell');
  await visit.see(t('premium.activeText'));
  await visit.shot('paywall-bought');
};
