import { randomUUID } from 'node:crypto';
import { adminOf } from '../../dev/stack/admin';
import { testStack } from '../../dev/stack/stacks';
import { openAccount } from './openAccount';
import { profileRef, type Project } from './profiles';

const EMAIL = 'driver@kervan.example';

let project: Project;
const open = (email: string) => openAccount(project, email, 0);

beforeEach(() => {
  project = adminOf({ ...testStack, projectId: `demo-${randomUUID()}` });
});

test('a driver comes back to the same account', async () => {
  const first = await open(EMAIL);

  expect(await open(EMAIL)).toBe(first);
});

test("a driver is not let into a stranger's account that took their address", async () => {
  const stranger = await open('stranger@kervan.example');
  await project.auth.updateUser(stranger, {
    email: EMAIL,
    emailVerified: false,
  });

  expect(await open(EMAIL)).not.toBe(stranger);
});

test('an account that is being deleted stays shut', async () => {
  await profileRef(project.db, await open(EMAIL)).update({
    deletionRequestedAt: 1,
  });

  await expect(open(EMAIL)).rejects.toThrow('deleting');
});
