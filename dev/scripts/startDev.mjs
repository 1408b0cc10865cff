import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { DEFAULT_PORTS, LOOPBACK_HOST } from '../devSettings.mjs';
import { seedDemoHousehold } from '../seed/index.mjs';
import { startExpo } from './expo.mjs';
import { startLocalBackend } from './localBackend.mjs';
import { assertPortsAreFree } from './ports.mjs';
import { findProgram } from './prerequisites.mjs';
import { registerCleanup, ROOT_DIRECTORY, runScript } from './runScript.mjs';

/** The Functions emulator watches only its entry's directory, which does not hold this code. */
function reloadFunctionsOnChange() {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
  for (const directoryName of ['backend', 'domain']) {
    fs.watch(path.join(ROOT_DIRECTORY, directoryName), { recursive: true }, () =>
      fs.utimesSync(entryPath, new Date(), new Date()),
    );
  }
}

function listLanAddresses() {
  return Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

async function printAddressesWhenReady(lanAddresses) {
  const appUrl = `http://localhost:${DEFAULT_PORTS.app}`;
  while (!(await fetch(appUrl).catch(() => null))) await sleep(250);
  console.log('\nKinpurse is running. Press Ctrl-C to stop it.');
  console.log(`  App:        ${appUrl}`);
  for (const address of lanAddresses) {
    console.log(`  Phone:      exp://${address}:${DEFAULT_PORTS.app}`);
  }
  console.log(`  Mail inbox: http://${LOOPBACK_HOST}:${DEFAULT_PORTS.inbox}\n`);
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  ['java', 'firebase'].forEach(findProgram);
  await assertPortsAreFree(DEFAULT_PORTS);

  console.log('Starting the Firebase emulators…');
  await startLocalBackend({
    host: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
    ports: DEFAULT_PORTS,
    dataDirectory: path.join(ROOT_DIRECTORY, 'dev/.data'),
    logFileName: 'emulators.log',
  });
  registerCleanup(() => console.log('Saving the emulator data to dev/.data…'));
  await seedDemoHousehold();
  reloadFunctionsOnChange();

  const hostOption = options.lan ? '--lan' : '--localhost';
  const expo = startExpo(['start', '--port', String(DEFAULT_PORTS.app), hostOption]);
  printAddressesWhenReady(options.lan ? listLanAddresses() : []);
  return (await expo).exitCode;
});
