import { useConfirmationStore } from '../../context/confirmationStore';
import { useToastStore } from '../../context/toastStore';
import { ConfirmationSheet } from './ConfirmationSheet';
import { useIsOverlayHost } from './layerStore';
import { Toast } from './Toast';

/**
 * Draws the toast and the confirmation. A native modal covers everything outside it, so the root and
 * each sheet have a host, and only the topmost one is active.
 */
export function OverlayHost({ layerId = null }) {
  const isActive = useIsOverlayHost(layerId);
  const toast = useToastStore((state) => state.toast);
  const request = useConfirmationStore((state) => state.request);
  if (!isActive) return null;
  return (
    <>
      {toast && <Toast toast={toast} />}
      <ConfirmationSheet request={request} />
    </>
  );
}
