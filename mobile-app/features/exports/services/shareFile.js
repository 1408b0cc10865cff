import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The file stays until the next export, since another app may still read it. */
export async function shareFile({ name, content, mimeType, typeIdentifier }) {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: typeIdentifier, dialogTitle: name });
}
