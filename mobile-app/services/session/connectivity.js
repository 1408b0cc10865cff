import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network. Whether the server answers is the engine's finding. */
export function createConnectivity() {
  // By default NetInfo probes a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isConnected = true;
  NetInfo.addEventListener((state) => {
    if (isConnected === (state.isConnected !== false)) return;
    isConnected = !isConnected;
    [...listeners].forEach((listener) => listener());
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
