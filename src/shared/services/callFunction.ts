import axios from 'axios';
import { functionUrl, type Call } from '@kervan/domain/call';
import type { Backend } from './backend';
import { askServer } from './failure';

async function post(
  { auth, functionsUrl }: Backend,
  name: string,
  data: unknown,
): Promise<unknown> {
  await auth.authStateReady();
  const token = await auth.currentUser?.getIdToken();
  const response = await axios.post<{ result: unknown }>(
    functionUrl(functionsUrl, name),
    { data },
    { headers: token ? { Authorization: `Bearer ${token}` } : {} },
  );
  return response.data.result;
}

export async function callFunction<Request, Reply>(
  backend: Backend,
  call: Call<Request, Reply>,
  request: NoInfer<Request>,
): Promise<Reply> {
  return call.reply.parse(
    await askServer(() => post(backend, call.name, request)),
  );
}
