import { createEmitter } from '../src/utils/emitter'
import type {
    PreviewOutput,
    PreviewSettings,
    ScheduledNotification,
    SharedFile,
} from './controls'

function createState<State extends object>(initialState: State) {
    const changes = createEmitter<State>()
    let state = initialState
    return {
        get: () => state,
        subscribe: changes.addListener,
        update: (changedFields: Partial<State>) => {
            state = { ...state, ...changedFields }
            changes.emit(state)
        },
    }
}

function createPersistedState<State extends object>(
    key: string,
    defaults: State,
) {
    const storedFields = JSON.parse(
        localStorage.getItem(key) ?? '{}',
    ) as Partial<State>
    const state = createState<State>({ ...defaults, ...storedFields })
    state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)))
    return state
}

export const settings = createPersistedState<PreviewSettings>(
    'preview.settings',
    {
        position: 'onSite',
        siteId: null,
        isOnline: true,
        cameraPermission: 'granted',
        locationAccess: 'granted',
        backgroundLocationPermission: 'granted',
        notificationPermission: 'granted',
        hasExactAlarms: true,
        photoLibrary: 'drawings',
    },
)

export const alarms = createPersistedState<{
    notifications: readonly ScheduledNotification[]
}>('preview.alarms', { notifications: [] })

export const output = createState<PreviewOutput>({
    sharedFiles: [],
    sharedTexts: [],
    printedHtml: [],
    openedUrls: [],
    shownNotifications: [],
    quickActions: [],
    isTracking: false,
})

export const shareDialog = createState<{ file: SharedFile | null }>({
    file: null,
})

type OutputList = Exclude<keyof PreviewOutput, 'isTracking'>

export function appendOutput<List extends OutputList>(
    list: List,
    item: PreviewOutput[List][number],
) {
    output.update({ [list]: [...output.get()[list], item] })
}
