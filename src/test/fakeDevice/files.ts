import type { FilesAdapter } from '../../device/files'

export interface FakeFilesAdapter extends FilesAdapter {
    /** Content by path. A moved or downloaded file contains its source URI. */
    readonly contents: Map<string, string>
}

export function createFakeFiles(): FakeFilesAdapter {
    const contents = new Map<string, string>()

    function readFile(path: string) {
        const content = contents.get(path)
        return content === undefined
            ? Promise.reject(new Error(`No file at path "${path}"`))
            : Promise.resolve(content)
    }

    // The write completes asynchronously, as on a phone, so that a missing await fails.
    async function writeFile(path: string, content: string) {
        await Promise.resolve()
        contents.set(path, content)
    }

    function listFiles(directory: string) {
        return [...contents.keys()].filter((path) =>
            path.startsWith(`${directory}/`),
        )
    }

    return {
        contents,
        getUri: (path) => `file:///documents/${path}`,
        exists: (path) => contents.has(path),
        listFiles,
        moveIntoDocuments: (sourceUri, path) => writeFile(path, sourceUri),
        copy: async (sourcePath, destinationPath) =>
            writeFile(destinationPath, await readFile(sourcePath)),
        remove: (path) => {
            if (!contents.delete(path)) {
                listFiles(path).forEach((filePath) => contents.delete(filePath))
            }
            return Promise.resolve()
        },
        download: ({ url, path }) => writeFile(path, url),
        readBase64: async (path) => btoa(await readFile(path)),
        writeBase64: (path, base64) => writeFile(path, atob(base64)),
        writeText: writeFile,
        appendToForm: (form, fieldName, file) =>
            form.append(fieldName, file.path),
    }
}
