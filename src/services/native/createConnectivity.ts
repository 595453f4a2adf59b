import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../appServices';

export const createConnectivity = (): Connectivity => {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => {
      // fetch() would return a cached state.
      const state = await NetInfo.refresh();
      // null means unknown. isInternetReachable is always false without polling.
      return state.isConnected !== false;
    },
  };
};
