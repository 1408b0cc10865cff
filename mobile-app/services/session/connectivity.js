import NetInfo from '@react-native-community/netinfo';

const OFFLINE_POLL_INTERVAL_MS = 2000;

/** Reports whether the device has a network. Whether the server answers is the engine's finding. */
export function createConnectivity() {
  // By default NetInfo probes a Google host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set();
  let isConnected = true;
  let pollIntervalId;
  NetInfo.addEventListener((state) => {
    if (isConnected === (state.isConnected !== false)) return;
    isConnected = !isConnected;
    // The platform does not always report that the network is back.
    if (isConnected) clearInterval(pollIntervalId);
    else pollIntervalId = setInterval(NetInfo.refresh, OFFLINE_POLL_INTERVAL_MS);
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
