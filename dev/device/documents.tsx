import { useEffect, useState } from 'react'

import { useDevice } from '../../src/context/DeviceProvider'
import type {
    DocumentsAdapter,
    DocumentViewProps,
} from '../../src/device/documents'
import { chooseFiles, fetchBlob } from './blobs'
import { createViewableUrl } from './printing'

function FakeDocumentView({ file, title }: DocumentViewProps) {
    const uri = useDevice().files.getUri(file.path)
    const [viewableUrl, setViewableUrl] = useState<string>()

    useEffect(() => {
        void fetchBlob(uri)
            .then((blob) => createViewableUrl(blob, file.mimeType))
            .then(setViewableUrl)
    }, [uri, file.mimeType])

    return (
        viewableUrl && (
            <iframe
                className="document-view"
                title={title}
                src={`${viewableUrl}#toolbar=0&view=FitH`}
            />
        )
    )
}

export const fakeDocuments: DocumentsAdapter = {
    pickDocument: async (mimeTypes) => {
        const [file] = await chooseFiles(mimeTypes.join(','), false)
        if (!file) return null
        return {
            uri: URL.createObjectURL(file),
            name: file.name,
            mimeType: file.type,
            sizeBytes: file.size,
        }
    },
    canRender: (mimeType) =>
        /^(image\/|text\/plain|application\/pdf)/.test(mimeType),
    DocumentView: FakeDocumentView,
    openPreview: () => Promise.resolve(false),
}
