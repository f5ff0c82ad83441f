import type { StoredFile } from './types'

/** Both functions also resolve on cancellation, so neither confirms delivery. */
export interface SharingAdapter {
    /** The recipient sees the last segment of `file.path` as the filename. */
    readonly shareFile: (file: StoredFile) => Promise<void>
    readonly shareText: (text: string) => Promise<void>
}
