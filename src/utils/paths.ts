export function getFilename(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1)
}
