import { registerRootComponent } from 'expo'
import { createRoot } from 'react-dom/client'
import { Provider } from 'react-redux'

import { AppRoot } from '../src/AppRoot'
import { registerBackgroundTasks } from '../src/services/backgroundTasks'
import { hydrateStore } from '../src/services/session/hydrateStore'
import { createStore } from '../src/store/store'
import { disclosureAccepted } from '../src/store/tracking'
import type { Coordinates } from '../src/utils/geofence'
import { createPreviewDevice } from './device/createPreviewDevice'
import './device/standIns.css'
import { loadRoboto } from './fonts'
import { createPanelContainer, mountFrame, needsFrame } from './frame'
import { Panel } from './panel/Panel'
import './panel/panel.css'
import { ShareDialog } from './panel/ShareDialog'
import { selectReferenceSite } from './referenceSite'

async function startPreview() {
    const getSite = (): Coordinates => selectReferenceSite(store.getState())
    const [{ device, controls }] = await Promise.all([
        createPreviewDevice(getSite),
        loadRoboto(),
    ])
    const store = createStore(device)
    registerBackgroundTasks({ store, device })
    // The simulated phone starts with its permissions granted. Setting Location to Ask shows the disclosure.
    await store.dispatch(hydrateStore())
    store.dispatch(disclosureAccepted())
    window.preview = controls

    registerRootComponent(function PreviewApp() {
        return <AppRoot device={device} store={store} />
    })

    if (localStorage.getItem('preview.isPanelHidden') !== 'true') {
        createRoot(createPanelContainer()).render(
            <Provider store={store}>
                <Panel />
                <ShareDialog />
            </Provider>,
        )
    }
}

if (needsFrame) {
    mountFrame()
} else {
    void startPreview()
}
