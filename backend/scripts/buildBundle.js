// Cloud Build installs one directory and knows no npm workspaces, so backend/dist is self-contained.
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { selectLockedPackages } from './selectLockedPackages.js';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];
const NODE_VERSION = '22';

const backendDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(backendDirectory, 'dist');

const writeJson = (fileName, value) =>
  writeFile(path.join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`);

async function writeManifests() {
  const { lockfileVersion, packages } = JSON.parse(
    await readFile(path.join(backendDirectory, '../package-lock.json')),
  );
  const identity = { name: 'kinpurse-functions', version: packages.backend.version };
  const rootPackage = {
    ...identity,
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, packages[`node_modules/${name}`].version]),
    ),
  };
  await writeJson('package.json', {
    ...rootPackage,
    private: true,
    type: 'module',
    main: 'index.js',
  });
  await writeJson('package-lock.json', {
    ...identity,
    lockfileVersion,
    requires: true,
    packages: { '': rootPackage, ...selectLockedPackages(packages, EXTERNAL_PACKAGES) },
  });
}

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: [path.join(backendDirectory, 'index.js')],
  outdir: outputDirectory,
  bundle: true,
  sourcemap: true,
  // Libraries behind `import()` stay in their own chunks, which a cold start does not parse.
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  format: 'esm',
  platform: 'node',
  target: `node${NODE_VERSION}`,
  external: EXTERNAL_PACKAGES,
  // Bundled CommonJS libraries require Node's built-in modules.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
  logLevel: 'info',
});
await writeManifests();
