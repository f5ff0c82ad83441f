import { useAppSelector } from '../../src/store/hooks'
import { sitesQuery } from '../../src/store/offline/clocking'
import { output } from '../state'
import { SettingChoice } from './SettingChoice'
import { usePreviewState } from './usePreviewState'

const PERMISSION_VALUES = {
    Allowed: 'granted',
    Ask: 'undetermined',
    Denied: 'denied',
} as const

export function PhoneControls() {
    const sites = useAppSelector(sitesQuery.selectData) ?? []
    const { isTracking, quickActions } = usePreviewState(output)

    return (
        <section>
            <h2>Phone</h2>
            <SettingChoice
                name="isOnline"
                label="Network"
                valuesByLabel={{ Online: true, Offline: false }}
            />
            <SettingChoice
                name="position"
                label="Position"
                valuesByLabel={{
                    'On site': 'onSite',
                    '500 m away': 'away',
                    'No fix': 'noFix',
                }}
            />
            <SettingChoice
                name="siteId"
                label="Site"
                valuesByLabel={{
                    'Current or next shift': null,
                    ...Object.fromEntries(
                        sites.map(({ id, name }) => [name, id]),
                    ),
                }}
            />
            <SettingChoice
                name="photoLibrary"
                label="Photo library"
                valuesByLabel={{
                    Drawings: 'drawings',
                    'This computer': 'computer',
                }}
            />
            <div className="buttons">
                <button
                    disabled={!isTracking}
                    title="Available while clocked in"
                    onClick={() =>
                        void window.preview.emitBackgroundReading(Date.now())
                    }
                >
                    Emit background sample
                </button>
                <button onClick={() => location.reload()}>Restart app</button>
                {quickActions.map((action) => (
                    <button
                        key={action.id}
                        onClick={() => window.preview.pressQuickAction(action)}
                    >
                        Launcher shortcut: {action.title}
                    </button>
                ))}
            </div>
        </section>
    )
}

export function PermissionControls() {
    return (
        <section>
            <h2>Permissions</h2>
            <SettingChoice
                name="cameraPermission"
                label="Camera"
                valuesByLabel={PERMISSION_VALUES}
            />
            <SettingChoice
                name="locationAccess"
                label="Location"
                valuesByLabel={{
                    ...PERMISSION_VALUES,
                    Approximate: 'approximate',
                    'Switched off': 'servicesOff',
                }}
            />
            <SettingChoice
                name="backgroundLocationPermission"
                label="In background"
                valuesByLabel={PERMISSION_VALUES}
            />
            <SettingChoice
                name="notificationPermission"
                label="Notifications"
                valuesByLabel={PERMISSION_VALUES}
            />
            <SettingChoice
                name="hasExactAlarms"
                label="Exact alarms"
                valuesByLabel={{ Allowed: true, Denied: false }}
            />
        </section>
    )
}
