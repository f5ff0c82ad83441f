import { jest } from '@jest/globals'

import type { Device } from '../../device/device'
import type { DocumentsAdapter } from '../../device/documents'
import type { HapticsAdapter } from '../../device/haptics'
import type { ImagesAdapter } from '../../device/images'
import type { MapsAdapter } from '../../device/maps'
import type { PrintingAdapter } from '../../device/printing'
import type { QuickActionsAdapter } from '../../device/quickActions'
import type { SharingAdapter } from '../../device/sharing'
import type { SystemAdapter } from '../../device/system'

import { createEmitter } from '../../utils/emitter'
import { createFakeCamera } from './camera'
import { createFakeConnectivity } from './connectivity'
import { createFakeFiles } from './files'
import { createFakeLifecycle } from './lifecycle'
import { createFakeLocation } from './location'
import { createFakeNetwork } from './network'
import { createFakeNotifications } from './notifications'
import { createFakeStorage } from './storage'
import {
    FAKE_PHOTO,
    FakeDateTimePicker,
    FakeDocumentView,
    FakeMapView,
    FakeSignaturePad,
} from './views'

export { FAKE_PHOTO, FAKE_PICKED_COORDINATES } from './views'

export type FakeDevice = ReturnType<typeof createFakeDevice>

/**
 * Returns an online phone at (60, 10) with every permission granted. Stateful
 * adapters expose their state as properties; the others are Jest mocks.
 */
export function createFakeDevice() {
    const quickActionPresses = createEmitter<string>()
    const quickActions = {
        setActions: jest
            .fn<QuickActionsAdapter['setActions']>()
            .mockResolvedValue(),
        addListener: quickActionPresses.addListener,
        emitPress: quickActionPresses.emit,
    }
    const maps: { MapView: MapsAdapter['MapView'] } = { MapView: FakeMapView }

    return {
        camera: createFakeCamera(),
        connectivity: createFakeConnectivity(),
        dateTimePicker: { DateTimePicker: FakeDateTimePicker },
        documents: {
            pickDocument: jest
                .fn<DocumentsAdapter['pickDocument']>()
                .mockResolvedValue(null),
            canRender: jest.fn<DocumentsAdapter['canRender']>(() => true),
            DocumentView: FakeDocumentView,
            openPreview: jest
                .fn<DocumentsAdapter['openPreview']>()
                .mockResolvedValue(true),
        },
        files: createFakeFiles(),
        haptics: { play: jest.fn<HapticsAdapter['play']>() },
        images: {
            pickFromLibrary: jest
                .fn<ImagesAdapter['pickFromLibrary']>()
                .mockResolvedValue([FAKE_PHOTO]),
            pickFromCamera: jest
                .fn<ImagesAdapter['pickFromCamera']>()
                .mockResolvedValue([FAKE_PHOTO]),
            getPendingImages: jest
                .fn<ImagesAdapter['getPendingImages']>()
                .mockResolvedValue([]),
            resizeToJpeg: jest.fn<ImagesAdapter['resizeToJpeg']>(
                (_uri, { maxEdgePx }) =>
                    Promise.resolve({
                        uri: 'file:///cache/resized.jpg',
                        width: maxEdgePx,
                        height: maxEdgePx,
                        sizeBytes: 80_000,
                    }),
            ),
        },
        lifecycle: createFakeLifecycle(),
        location: createFakeLocation(),
        maps,
        network: createFakeNetwork(),
        notifications: createFakeNotifications(),
        printing: {
            printToPdf: jest
                .fn<PrintingAdapter['printToPdf']>()
                .mockResolvedValue('file:///cache/printed.pdf'),
        },
        quickActions,
        secureStorage: createFakeStorage(),
        sharing: {
            shareFile: jest
                .fn<SharingAdapter['shareFile']>()
                .mockResolvedValue(),
            shareText: jest
                .fn<SharingAdapter['shareText']>()
                .mockResolvedValue(),
        },
        signature: { SignaturePad: FakeSignaturePad },
        storage: createFakeStorage(),
        system: {
            appVersion: '1.0.0',
            getLocaleSettings: jest
                .fn<SystemAdapter['getLocaleSettings']>()
                .mockReturnValue({
                    languageTags: ['en-US'],
                    uses24HourClock: false,
                }),
            getWallpaperColors: jest.fn<SystemAdapter['getWallpaperColors']>(
                () => null,
            ),
            setColorScheme: jest.fn<SystemAdapter['setColorScheme']>(),
            openSettings: jest
                .fn<SystemAdapter['openSettings']>()
                .mockResolvedValue(),
            openLocationSettings: jest
                .fn<SystemAdapter['openLocationSettings']>()
                .mockResolvedValue(),
            openUrl: jest.fn<SystemAdapter['openUrl']>().mockResolvedValue(),
        },
    } satisfies Device
}
