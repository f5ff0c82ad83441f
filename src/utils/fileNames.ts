export function getFileName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1)
}

/** Replaces the characters that a path or a file URI would misread. */
export function toSafeFileName(fileName: string): string {
    return fileName.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '_').replace(/^\./, '_')
}

export function removeExtension(fileName: string): string {
    return fileName.replace(/(.)\.\w+$/, '$1')
}
