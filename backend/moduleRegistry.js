import * as modules from './modules/index.js';

/** Merges the object that `selectEntries(module)` returns for each module into one Map. */
export function collectFromModules(selectEntries) {
  const entries = new Map();
  for (const [moduleName, module] of Object.entries(modules)) {
    for (const [name, value] of Object.entries(selectEntries(module) ?? {})) {
      if (entries.has(name)) throw new Error(`Module ${moduleName} redefines "${name}"`);
      entries.set(name, value);
    }
  }
  return entries;
}
