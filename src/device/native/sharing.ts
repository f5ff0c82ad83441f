import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { SharingAdapter } from '../sharing'
import { getDocumentFile } from './files'

export function createNativeSharing(): SharingAdapter {
    let isSheetOpen = false

    return {
        shareFile: async ({ path, mimeType }) => {
            // Android throws on a second call while the share sheet is open.
            if (isSheetOpen) return
            isSheetOpen = true
            try {
                await shareAsync(getDocumentFile(path).uri, { mimeType })
            } finally {
                isSheetOpen = false
            }
        },
        shareText: async (text) => {
            await Share.share({ message: text })
        },
    }
}
