import { screen, waitFor } from '@testing-library/react-native';
import type { Submission } from '@kervan/domain/submission';
import { publishedIdOf } from '../../dev/community/posts';
import { submit } from '../../dev/samples/post';
import { addProfile } from '../../dev/testing/server';
import { fill, tap } from './phone';
import { db, stored } from './project';

/** Posts as another driver, whose id is their name. It gives the post's id. */
export async function postAs(
  name: string,
  submission: Submission,
): Promise<string> {
  await addProfile(db, name);
  return publishedIdOf(await submit(db, name, submission));
}

export async function openGeneralChannel(): Promise<void> {
  await tap('Community');
  await tap(/^On the road/);
}

export async function openTips(): Promise<void> {
  await tap('Community');
  await tap('Learned on the road');
}

export async function sendMessage(text: string): Promise<void> {
  await fill('Message', text);
  await tap('Send');
}

export function expectStored(path: string, documents: object[]): Promise<void> {
  return waitFor(async () =>
    expect(await stored(path)).toMatchObject(documents),
  );
}

export function expectGone(text: string): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
