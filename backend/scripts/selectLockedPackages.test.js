import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectLockedPackages } from './selectLockedPackages.js';

test('selects nested, optional and required peer dependencies, without registry addresses', () => {
  const packages = {
    'node_modules/app': {
      resolved: 'https://registry.example/app.tgz',
      dependencies: { nested: '2' },
      peerDependencies: { peer: '1', unused: '1' },
      peerDependenciesMeta: { unused: { optional: true } },
    },
    'node_modules/app/node_modules/nested': { optionalDependencies: { '@scope/extra': '1' } },
    'node_modules/@scope/extra': { dependencies: { app: '1' } },
    'node_modules/nested': {},
    'node_modules/peer': {},
    'node_modules/unused': {},
  };
  const selectedPackages = selectLockedPackages(packages, ['app']);
  assert.deepEqual(Object.keys(selectedPackages), [
    'node_modules/@scope/extra',
    'node_modules/app',
    'node_modules/app/node_modules/nested',
    'node_modules/peer',
  ]);
  assert.doesNotMatch(JSON.stringify(selectedPackages), /registry/);
});
