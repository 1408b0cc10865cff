const messageFiles = require.context('./locales', true, /\.json$/);

/** Returns `[namespace, messages]` pairs. Files of other languages are never evaluated. */
export function loadMessages(language) {
  const prefix = `./${language}/`;
  return messageFiles
    .keys()
    .filter((path) => path.startsWith(prefix))
    .map((path) => [path.slice(prefix.length, -'.json'.length), messageFiles(path)]);
}
