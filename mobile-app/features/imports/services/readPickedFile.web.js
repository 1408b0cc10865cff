import { readBlobAsBase64 } from '../../../services';

/** Returns the file's content as base64. */
export const readPickedFile = ({ file }) => readBlobAsBase64(file);
