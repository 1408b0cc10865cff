import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getUserPath, getWorkspacePath } from '@kinpurse/domain';
import { createTestBackend, createTestHousehold } from '../testing/index.js';
import { readReplyDocuments } from './replyDocuments.js';

const backend = createTestBackend();
after(backend.close);

test('a reply holds only the documents that its caller may read', async () => {
  const { owner, member, workspaceId, addAccount, addMember } = await createTestHousehold(backend);
  const removedMember = await addMember({ status: 'removed' });
  await addAccount(member, { accountId: 'shared' });
  await addAccount(member, { accountId: 'private', visibility: 'private_amounts' });

  const workspacePath = getWorkspacePath(workspaceId);
  const readersByPath = {
    [`${workspacePath}/tags/a`]: [owner, member],
    [`${workspacePath}/accounts/shared/transactions/a`]: [owner, member],
    [`${workspacePath}/accounts/private/transactions/a`]: [member],
    [`${workspacePath}/accounts/private/schedules/a`]: [member],
    [`${workspacePath}/accounts/missing/transactions/a`]: [],
    [`${workspacePath}/aiDrafts/a`]: [member],
    [`${workspacePath}/invites/a`]: [owner],
    [`${workspacePath}/unlistedCollection/a`]: [],
    [getUserPath(member.userId)]: [member],
    'signInCodes/a': [],
  };
  const paths = Object.keys(readersByPath);
  await Promise.all(paths.map((path) => backend.setDocument(path, { userId: member.userId })));

  for (const client of [
    owner,
    member,
    removedMember,
    backend.createClient(),
    backend.createClient(null),
  ]) {
    const documents = await readReplyDocuments(backend, { paths, userId: client.userId });
    assert.deepEqual(
      documents.map(({ path }) => path),
      paths.filter((path) => readersByPath[path].includes(client)),
    );
  }
});
