const URL_LIFETIME_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, content, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the blob only after its download prompt is answered.
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
