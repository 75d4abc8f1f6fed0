import { DAY } from '@kervan/domain/time/units';
import { profileRef } from '../../../backend/accounts/profiles';
import { drawQueue } from '../../cameras/drawQueue';
import type { Tour, Visit } from '../Visit';

function openChannel({ t, page }: Visit, from: 'BG' | 'GR') {
  return page.getByText(`${t(`country.${from}`)} – ${t('country.TR')}`).click();
}

async function attachImage(visit: Visit) {
  const chooser = visit.page.waitForEvent('filechooser');
  await visit.tap(visit.t('community.image.attach'));
  await (
    await chooser
  ).setFiles({
    name: 'queue.png',
    mimeType: 'image/png',
    buffer: drawQueue(2),
  });
  await visit.see(visit.t('community.image.attached'));
}

export const chat: Tour = async visit => {
  const { t } = visit;
  await visit.tap(t('community.title'));
  await visit.shot('channels');
  await openChannel(visit, 'BG');
  await visit.tap(t('community.image.enlarge'));
  await visit.shot('chat-image');
  await visit.tap(t('common.close'));
  await visit.shot('chat-guest');
  await visit.tap(t('common.back'));

  const driver = await visit.signIn();
  await openChannel(visit, 'GR');
  await visit.shot('chat-empty');
  await visit.tap(t('common.back'));
  await openChannel(visit, 'BG');
  await visit.tap(t('community.actions', { name: 'Murat 38' }));
  await visit.shot('chat-options');
  await visit.tap(t('community.blocked.block'));
  await attachImage(visit);
  await visit.fill(t('community.message'), 'Çok uzun. '.repeat(101));
  await visit.shot('chat-too-long');

  await visit.devAction('Airplane mode on');
  await visit.fill(t('community.message'), 'Sol şeritler daha hızlı.');
  await visit.tap(t('community.send'));
  await visit.shot('chat-offline');
  await profileRef(visit.admin.db, driver.id).update({
    bannedUntil: Date.now() + DAY,
  });
  await visit.devAction('Airplane mode off');
  await visit.see(t('common.discard'));
  await visit.shot('chat-banned');

  await visit.tap(t('common.back'));
  await visit.tap(t('account.profile'));
  await visit.tap(t('community.blocked.title'));
  await visit.shot('blocked');
  await visit.tap(t('community.blocked.unblock'));
  await visit.shot('blocked-nobody');
};

export const tips: Tour = async visit => {
  const { t } = visit;
  await visit.signIn();
  await visit.tap(t('community.title'));
  await visit.tap(t('community.tips.title'));
  await visit.control(t('community.tips.upvote')).first().click();
  await visit.shot('tips');
  await visit.tap(t('community.tips.allCountries'));
  await visit.shot('tips-countries');
  await visit.tap(t('country.AT'));
  await visit.shot('tips-none');

  await visit.tap(t('community.tips.new'));
  await visit.tap(t('community.tips.publish'));
  await visit.shot('tip-invalid');
  await visit.tap(t('community.tips.chooseCountry'));
  await visit.tap(t('country.AT'));
  await visit.fill(
    t('community.tips.text'),
    'Tunnelmaut vorher online zahlen.',
  );
  await visit.devAction('Airplane mode on');
  await visit.tap(t('community.tips.publish'));
  await visit.shot('tips-offline');
};

export const moderation: Tour = async visit => {
  const { t } = visit;
  await visit.signIn({ role: 'moderator' });
  await visit.tap(/^Kapıkule/);
  await visit.tap(t('moderation.flag.title.report'));
  await visit.tap(t('moderation.flag.reason.wrong'));
  await visit.shot('flag');
  await visit.tap(t('moderation.flag.send'));
  await visit.see(t('moderation.flag.thanks'));
  await visit.shot('flag-sent');
  await visit.tap(t('common.back'));

  await visit.tap(t('account.profile'));
  await visit.tap(t('moderation.title'));
  await visit.see(t('moderation.status.visible'));
  await visit.shot('moderation');
  await visit.tap(t('moderation.ban.open'));
  await visit.shot('moderation-ban');
  await visit.tap(t('common.cancel'));
  await visit.tap(t('moderation.decided.title'));
  await visit.shot('moderation-none');
  await visit.tap(t('moderation.reports.title'));
  await visit.shot('moderation-reports');
  await visit.tap(t('moderation.promote'));
  await visit.shot('moderation-promote');
};
