import { QUESTIONS_A_DAY } from '@kervan/domain/assistant/quota';
import type { Tour, Visit } from '../Visit';

async function ask(visit: Visit, question: string): Promise<void> {
  const { t, page } = visit;
  await visit.fill(t('assistant.question'), question);
  await visit.tap(t('assistant.send'));
  await visit.see(question);
  await page
    .getByLabel(t('common.loading'))
    .last()
    .waitFor({ state: 'hidden' });
}

export const assistant: Tour = async visit => {
  const { t } = visit;
  await visit.signIn();
  await visit.tap(t('assistant.title'));
  await visit.see(/30/);
  await visit.shot('assistant');

  const questions = {
    wait: t('assistant.example.wait'),
    later: 'Kapıkule tomorrow morning',
    gates: 'Which gate should I take?',
    route: 'Köln → Kayseri',
    cost: t('assistant.example.cost'),
    vignette: t('assistant.example.vignette'),
    tolls: 'Tolls in Hungary, Serbia and Bulgaria',
    fuel: 'Diesel in Serbia or Bulgaria?',
    weather: t('assistant.example.weather'),
    stop: t('assistant.example.stop'),
    stops: 'Rest stop between Budapest and Sofia',
    'ask-back': 'Pharmacy',
    'no-route': 'Route from Sofia to Sofia',
    help: 'Hello',
  };
  for (const [name, question] of Object.entries(questions)) {
    await ask(visit, question);
    await visit.shot(`assistant-${name}`);
  }
  await visit.tap(t('assistant.clear'));
  await visit.shot('assistant-clear');
};

export const assistantLimits: Tour = async visit => {
  const { t } = visit;
  await visit.tap(t('assistant.title'));
  await visit.tap(t('assistant.microphone.start'));
  await visit.shot('assistant-listening');
  await visit.tap(t('assistant.microphone.finish'));

  await visit.devAction('Deny the microphone');
  await visit.fill(t('assistant.question'), 'Kapıkule '.repeat(60));
  await visit.tap(t('assistant.microphone.start'));
  await visit.shot('assistant-denied-and-too-long');

  await visit.devAction('Deny location');
  await ask(visit, 'Pharmacy near me');
  await visit.devAction('Airplane mode on');
  await visit.shot('assistant-failed-and-offline');
  await visit.devAction('Airplane mode off');

  for (let asked = 0; asked < QUESTIONS_A_DAY.guest; asked++) {
    await ask(visit, 'Hamzabeyli');
  }
  await visit.shot('assistant-spent');
};
