import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

import { durations } from '../../constants/theme';
import { AppLockContext } from '../../context/AppLockContext';

/** The presented sheets from bottom to top, as `{ id, isClosing, hostsOverlays }`. */
const useLayerStore = create(() => ({ layers: [] }));

const updateLayers = (update) =>
  useLayerStore.setState(({ layers }) => ({ layers: update(layers) }));

const canAddLayer = (layers, id) => !layers.some((layer) => layer.id === id || layer.isClosing);

const addLayer = (layer) =>
  updateLayers((layers) => (canAddLayer(layers, layer.id) ? [...layers, layer] : layers));

const removeLayer = (id) => updateLayers((layers) => layers.filter((layer) => layer.id !== id));

const setLayerClosing = (id, isClosing) =>
  updateLayers((layers) =>
    layers.map((layer) => (layer.id === id ? { ...layer, isClosing } : layer)),
  );

/**
 * Registers a sheet in the layer stack, and keeps it there during its exit animation. It enters only
 * when no other sheet is closing, because iOS cannot present two modals from one view controller,
 * and only when the app is unlocked, because a later modal is drawn above the lock screen.
 */
export function useLayer({ isOpen, hostsOverlays }) {
  const id = useId();
  const isAppLocked = useContext(AppLockContext);
  const isPresented = useLayerStore(({ layers }) => layers.some((layer) => layer.id === id));
  const isCovered = useLayerStore(({ layers }) => isPresented && layers.at(-1)?.id !== id);
  const shouldEnter = useLayerStore(
    ({ layers }) => isOpen && !isAppLocked && canAddLayer(layers, id),
  );

  useEffect(() => {
    if (shouldEnter) addLayer({ id, isClosing: false, hostsOverlays });
  }, [hostsOverlays, id, shouldEnter]);

  useEffect(() => (isPresented ? () => removeLayer(id) : undefined), [id, isPresented]);

  // A layout effect, so that a sheet opening in the same commit finds this one closing.
  useLayoutEffect(() => {
    if (!isPresented) return undefined;
    setLayerClosing(id, !isOpen);
    if (isOpen) return undefined;
    const timer = setTimeout(() => removeLayer(id), durations.sheetOutMs);
    return () => clearTimeout(timer);
  }, [id, isOpen, isPresented]);

  return { layerId: id, isPresented, isCovered };
}

/** Returns whether toasts and confirmations belong in `layerId`; null is the root layer. */
export function useIsOverlayHost(layerId) {
  return useLayerStore(({ layers }) => {
    const topLayer = layers.findLast((layer) => layer.hostsOverlays && !layer.isClosing);
    return (topLayer?.id ?? null) === layerId;
  });
}
