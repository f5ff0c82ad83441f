import type { AppStore } from '../store/store'
import type { SessionContext, SessionService } from './session/sessionService'

/** The directories of files that wait in a form or in the sync queue. */
const UNSENT_FILE_DIRECTORIES = ['photos', 'signatures', 'reports', 'uploads']

const cleanedStores = new WeakSet<AppStore>()

/**
 * Deletes the files whose path is in no draft or queue item of any user. Stored values are
 * searched as text, so an item that this version cannot parse keeps its files too.
 */
export async function removeUnusedFiles({
    store,
    device: { files, storage },
}: SessionContext): Promise<void> {
    // Both are read before the first await: a form can then add a file or submit its draft.
    const paths = UNSENT_FILE_DIRECTORIES.flatMap((directory) =>
        files.listFiles(directory),
    )
    const draftsJson = JSON.stringify(store.getState().drafts)
    if (paths.length === 0) {
        return
    }

    const entries = await storage.multiGet(await storage.getAllKeys())
    const values = [draftsJson, ...entries.map(([, value]) => value)]
    // A null value was not read, so it could contain any path.
    const unusedPaths = paths.filter((path) =>
        values.every((value) => value !== null && !value.includes(path)),
    )
    await Promise.all(unusedPaths.map(files.remove))
}

/** Runs only in the first session of a process, when no screen can hold a file in memory. */
export const startUnusedFileCleanup: SessionService = (context) => {
    if (!cleanedStores.has(context.store)) {
        cleanedStores.add(context.store)
        removeUnusedFiles(context).catch((error: unknown) =>
            console.warn('Unused file cleanup failed', error),
        )
    }
    return () => undefined
}
