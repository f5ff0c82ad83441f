import { selectClockState } from '../../src/store/clockState'
import { useAppDispatch, useAppSelector } from '../../src/store/hooks'
import { sitesQuery } from '../../src/store/offline/clocking'
import { sampleTaken } from '../../src/store/tracking'
import type { AppThunk } from '../../src/store/types'
import { output } from '../state'
import { SettingChoice } from './SettingChoice'
import { usePreviewState } from './usePreviewState'

const PERMISSION_VALUES = {
    Allowed: 'granted',
    Ask: 'undetermined',
    Denied: 'denied',
} as const

/** Resets the time of the last sample first, so that the app need not wait 5 minutes. */
function emitSampleNow(): AppThunk {
    return async (dispatch, getState) => {
        const in_event_id = selectClockState(getState())?.in_event_id
        if (!in_event_id) return
        dispatch(sampleTaken({ in_event_id, timestamp: 0, presence: null }))
        await window.preview.emitBackgroundReading(Date.now())
    }
}

export function PhoneControls() {
    const dispatch = useAppDispatch()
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
                    onClick={() => void dispatch(emitSampleNow())}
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
