import type { FilesAdapter } from '../../src/device/files'
import { getFileName } from '../../src/utils/fileNames'
import { settings } from '../state'
import { decodeBase64, encodeBase64, fetchBlob } from './blobs'

function toCacheKey(path: string): string {
    return `/${encodeURIComponent(path)}`
}

/** Persists files in Cache Storage, with a copy in memory for the synchronous functions. */
export async function createFakeFiles(): Promise<FilesAdapter> {
    const cache = await caches.open('preview.files')
    const entries = new Map<string, { blob: Blob; uri: string }>()

    function addEntry(path: string, blob: Blob) {
        entries.set(path, { blob, uri: URL.createObjectURL(blob) })
    }

    function getBlob(path: string): Blob {
        const entry = entries.get(path)
        if (!entry) throw new Error(`No file at path "${path}"`)
        return entry.blob
    }

    async function writeBlob(path: string, blob: Blob) {
        await cache.put(toCacheKey(path), new Response(blob))
        addEntry(path, blob)
    }

    function listFiles(directory: string) {
        return [...entries.keys()].filter((path) =>
            path.startsWith(`${directory}/`),
        )
    }

    for (const request of await cache.keys()) {
        const path = decodeURIComponent(new URL(request.url).pathname.slice(1))
        const response = await cache.match(request)
        if (response) addEntry(path, await response.blob())
    }

    return {
        getUri: (path) => entries.get(path)?.uri ?? 'data:,',
        exists: (path) => entries.has(path),
        listFiles,
        moveIntoDocuments: async (sourceUri, path) =>
            writeBlob(path, await fetchBlob(sourceUri)),
        copy: async (sourcePath, destinationPath) =>
            writeBlob(destinationPath, getBlob(sourcePath)),
        remove: async (path) => {
            for (const filePath of [path, ...listFiles(path)]) {
                entries.delete(filePath)
                await cache.delete(toCacheKey(filePath))
            }
        },
        download: async ({ url, token, path }) => {
            if (!settings.get().isOnline)
                throw new Error(`GET ${url} failed: the preview is offline`)
            const headers = { Authorization: `Bearer ${token}` }
            await writeBlob(path, await fetchBlob(url, { headers }))
        },
        readBase64: async (path) => encodeBase64(getBlob(path)),
        writeBase64: (path, base64) => writeBlob(path, decodeBase64(base64)),
        writeText: (path, text) =>
            writeBlob(path, new Blob([text], { type: 'text/plain' })),
        appendToForm: (form, fieldName, { path, mimeType }) =>
            form.append(
                fieldName,
                new File([getBlob(path)], getFileName(path), {
                    type: mimeType,
                }),
            ),
    }
}
