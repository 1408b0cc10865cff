import { useIsOnline } from '../../services';
import { Notice } from './Notice';

/** Shows `message` while the device is offline, to explain why an action is unavailable. */
export function OfflineNotice({ message }) {
  return useIsOnline() ? null : <Notice tone="warning" message={message} />;
}
