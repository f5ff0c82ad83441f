import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import { getFileName } from '../../utils/fileNames'
import type { DownloadRequest, FilesAdapter } from '../files'

export function getDocumentFile(path: string): File {
    return new File(Paths.document, path)
}

function prepareDestination(path: string): File {
    const file = getDocumentFile(path)
    file.parentDirectory.create({ intermediates: true, idempotent: true })
    return file
}

function listFiles(directoryPath: string): string[] {
    const directory = new Directory(Paths.document, directoryPath)
    if (!directory.exists) return []

    return directory.list().flatMap((entry) => {
        const path = `${directoryPath}/${entry.name}`
        return entry instanceof Directory ? listFiles(path) : [path]
    })
}

function deleteEntry(path: string): void {
    const uri = Paths.join(Paths.document, path)
    const { exists, isDirectory } = Paths.info(uri)
    if (!exists) return

    const entry = isDirectory ? new Directory(uri) : new File(uri)
    entry.delete()
}

async function moveIntoDocuments(
    sourceUri: string,
    path: string,
): Promise<void> {
    await new File(sourceUri).move(prepareDestination(path), {
        overwrite: true,
    })
}

async function downloadFile({
    url,
    token,
    path,
}: DownloadRequest): Promise<void> {
    // An interrupted download can leave a partial file, which must never appear at path.
    const temporaryFile = await File.downloadFileAsync(
        url,
        new File(Paths.cache, randomUUID()),
        {
            headers: { Authorization: `Bearer ${token}` },
        },
    )
    await moveIntoDocuments(temporaryFile.uri, path)
}

export const nativeFiles: FilesAdapter = {
    getUri: (path) => getDocumentFile(path).uri,
    exists: (path) => getDocumentFile(path).exists,
    listFiles,
    moveIntoDocuments,
    copy: async (sourcePath, destinationPath) => {
        await getDocumentFile(sourcePath).copy(
            prepareDestination(destinationPath),
            { overwrite: true },
        )
    },
    remove: (path) => Promise.resolve(path).then(deleteEntry),
    download: downloadFile,
    readBase64: (path) => getDocumentFile(path).base64(),
    writeBase64: async (path, base64) => {
        await prepareDestination(path).write(base64, { encoding: 'base64' })
    },
    writeText: async (path, text) => {
        await prepareDestination(path).write(text)
    },
    appendToForm: (form, fieldName, { path, mimeType }) => {
        // React Native's XMLHttpRequest streams this kind of part from disk; the DOM types lack it.
        const part: unknown = {
            uri: getDocumentFile(path).uri,
            name: getFileName(path),
            type: mimeType,
        }
        form.append(fieldName, part as Blob)
    },
}
