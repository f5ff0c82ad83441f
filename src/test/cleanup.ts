type Cleanup = () => void | Promise<void>

const cleanups: Cleanup[] = []

/** Runs `cleanup` after the current test. Cleanups run in reverse order of registration. */
export function addCleanup(cleanup: Cleanup): void {
    cleanups.unshift(cleanup)
}

export async function runCleanups(): Promise<void> {
    for (const cleanup of cleanups.splice(0)) {
        await cleanup()
    }
}
