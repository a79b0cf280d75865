import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore, type ReadonlyStore } from '../domain/createStore';

/** True while the phone is online. Reading it sends nothing over the network. */
export type NetworkStatus = ReadonlyStore<boolean>;

export function createDeviceNetworkStatus(): NetworkStatus {
  const store = createStore(true);
  const applyState = (state: NetworkState): void => store.setValue(state.isConnected !== false);
  addNetworkStateListener(applyState);
  // If the state cannot be read, stay online: a request then reports its own failure.
  getNetworkStateAsync().then(applyState, () => undefined);
  return store;
}
