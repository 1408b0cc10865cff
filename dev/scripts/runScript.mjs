import path from 'node:path';

import { execa } from 'execa';

import { SetupError } from './prerequisites.mjs';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const cleanups = [];
let exitPromise;

/** Registers `cleanup` to run before the script exits. Cleanups run in reverse order. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

function exitAfterCleanup(exitCode) {
  exitPromise ??= (async () => {
    while (cleanups.length > 0) await cleanups.pop()();
    process.exit(exitCode);
  })();
}

/**
 * Starts a subprocess that ends with the script. It has its own process group, so that it receives
 * exactly one SIGINT: a second one makes the Firebase CLI exit without stopping Java.
 */
export function startSubprocess(command, commandArguments, options) {
  const subprocess = execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    detached: true,
    reject: false,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  registerCleanup(async () => {
    subprocess.kill('SIGINT');
    await subprocess;
  });
  return subprocess;
}

/** Runs `main`, then the cleanups, and exits with the code that `main` returns. */
export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitAfterCleanup(130));
  }
  try {
    exitAfterCleanup((await main()) ?? 0);
  } catch (error) {
    if (!exitPromise) console.error(error instanceof SetupError ? error.message : error);
    exitAfterCleanup(1);
  }
}
