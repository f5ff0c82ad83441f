import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { WebView } from 'react-native-webview'

import type { DocumentsAdapter, DocumentViewProps } from '../documents'
import { getDocumentFile } from './files'

const ANDROID_WEB_VIEW_TYPES = /^(image\/(jpeg|png|gif|webp)|text\/plain)/
const IOS_WEB_VIEW_TYPES = /^(image\/|text\/plain|application\/pdf)/

function NativeDocumentView({ file, title, onError }: DocumentViewProps) {
    const { uri, parentDirectory } = getDocumentFile(file.path)
    return (
        <WebView
            accessibilityLabel={title}
            source={{ uri }}
            originWhitelist={['file://*']}
            allowFileAccess
            allowingReadAccessToURL={parentDirectory.uri}
            javaScriptEnabled={false}
            onError={onError}
        />
    )
}

export const nativeDocuments: DocumentsAdapter = {
    pickDocument: async (mimeTypes) => {
        const { assets } = await getDocumentAsync({
            type: [...mimeTypes],
            copyToCacheDirectory: true,
        })
        const asset = assets?.[0]
        if (!asset) return null
        return {
            uri: asset.uri,
            name: asset.name,
            mimeType: asset.mimeType ?? 'application/octet-stream',
            sizeBytes: asset.size ?? new File(asset.uri).size,
        }
    },
    canRender: (mimeType) =>
        (Platform.OS === 'android'
            ? ANDROID_WEB_VIEW_TYPES
            : IOS_WEB_VIEW_TYPES
        ).test(mimeType),
    DocumentView: NativeDocumentView,
    openPreview: async ({ path, mimeType }) => {
        const file = getDocumentFile(path)
        const canPreview = await file.canPreview({ mimeType })
        if (canPreview) await file.preview({ mimeType })
        return canPreview
    },
}
