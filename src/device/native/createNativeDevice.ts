import AsyncStorage from '@react-native-async-storage/async-storage'

import type { Device } from '../device'
import { nativeCamera } from './camera'
import { createNativeConnectivity } from './connectivity'
import { nativeDocuments } from './documents'
import { nativeFiles } from './files'
import { nativeHaptics } from './haptics'
import { nativeImages } from './images'
import { nativeLifecycle } from './lifecycle'
import { nativeLocation } from './location'
import { createNativeMaps } from './maps'
import NativeDateTimePicker from './NativeDateTimePicker'
import NativeSignaturePad from './NativeSignaturePad'
import { createNativeNetwork } from './network'
import { nativeNotifications } from './notifications'
import { nativePrinting } from './printing'
import { createNativeQuickActions } from './quickActions'
import { nativeSecureStorage } from './secureStorage'
import { createNativeSharing } from './sharing'
import { nativeSystem } from './system'

export function createNativeDevice(): Device {
    const network = createNativeNetwork()
    return {
        camera: nativeCamera,
        connectivity: createNativeConnectivity(network.apiBaseUrl),
        dateTimePicker: { DateTimePicker: NativeDateTimePicker },
        documents: nativeDocuments,
        files: nativeFiles,
        haptics: nativeHaptics,
        images: nativeImages,
        lifecycle: nativeLifecycle,
        location: nativeLocation,
        maps: createNativeMaps(),
        network,
        notifications: nativeNotifications,
        printing: nativePrinting,
        quickActions: createNativeQuickActions(),
        secureStorage: nativeSecureStorage,
        sharing: createNativeSharing(),
        signature: { SignaturePad: NativeSignaturePad },
        storage: AsyncStorage,
        system: nativeSystem,
    }
}
