export interface Mutex {
    /** Runs `task` after every earlier task has settled. Not reentrant. */
    readonly runExclusive: <Result>(
        task: () => Promise<Result>,
    ) => Promise<Result>
}

export function createMutex(): Mutex {
    let lastTask: Promise<unknown> = Promise.resolve()
    return {
        runExclusive: (task) => {
            const result = lastTask.then(task, task)
            lastTask = result
            return result
        },
    }
}
