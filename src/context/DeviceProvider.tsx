import { createContext, type ReactNode } from 'react'

import type { Device } from '../device/device'
import { useRequiredContext } from './useRequiredContext'

const DeviceContext = createContext<Device | null>(null)

interface DeviceProviderProps {
    readonly device: Device
    readonly children: ReactNode
}

export function DeviceProvider({ device, children }: DeviceProviderProps) {
    return <DeviceContext value={device}>{children}</DeviceContext>
}

export function useDevice(): Device {
    return useRequiredContext(DeviceContext, 'DeviceProvider')
}
