import { readdirSync } from 'node:fs';

/** Lists the route of each household screen file, with its parameters in brackets. */
export function listHouseholdRoutes() {
  return readdirSync(new URL('../../mobile-app/app/(app)', import.meta.url), { recursive: true })
    .filter((path) => path.endsWith('.jsx') && !path.includes('_layout'))
    .map((path) => `/${path.replace(/\(\w+\)\/|\/?(index)?\.jsx$/g, '')}`);
}
