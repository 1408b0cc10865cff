import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** The file-system equivalent of `loadMessages`, because Jest has no `require.context`. */
export function readMessages(language) {
  const directory = join(__dirname, '../i18n/locales', language);
  return readdirSync(directory).map((fileName) => [
    basename(fileName, '.json'),
    JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
  ]);
}
