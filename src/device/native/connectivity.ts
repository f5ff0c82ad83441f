import NetInfo from '@react-native-community/netinfo'

import type { ConnectivityAdapter } from '../connectivity'

export function createNativeConnectivity(
    apiBaseUrl: string,
): ConnectivityAdapter {
    // By default, iOS polls a Google server.
    NetInfo.configure({
        reachabilityUrl: `${apiBaseUrl}/health`,
        reachabilityMethod: 'HEAD',
    })

    return {
        addListener: (listener) =>
            NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
                listener(
                    isConnected !== false && isInternetReachable !== false,
                ),
            ),
    }
}
