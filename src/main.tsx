import './polyfills'

import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'

import { AppRoot } from './AppRoot'
import { createNativeDevice } from './device/native/createNativeDevice'
import { registerBackgroundTasks } from './services/backgroundTasks'
import { createStore } from './store/store'

const device = createNativeDevice()
const store = createStore(device)

function App() {
    return <AppRoot device={device} store={store} />
}

void preventAutoHideAsync()
registerBackgroundTasks({ store, device })
registerRootComponent(App)
