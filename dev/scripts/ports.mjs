import getPort from 'get-port';

import { SetupError } from './prerequisites.mjs';

/** Returns an object with one free port for each of `names`. */
export async function allocatePorts(names) {
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await getPort()])));
}

export async function assertPortsAreFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port })) !== port) {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
  }
}
