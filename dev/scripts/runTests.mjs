import fs from 'node:fs';
import path from 'node:path';

import { DEFAULT_PORTS } from '../devSettings.mjs';
import { serveWebExport } from './expo.mjs';
import { startLocalBackend } from './localBackend.mjs';
import { allocatePorts } from './ports.mjs';
import { findProgram, SetupError } from './prerequisites.mjs';
import { ROOT_DIRECTORY, runScript, startSubprocess } from './runScript.mjs';

/** Runs the `*.test.js` files under `directoryName` whose path contains one of `filters`. */
function runNodeTests(directoryName, filters) {
  const testFiles = fs
    .readdirSync(path.join(ROOT_DIRECTORY, directoryName), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(directoryName, file))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)));
  if (testFiles.length === 0) throw new SetupError(`No test file matches filters=${filters}.`);
  return startSubprocess(process.execPath, ['--test', '--test-reporter=spec', ...testFiles]);
}

const SUITES = {
  domain: (filters) => runNodeTests('domain', filters),
  rules: (filters) => runNodeTests('rules', filters),
  backend: (filters) => runNodeTests('backend', filters),
  app: (filters) => startSubprocess('jest', ['--config', 'mobile-app/jest.config.js', ...filters]),
  e2e: async (filters, ports) => {
    await serveWebExport(ports.app);
    return startSubprocess('playwright', ['test', ...filters]);
  },
};

runScript(async () => {
  const [selectedSuite, ...filters] = process.argv.slice(2);
  if (selectedSuite && !SUITES[selectedSuite]) {
    throw new SetupError(`Unknown suite=${selectedSuite}. Use one of ${Object.keys(SUITES)}.`);
  }
  const suiteNames = selectedSuite ? [selectedSuite] : Object.keys(SUITES);
  const ports = await allocatePorts(Object.keys(DEFAULT_PORTS));
  if (suiteNames.includes('e2e')) findProgram('chromium');
  if (selectedSuite !== 'domain') {
    ['java', 'firebase'].forEach(findProgram);
    await startLocalBackend({ ports, logFileName: 'test-emulators.log' });
  }

  const failedSuites = [];
  for (const suiteName of suiteNames) {
    console.log(`\n=== ${suiteName} ===`);
    const { failed } = await SUITES[suiteName](filters, ports);
    if (failed) failedSuites.push(suiteName);
  }
  const passedCount = suiteNames.length - failedSuites.length;
  console.log(`\nSuites: ${passedCount} passed, ${failedSuites.length} failed ${failedSuites}`);
  return failedSuites.length > 0 ? 1 : 0;
});
