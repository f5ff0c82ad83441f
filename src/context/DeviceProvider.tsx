import { createContext, use, type ReactNode } from 'react'

import type { Device } from '../device/device'

const DeviceContext = createContext<Device | null>(null)

interface DeviceProviderProps {
    readonly device: Device
    readonly children: ReactNode
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
    return <DeviceContext value={device}>{children}</DeviceContext>
}

export function useDevice(): Device {
    const device = use(DeviceContext)
    if (!device) {
        throw new Error('useDevice must be called inside DeviceProvider')
    }
    return device
}
