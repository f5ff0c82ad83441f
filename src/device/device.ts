import type { CameraAdapter } from './camera'
import type { ConnectivityAdapter } from './connectivity'
import type { DateTimePickerAdapter } from './dateTimePicker'
import type { DocumentsAdapter } from './documents'
import type { FilesAdapter } from './files'
import type { HapticsAdapter } from './haptics'
import type { ImagesAdapter } from './images'
import type { LifecycleAdapter } from './lifecycle'
import type { LocationAdapter } from './location'
import type { MapsAdapter } from './maps'
import type { NetworkAdapter } from './network'
import type { NotificationsAdapter } from './notifications'
import type { PrintingAdapter } from './printing'
import type { QuickActionsAdapter } from './quickActions'
import type { SharingAdapter } from './sharing'
import type { SignatureAdapter } from './signature'
import type { SecureStorageAdapter, StorageAdapter } from './storage'
import type { SystemAdapter } from './system'

/** Everything the app needs from the phone. Each entry point supplies one implementation. */
export interface Device {
    readonly camera: CameraAdapter
    readonly connectivity: ConnectivityAdapter
    readonly dateTimePicker: DateTimePickerAdapter
    readonly documents: DocumentsAdapter
    readonly files: FilesAdapter
    readonly haptics: HapticsAdapter
    readonly images: ImagesAdapter
    readonly lifecycle: LifecycleAdapter
    readonly location: LocationAdapter
    readonly maps: MapsAdapter
    readonly network: NetworkAdapter
    readonly notifications: NotificationsAdapter
    readonly printing: PrintingAdapter
    readonly quickActions: QuickActionsAdapter
    readonly secureStorage: SecureStorageAdapter
    readonly sharing: SharingAdapter
    readonly signature: SignatureAdapter
    readonly storage: StorageAdapter
    readonly system: SystemAdapter
}
