import { useDevice } from '../../src/context/DeviceProvider'
import type {
    DocumentsAdapter,
    DocumentViewProps,
} from '../../src/device/documents'
import { chooseFiles } from './blobs'
import { FileFrame } from './FileFrame'

function FakeDocumentView({ file, title }: DocumentViewProps) {
    const url = useDevice().files.getUri(file.path)

    return <FileFrame title={title} url={url} mimeType={file.mimeType} />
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
