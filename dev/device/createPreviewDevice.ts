import type { Device } from '../../src/device/device'
import { createEmitter } from '../../src/utils/emitter'
import type { Coordinates } from '../../src/utils/geofence'
import { getFileName } from '../../src/utils/fileNames'
import type { PreviewControls, PreviewSettings } from '../controls'
import { alarms, appendOutput, output, settings, shareDialog } from '../state'
import { fakeCamera } from './camera'
import { fakeDocuments } from './documents'
import FakeDateTimePicker from './FakeDateTimePicker'
import FakeMapView from './FakeMapView'
import FakeSignaturePad from './FakeSignaturePad'
import { createFakeFiles } from './files'
import { fakeImages } from './images'
import { createFakeLocation } from './location'
import { fakeNetwork } from './network'
import { createFakeNotifications, tapNotification } from './notifications'
import { fakePrinting } from './printing'
import { createFakeStorage } from './storage'
import { fakeSystem } from './system'

const SYSTEM_SETTING_NAMES: readonly (keyof PreviewSettings)[] = [
    'cameraPermission',
    'locationAccess',
    'backgroundLocationPermission',
    'notificationPermission',
    'hasExactAlarms',
]

/** `getSite` returns the centre that the `onSite` and `away` positions refer to. */
export async function createPreviewDevice(getSite: () => Coordinates) {
    const files = await createFakeFiles()
    const location = createFakeLocation(getSite)
    const connectivityChanges = createEmitter<boolean>()
    const foregroundChanges = createEmitter<boolean>()
    const quickActionPresses = createEmitter<string>()
    document.addEventListener('visibilitychange', () =>
        foregroundChanges.emit(!document.hidden),
    )

    const device: Device = {
        camera: fakeCamera,
        connectivity: {
            addListener: (listener) => {
                listener(settings.get().isOnline)
                return connectivityChanges.addListener(listener)
            },
        },
        dateTimePicker: { DateTimePicker: FakeDateTimePicker },
        documents: fakeDocuments,
        files,
        haptics: { play: () => undefined },
        images: fakeImages,
        lifecycle: {
            isForeground: () => !document.hidden,
            addForegroundListener: foregroundChanges.addListener,
            hideSplash: () => undefined,
            setWakeUpHandler: () => undefined,
        },
        location,
        maps: { MapView: FakeMapView },
        network: fakeNetwork,
        notifications: createFakeNotifications(),
        printing: fakePrinting,
        quickActions: {
            setActions: (quickActions) => {
                output.update({ quickActions })
                return Promise.resolve()
            },
            addListener: quickActionPresses.addListener,
        },
        secureStorage: createFakeStorage('secureStorage.'),
        sharing: {
            shareFile: ({ path, mimeType }) => {
                const file = {
                    name: getFileName(path),
                    mimeType,
                    url: files.getUri(path),
                }
                appendOutput('sharedFiles', file)
                shareDialog.update({ file })
                return Promise.resolve()
            },
            shareText: (text) => {
                appendOutput('sharedTexts', text)
                return Promise.resolve()
            },
        },
        signature: { SignaturePad: FakeSignaturePad },
        storage: createFakeStorage('storage.'),
        system: fakeSystem,
    }

    const controls: PreviewControls = {
        updateSettings: (changes) => {
            settings.update(changes)
            if (changes.isOnline !== undefined)
                connectivityChanges.emit(changes.isOnline)
            // On a phone, the user leaves the app to change a system setting and then returns.
            if (SYSTEM_SETTING_NAMES.some((name) => name in changes)) {
                foregroundChanges.emit(true)
            }
        },
        getOutput: output.get,
        getScheduledNotifications: () => alarms.get().notifications,
        emitBackgroundReading: location.emitBackgroundReading,
        tapNotification,
        pressQuickAction: ({ deep_link }) => quickActionPresses.emit(deep_link),
    }

    return { device, controls }
}
