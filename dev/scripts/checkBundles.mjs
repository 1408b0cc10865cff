// Fails if a production bundle from `npm run build` holds a module or a setting from dev/.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { DEMO_USERS, PROJECT_ID } from '../devSettings.mjs';
import { ROOT_DIRECTORY } from './runScript.mjs';

const BUNDLE_DIRECTORIES = [
  'backend/dist',
  ...['web', 'ios', 'android'].map((platform) => `mobile-app/dist/_expo/static/js/${platform}`),
];
const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|node_modules\/@kinpurse\/dev)\//;
const DEV_VALUES = [PROJECT_ID, ...DEMO_USERS.flatMap(({ userId, email }) => [userId, email])];

for (const directoryName of BUNDLE_DIRECTORIES) {
  const directory = path.join(ROOT_DIRECTORY, directoryName);
  const readFiles = (extension) =>
    fs
      .readdirSync(directory, { recursive: true })
      .filter((file) => file.endsWith(extension))
      .map((file) => fs.readFileSync(path.join(directory, file), 'utf8'));

  const sources = readFiles('.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);
  const code = readFiles('.js').join('\n');
  assert.ok(sources.length > 0, `${directoryName} has no source map`);
  const findings = [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...DEV_VALUES.filter((value) => code.includes(value)),
  ];
  assert.deepEqual(findings, [], `${directoryName} holds ${findings.join(', ')}`);
  console.log(`${directoryName}: ${sources.length} modules, none from dev/`);
}
