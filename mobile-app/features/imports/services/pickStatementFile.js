import { IMPORT_MEGABYTE_LIMIT, LIMITS } from '@kinpurse/domain';
import { getDocumentAsync } from 'expo-document-picker';

import { showErrorToast } from '../../../hooks';
import { readPickedFile } from './readPickedFile';

/** Returns `{ name, contentBase64 }`, or null if the user cancels or has been shown an error. */
export async function pickStatementFile() {
  try {
    // Phones know no MIME type for OFX or QIF, so a filter would hide those files.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const [asset] = assets ?? [];
    if (!asset) return null;
    if (asset.size > LIMITS.importBytes) {
      showErrorToast({ reason: 'imports.fileTooLarge', params: { limit: IMPORT_MEGABYTE_LIMIT } });
      return null;
    }
    return { name: asset.name, contentBase64: await readPickedFile(asset) };
  } catch {
    showErrorToast({ reason: 'imports.fileUnreadable' });
    return null;
  }
}
