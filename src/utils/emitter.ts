export interface Emitter<Value> {
    readonly addListener: (listener: (value: Value) => void) => () => void
    readonly emit: (value: Value) => void
    readonly getListenerCount: () => number
}

export function createEmitter<Value>(): Emitter<Value> {
    const listeners = new Set<(value: Value) => void>()
    return {
        addListener: (listener) => {
            listeners.add(listener)
            return () => {
                listeners.delete(listener)
            }
        },
        emit: (value) => listeners.forEach((listener) => listener(value)),
        getListenerCount: () => listeners.size,
    }
}
