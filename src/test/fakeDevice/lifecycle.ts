import { jest } from '@jest/globals'

import type { LifecycleAdapter } from '../../device/lifecycle'
import { createEmitter } from '../../utils/emitter'

export interface FakeLifecycleAdapter extends LifecycleAdapter {
    readonly setForeground: (isForeground: boolean) => void
    readonly emitWakeUp: () => Promise<void>
}

export function createFakeLifecycle(): FakeLifecycleAdapter {
    const changes = createEmitter<boolean>()
    let isForeground = true
    let wakeUpHandler: (() => Promise<void>) | undefined
    return {
        isForeground: () => isForeground,
        addForegroundListener: changes.addListener,
        hideSplash: jest.fn(),
        setWakeUpHandler: (handler) => {
            wakeUpHandler = handler
        },
        setForeground: (value) => {
            isForeground = value
            changes.emit(value)
        },
        emitWakeUp: async () => {
            await wakeUpHandler?.()
        },
    }
}
