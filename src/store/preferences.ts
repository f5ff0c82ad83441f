import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { ColorScheme } from '../device/system'
import type { Language } from '../i18n/i18n'

/** Settings of this phone, whoever is signed in. Null follows the system. */
export interface Preferences {
    readonly colorScheme: ColorScheme | null
    readonly language: Language | null
    readonly usesWallpaperColors: boolean
}

const initialState: Preferences = {
    colorScheme: null,
    language: null,
    usesWallpaperColors: false,
}

export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState,
    reducers: {
        preferencesChanged: (
            state,
            { payload }: PayloadAction<Partial<Preferences>>,
        ) => ({ ...state, ...payload }),
    },
    selectors: {
        selectPreferences: (state) => state,
    },
})

export const { preferencesChanged } = preferencesSlice.actions

export const { selectPreferences } = preferencesSlice.selectors
