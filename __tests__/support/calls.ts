import axios from 'axios';
import { functionUrl } from '@kervan/domain/call';
import { TEST_PASSWORD } from '../../dev/samples/logins';
import { addressOf, functionsUrlOf, testStack } from '../../dev/stack/stacks';

export async function tokenFor(email: string): Promise<string> {
  const { data } = await axios.post(
    `${addressOf(testStack, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`,
    { email, password: TEST_PASSWORD, returnSecureToken: true },
  );
  return data.idToken;
}

/** Calls a function over HTTP, and gives its `result` or `error`. */
export async function call(name: string, data: unknown, token?: string) {
  const response = await axios.post(
    functionUrl(functionsUrlOf(testStack), name),
    { data },
    {
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    },
  );
  return response.data;
}
