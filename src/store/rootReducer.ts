import { combineSlices } from '@reduxjs/toolkit'

import { baseApi } from '../api/baseApi'
import { connectivitySlice } from './connectivity'
import { draftsSlice } from './drafts'
import { preferencesSlice } from './preferences'
import { sessionSlice } from './session'
import { syncQueueSlice } from './syncQueue/slice'
import { trackingSlice } from './tracking'

export const rootReducer = combineSlices(
    baseApi,
    connectivitySlice,
    draftsSlice,
    preferencesSlice,
    sessionSlice,
    syncQueueSlice,
    trackingSlice,
)
