import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../devSettings.mjs';
import { SetupError } from './prerequisites.mjs';
import { registerCleanup, ROOT_DIRECTORY, startSubprocess } from './runScript.mjs';

const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Starts the Expo CLI on the dev entry, with no account and no network access. */
export function startExpo(commandArguments) {
  return startSubprocess('expo', commandArguments, {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Builds a minified web export of the dev entry, and serves it on `port`. */
export async function serveWebExport(port) {
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist', String(port));
  registerCleanup(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));
  const { failed } = await startExpo(['export', '-p', 'web', '--output-dir', outputDirectory]);
  if (failed) throw new SetupError('The web export of the dev entry failed.');

  const server = http.createServer(sirv(outputDirectory, { single: true, maxAge: 3600 }));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
