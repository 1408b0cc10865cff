function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function readRecording(uri) {
  const blob = await (await fetch(uri)).blob();
  const dataUrl = await readDataUrl(blob);
  return { audioBase64: dataUrl.split(',').at(-1), mimeType: blob.type.split(';')[0] };
}

export function deleteRecording(uri) {
  URL.revokeObjectURL(uri);
}
