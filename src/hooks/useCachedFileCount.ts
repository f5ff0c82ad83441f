import { useSyncExternalStore } from 'react'

import { useDevice } from '../context/DeviceProvider'
import {
    downloadEmitter,
    getCachedFile,
    type RemoteFile,
} from '../services/documentCache'
import { useCurrentUser } from './useCurrentUser'

/** Returns how many of `remoteFiles` are stored on the phone. */
export function useCachedFileCount(remoteFiles: readonly RemoteFile[]): number {
    const { files } = useDevice()
    const userId = useCurrentUser().id

    return useSyncExternalStore(
        downloadEmitter.addListener,
        () =>
            remoteFiles.filter((remoteFile) =>
                files.exists(getCachedFile(userId, remoteFile).path),
            ).length,
    )
}
