import { randomBytes } from 'node:crypto';
import { getFingerprintKeyPath } from './importPaths.js';

/** Returns the workspace's key. Before its first import no fingerprint is stored, so any key serves. */
export async function readFingerprintKey({ store, workspaceId }) {
  const document = await store.getDocument(getFingerprintKeyPath(workspaceId));
  return document?.fingerprintKey ?? randomBytes(32).toString('hex');
}

/** The caller holds the import lock, and has held it since `readFingerprintKey`. */
export function writeFingerprintKey({ store, workspaceId }, fingerprintKey) {
  store.setUnsyncedDocument(getFingerprintKeyPath(workspaceId), { fingerprintKey });
}
