import { readBlobAsBase64 } from '../../../services';

export async function readRecording(uri) {
  const blob = await (await fetch(uri)).blob();
  return { audioBase64: await readBlobAsBase64(blob), mimeType: blob.type.split(';')[0] };
}

export function deleteRecording(uri) {
  URL.revokeObjectURL(uri);
}
