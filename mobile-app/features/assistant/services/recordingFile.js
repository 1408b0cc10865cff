import { File } from 'expo-file-system';

export async function readRecording(uri) {
  return { audioBase64: await new File(uri).base64(), mimeType: 'audio/mp4' };
}

export function deleteRecording(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
