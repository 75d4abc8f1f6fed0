import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Submission } from '@kervan/domain/submission';
import { MINUTE } from '@kervan/domain/time/units';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { eraseRequestedAccounts } from '../backend/accounts/deletion';
import { bundledGate } from '../backend/gates/catalogue';
import { drawQueue } from '../dev/cameras/drawQueue';
import type { Login } from '../dev/samples/logins';
import { reportSubmission, submit } from '../dev/samples/post';
import { untilStored } from '../dev/stack/admin';
import { fakeReceipt } from '../dev/standIns/fakeReceipts';
import { call, tokenFor } from './support/calls';
import { addDriver, admin, db } from './support/project';

/** Every document in the database, as text that starts with its path. */
async function everything(
  parent: Firestore | DocumentReference = db,
): Promise<string[]> {
  const collections = await parent.listCollections();
  const refs = (
    await Promise.all(collections.map(collection => collection.listDocuments()))
  ).flat();
  const texts = refs.map(async ref => [
    `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
    ...(await everything(ref)),
  ]);
  return (await Promise.all(texts)).flat();
}

async function pathsNaming(...words: string[]): Promise<string[]> {
  const documents = (await everything()).filter(text =>
    words.some(word => text.includes(word)),
  );
  return documents.map(text => text.split(' ')[0]!);
}

async function publish(
  { id }: Login,
  kind: Submission['kind'],
  payload: Submission['payload'],
): Promise<string> {
  const verdict = await submit(db, id, { kind, payload, madeAt: Date.now() });
  if (verdict.status === 'refused') {
    throw new Error(`The ${kind} was refused: ${verdict.refusal.reason}`);
  }
  return verdict.publishedId;
}

async function postEverything(driver: Login) {
  const { exits } = bundledGate('kapikule');
  const queue = { gateId: 'kapikule', direction: 'toTR', lane: 'car' };
  const endedAt = Date.now();
  await publish(driver, 'crossing', {
    ...queue,
    startedAt: endedAt - 40 * MINUTE,
    endedAt,
    start: exits.fromTR,
    end: exits.toTR,
  });
  return {
    report: await publish(
      driver,
      'report',
      reportSubmission({ gateId: 'kapikule', minutes: 45 }).payload,
    ),
    message: await publish(driver, 'message', {
      channelId: 'general',
      text: 'Hello',
      image: drawQueue(1).toString('base64'),
    }),
    tip: await publish(driver, 'tip', {
      country: 'BG',
      category: 'border',
      text: 'Keep left',
    }),
  };
}

async function keepOwnData(driver: Login) {
  const token = await tokenFor(driver.email);
  for (const path of [
    'routes/one',
    'plans/one',
    'lists/plans',
    'navSessions/current',
  ]) {
    await db.doc(`users/${driver.id}/${path}`).set({ name: 'Home' });
  }
  const context = {
    vehicle: DEFAULT_VEHICLE,
    direction: 'toTR',
    passportsQualify: false,
    hasRoute: false,
  };
  const nothingElse = {
    installId: null,
    unfinished: null,
    route: null,
    position: null,
  };
  await call(
    'askAssistant',
    { text: 'wait at Kapıkule', ...context, ...nothingElse },
    token,
  );
  await call(
    'claimPremium',
    { receipt: fakeReceipt({ id: driver.id, paidUntil: 2 * Date.now() }) },
    token,
  );
  await call('sendSignInCode', { email: driver.email, language: 'en' });
}

async function reactTo(
  author: Login,
  posts: Awaited<ReturnType<typeof postEverything>>,
  driver: Login,
) {
  const own = db.doc(`users/${driver.id}`);
  const name = (await db.doc(`users/${author.id}`).get()).get('displayName');
  await own
    .collection('blocks')
    .doc(author.id)
    .set({ blockedId: author.id, name });

  const vote = own.collection('votes').doc(posts.tip);
  const flag = own.collection('flags').doc(`message_${posts.message}`);
  await vote.set({ counted: false });
  await flag.set({
    targetType: 'message',
    targetId: posts.message,
    reason: 'spam',
    counted: false,
    createdAt: 1,
  });
  await Promise.all(
    [vote, flag].map(ref => untilStored(ref, ({ counted }) => counted)),
  );

  const tip = { country: 'BG', category: 'border', text: 'From a report' };
  await call(
    'moderate',
    { action: 'promote', targetType: 'report', targetId: posts.report, tip },
    await tokenFor(driver.email),
  );
}

let leaving: Login;

beforeEach(async () => {
  leaving = await addDriver({
    displayName: 'Leaving driver',
    role: 'moderator',
  });
});

const requestDeletion = async () =>
  call('requestDeletion', null, await tokenFor(leaving.email));

describe('when two drivers have filled every collection', () => {
  let staying: Login;

  beforeEach(async () => {
    staying = await addDriver({
      displayName: 'Staying driver',
      role: 'moderator',
    });
    await reactTo(leaving, await postEverything(leaving), staying);
    await reactTo(staying, await postEverything(staying), leaving);
    await keepOwnData(leaving);
    await keepOwnData(staying);
  });

  test("a deleted driver's id, name and address are found nowhere", async () => {
    const traces = () =>
      pathsNaming(leaving.id, leaving.email, 'Leaving driver');
    const filled = new Set(
      (await traces()).map(path => path.split('/').at(-2)),
    );
    // prettier-ignore
    expect([...filled]).toEqual(expect.arrayContaining([
      'users', 'submissions', 'observations', 'waitCooldowns', 'messages', 'tips', 'tipAuthors', 'blocks',
      'flags', 'votes', 'decisions', 'routes', 'plans', 'navSessions', 'assistantQuotas', 'subscriptions',
    ]));

    await requestDeletion();
    await eraseRequestedAccounts(admin, Date.now());

    expect(await traces()).toEqual([]);
  });

  test('what a deleted driver published without their name goes too', async () => {
    await requestDeletion();
    await eraseRequestedAccounts(admin, Date.now());

    const left = await Promise.all(
      ['reports', 'images'].map(name => db.collection(name).get()),
    );
    expect(left.map(({ size }) => size)).toEqual([1, 1]);
  });

  test("the other driver's data stays whole", async () => {
    // Their block of the leaver, and what the leaver's flag put in the queue.
    const aboutTheLeaver = /blocks|moderationQueue/;
    const own = (await pathsNaming(staying.id)).filter(
      path => !aboutTheLeaver.test(path),
    );

    await requestDeletion();
    await eraseRequestedAccounts(admin, Date.now());

    expect(await pathsNaming(staying.id)).toEqual(own);
  });
});

test('a driver who asked for deletion cannot sign in', async () => {
  await requestDeletion();

  await expect(tokenFor(leaving.email)).rejects.toThrow('400');
});

test('a run that was interrupted is finished by the next', async () => {
  await requestDeletion();
  jest
    .spyOn(admin.auth, 'deleteUsers')
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(eraseRequestedAccounts(admin, Date.now())).rejects.toThrow(
    'not erased',
  );

  await eraseRequestedAccounts(admin, Date.now());

  expect(await pathsNaming(leaving.id)).toEqual([]);
  await expect(admin.auth.getUser(leaving.id)).rejects.toThrow(
    'no user record',
  );
});
