import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

import { LOOPBACK_HOST, PROJECT_ID } from '../devSettings.mjs';
import { allocatePorts } from './ports.mjs';
import { findProgram, SetupError } from './prerequisites.mjs';
import { registerCleanup, ROOT_DIRECTORY, startSubprocess } from './runScript.mjs';

/** The file is in the repository root because the CLI refuses a rules path outside its directory. */
async function writeEmulatorConfig({ host, ports }) {
  const { websocketPort, ...internalPorts } = await allocatePorts([
    'websocketPort',
    'eventarc',
    'tasks',
    'hub',
    'logging',
  ]);
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort },
    functions: { host, port: ports.functions },
    ui: { enabled: false },
    // Backend and rules tests isolate themselves under their own project ids.
    singleProjectMode: false,
  };
  for (const [name, port] of Object.entries(internalPorts)) {
    emulators[name] = { host: LOOPBACK_HOST, port };
  }
  const configPath = path.join(ROOT_DIRECTORY, `firebase.emulators.${ports.firestore}.json`);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions' },
    emulators,
  };
  fs.writeFileSync(configPath, JSON.stringify(config));
  registerCleanup(() => fs.rmSync(configPath, { force: true }));
  return configPath;
}

/**
 * Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests.
 * With `dataDirectory`, their data is imported at start and exported at exit.
 */
export async function startEmulators({ host, ports, dataDirectory, logFileName, env }) {
  const firebasePath = findProgram('firebase');
  const configPath = await writeEmulatorConfig({ host, ports });
  // The CLI locates a running suite through a file in TMPDIR, so each suite has its own.
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kinpurse-emulators-'));
  registerCleanup(() => fs.rmSync(temporaryDirectory, { recursive: true, force: true }));
  if (dataDirectory) fs.mkdirSync(dataDirectory, { recursive: true });

  const subprocess = startSubprocess(
    firebasePath,
    [
      ...['emulators:start', '--only', 'auth,firestore,functions'],
      ...['--project', PROJECT_ID, '--config', configPath],
      ...(dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : []),
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      all: true,
      buffer: false,
      env: {
        ...env,
        TMPDIR: temporaryDirectory,
        NO_UPDATE_NOTIFIER: '1',
        // Unlimited parallelism starts one worker process for each concurrent request.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
  subprocess.all.pipe(fs.createWriteStream(path.join(ROOT_DIRECTORY, logFileName)));
  await new Promise((resolve, reject) => {
    const rejectStart = () =>
      reject(new SetupError(`The Firebase emulators failed to start. See ${logFileName}.`));
    readline.createInterface({ input: subprocess.all }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) rejectStart();
      if (line.includes('All emulators ready')) resolve();
    });
    subprocess.then(rejectStart);
  });
}
