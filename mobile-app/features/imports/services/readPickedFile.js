import { File } from 'expo-file-system';

/** Returns the file's content as base64, and removes the picker's copy of it from the cache. */
export async function readPickedFile({ uri }) {
  const file = new File(uri);
  const contentBase64 = await file.base64();
  file.delete();
  return contentBase64;
}
