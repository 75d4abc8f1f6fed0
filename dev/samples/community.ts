// Made-up drivers with model-written messages and tips, posted through the real functions.
import type { Firestore } from 'firebase-admin/firestore';
import type { ChannelId } from '@kervan/domain/community/channel';
import type { TipCategory } from '@kervan/domain/community/tip';
import type { Country } from '@kervan/domain/countries';
import type { Submission } from '@kervan/domain/submission';
import { drawQueue } from '../cameras/drawQueue';
import {
  messageSubmission,
  publishedIdOf,
  tipSubmission,
  writeFlag,
  writeVote,
} from '../community/posts';
import { addProfile } from '../testing/server';
import { submit } from './post';

const DRIVERS = {
  ayse: 'Ayşe (Köln)',
  murat: 'Murat 38',
  deniz: 'Deniz aus Wien',
  emre: 'Emre NL',
  seller: 'Vignette Deals',
};
type Driver = keyof typeof DRIVERS;
const REGULARS: Driver[] = ['ayse', 'murat', 'deniz', 'emre'];

// prettier-ignore
const MESSAGES: [Driver, ChannelId, string][] = [
  ['emre', 'general', 'Leaving Rotterdam on Friday night. Anyone else on the road?'],
  ['deniz', 'general', 'Wir fahren Samstag früh los. Gute Fahrt euch allen!'],
  ['deniz', 'HU-RS', 'In Röszke steht alles. Wir versuchen es über Tompa.'],
  ['ayse', 'BG-TR', 'Filibe’yi geçtik. Kapıkule mi, Hamzabeyli mi?'],
  ['deniz', 'BG-TR', 'Hamzabeyli ging bei uns zügig, aber die Landstraße zieht sich.'],
  ['emre', 'BG-TR', 'Have the green card ready, they ask at the first booth.'],
];

// prettier-ignore
const TIPS: [Driver, Country, TipCategory, upvotes: number, string][] = [
  ['murat', 'TR', 'rule', 3, 'HGS bakiyenizi sınırı geçer geçmez kontrol edin. Otoyol hemen başlıyor.'],
  ['deniz', 'RS', 'other', 3, 'Vor der Grenze das Datenroaming ausschalten: Der EU-Tarif gilt in Serbien nicht.'],
  ['emre', 'BG', 'rule', 2, 'Buy the e-vignette online before the border, and check the plate twice.'],
  ['ayse', 'RS', 'stay', 1, 'Niş’te geceleyecekseniz kapalı otoparkı olan bir yer seçin.'],
  ['murat', 'BG', 'fuel', 0, 'Kuyruğa depoyu doldurmadan girmeyin; klima saatlerce çalışıyor.'],
];

export async function addSampleCommunity(db: Firestore): Promise<void> {
  const publish = async (driver: Driver, submission: Submission) =>
    publishedIdOf(await submit(db, driver, submission));

  for (const [id, displayName] of Object.entries(DRIVERS)) {
    await addProfile(db, id, { displayName });
  }
  for (const [driver, channelId, text] of MESSAGES) {
    await publish(driver, messageSubmission({ channelId, text }));
  }
  const image = drawQueue(1).toString('base64');
  await publish(
    'murat',
    messageSubmission({
      channelId: 'BG-TR',
      text: 'Kapıkule şu an böyle.',
      image,
    }),
  );

  for (const [driver, country, category, upvotes, text] of TIPS) {
    const tipId = await publish(
      driver,
      tipSubmission({ country, category, text }),
    );
    for (const voter of REGULARS.slice(0, upvotes)) {
      await writeVote(db, voter, tipId);
    }
  }

  const targetId = await publish(
    'seller',
    messageSubmission({ text: 'ALL VIGNETTES HALF PRICE!!! Write to me now' }),
  );
  for (const driver of REGULARS.slice(1)) {
    await writeFlag(db, driver, { targetType: 'message', targetId });
  }
}
