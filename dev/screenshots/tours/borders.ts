import type { Tour } from '../Visit';

export const borders: Tour = async visit => {
  const { t } = visit;
  await visit.see('Kapıkule');
  await visit.shot('borders', { whole: true });
  await visit.tap(t('vehicleClass.car'));
  await visit.shot('borders-vehicle');
  await visit.tap(t('common.close'));

  await visit.tap(/^Pazarkule/);
  await visit.shot('border-silent', { whole: true });
  await visit.tap(t('common.back'));

  await visit.tap(/^Kapıkule/);
  await visit.shot('border-detail');
  await visit.tap(t('borders.typicalWeek'));
  await visit.tap(t('borders.allQueues'));
  await visit.shot('border-unfolded', { whole: true });
  await visit.tap(new RegExp(`${t('borders.camera.stale')}$`));
  await visit.shot('camera');
  await visit.tap(t('common.back'));
  await visit.tap(new RegExp(`${t('borders.camera.offline')}$`));
  await visit.shot('camera-offline');
  await visit.tap(t('common.back'));
  await visit.tap(t('common.back'));

  await visit.tap(t('vehicleClass.car'));
  await visit.tap(t('vehicleClass.truck'));
  await visit.tap(t('borders.fromTR'));
  await visit.shot('borders-truck');
  await visit.tap(/^Kapıkule/);
  await visit.shot('border-truck');
  await visit.tap(t('borders.toTR'));
  await visit.shot('border-truck-silent');
};

export const queue: Tour = async visit => {
  const { t } = visit;
  await visit.signIn();
  await visit.devAction('Stand in the queue at Kapıkule');
  await visit.tap(/^Kapıkule/);

  await visit.tap(t('borders.queue.open'));
  await visit.shot('queue-consent');
  await visit.tap(t('borders.queue.start'));
  await visit.tap(t('common.back'));
  await visit.shot('queue-running');
  await visit.devAction('Drive through that queue, at speed');
  await visit.see(t('common.sent'));
  await visit.shot('queue-crossed');
  await visit.tap(t('borders.queue.close'));

  await visit.tap(/^Kapıkule/);
  await visit.tap(t('borders.report.open'));
  await visit.shot('report');
  await visit.fill(t('borders.report.minutes'), '721');
  await visit.tap(t('borders.report.send'));
  await visit.shot('report-invalid');

  await visit.devAction('Airplane mode on');
  await visit.fill(t('borders.report.minutes'), '45');
  await visit.tap(t('borders.report.send'));
  await visit.see(t('common.pending'));
  await visit.shot('report-offline');
};
