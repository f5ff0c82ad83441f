import type { LocationAccess } from '../src/device/location'
import type { LocalNotification } from '../src/device/notifications'
import type { QuickAction } from '../src/device/quickActions'
import type { Coordinates, PermissionStatus } from '../src/device/types'

export interface ExactPosition extends Coordinates {
    readonly accuracy_m?: number
    readonly is_mocked?: boolean
}

/** The state of the simulated phone, which survives a reload. */
export interface PreviewSettings {
    /** `onSite` and `away` are 20 m and 500 m from the site. */
    readonly position: 'onSite' | 'away' | 'noFix' | ExactPosition
    /** Null selects the site of the open entry or the next shift. */
    readonly siteId: string | null
    readonly isOnline: boolean
    readonly cameraPermission: PermissionStatus
    readonly locationAccess: LocationAccess
    readonly backgroundLocationPermission: PermissionStatus
    readonly notificationPermission: PermissionStatus
    readonly hasExactAlarms: boolean
    readonly photoLibrary: 'drawings' | 'computer'
}

export interface SharedFile {
    readonly name: string
    readonly mimeType: string
    readonly url: string
}

export interface ScheduledNotification extends LocalNotification {
    readonly at: string
}

/** What the app has handed to the simulated phone since the page loaded. */
export interface PreviewOutput {
    readonly sharedFiles: readonly SharedFile[]
    readonly sharedTexts: readonly string[]
    readonly printedHtml: readonly string[]
    /** The system settings appear as `app-settings:`. */
    readonly openedUrls: readonly string[]
    readonly shownNotifications: readonly LocalNotification[]
    readonly quickActions: readonly QuickAction[]
    readonly isTracking: boolean
}

/** Drives the stand-ins. The panel calls it directly, and Playwright as `window.preview`. */
export interface PreviewControls {
    readonly updateSettings: (changes: Partial<PreviewSettings>) => void
    readonly getOutput: () => PreviewOutput
    readonly getScheduledNotifications: () => readonly ScheduledNotification[]
    /** Delivers the current position to the background task, if tracking is on. */
    readonly emitBackgroundReading: (timestamp: number) => Promise<void>
    readonly tapNotification: (notification: LocalNotification) => void
    readonly pressQuickAction: (action: QuickAction) => void
}

declare global {
    interface Window {
        preview: PreviewControls
    }
}
