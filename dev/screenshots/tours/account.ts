import { mailedCode } from '../../testing/server';
import type { Tour } from '../Visit';

export const account: Tour = async visit => {
  const { t } = visit;
  const email = `new-${Date.now().toString(36)}@kervan.example`;

  await visit.tap(t('account.profile'));
  await visit.shot('profile-guest');
  await visit.tap(t('account.signIn'));
  await visit.shot('sign-in');

  await visit.fill(t('account.email'), email);
  await visit.tap(t('account.sendCode'));
  await visit.fill(t('account.code'), '000000');
  await visit.tap(t('account.continue'));
  await visit.see(t('refusal.wrongCode'));
  await visit.shot('sign-in-wrong-code');

  await visit.fill(t('account.code'), await mailedCode(email));
  await visit.tap(t('account.continue'));
  await visit.fill(t('account.displayName'), 'Yolcu 38');
  await visit.shot('sign-in-name');
  await visit.tap(t('common.save'));

  await visit.tap(t('account.setPassword'));
  await visit.shot('password');
  await visit.tap(t('common.close'));
  await visit.shot('profile', { whole: true });

  await visit.tap(t('account.privacy.title'));
  await visit.shot('privacy', { whole: true });
  await visit.tap(t('common.back'));
  await visit.tap(t('account.licences.title'));
  await visit.shot('licences');
  await visit.tap(t('common.back'));

  await visit.tap(t('account.deletion.request'));
  await visit.shot('deletion');
  await visit.tap(t('common.cancel'));
  await visit.tap(t('account.signOut'));
  await visit.shot('sign-out');
};
