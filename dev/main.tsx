import { registerRootComponent } from 'expo'
import { createRoot } from 'react-dom/client'
import { Provider } from 'react-redux'

import { AppRoot } from '../src/AppRoot'
import { registerBackgroundTasks } from '../src/services/backgroundTasks'
import { createStore } from '../src/store/store'
import type { Coordinates } from '../src/utils/geofence'
import { createPreviewDevice } from './device/createPreviewDevice'
import './device/standIns.css'
import { loadRoboto } from './fonts'
import { createPanelContainer, mountFrame, needsFrame } from './frame'
import { Panel } from './panel/Panel'
import './panel/panel.css'
import { selectReferenceSite } from './referenceSite'

async function startPreview() {
    const getSite = (): Coordinates => selectReferenceSite(store.getState())
    const [{ device, controls }] = await Promise.all([
        createPreviewDevice(getSite),
        loadRoboto(),
    ])
    const store = createStore(device)
    registerBackgroundTasks({ store, device })
    window.preview = controls

    registerRootComponent(function PreviewApp() {
        return <AppRoot device={device} store={store} />
    })

    if (localStorage.getItem('preview.isPanelHidden') !== 'true') {
        createRoot(createPanelContainer()).render(
            <Provider store={store}>
                <Panel />
            </Provider>,
        )
    }
}

if (needsFrame) {
    mountFrame()
} else {
    void startPreview()
}
