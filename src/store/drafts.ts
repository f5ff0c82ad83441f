import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** Values are JSON strings, because Redux freezes objects that react-hook-form goes on mutating. */
const initialState: Record<string, string | undefined> = {}

export const draftsSlice = createSlice({
    name: 'drafts',
    initialState,
    reducers: {
        draftSaved: (
            state,
            { payload }: PayloadAction<{ key: string; json: string }>,
        ) => {
            state[payload.key] = payload.json
        },
        draftCleared: (state, { payload: key }: PayloadAction<string>) => {
            state[key] = undefined
        },
    },
    selectors: {
        selectDraft: (state, key: string) => state[key],
    },
})

export const { draftSaved, draftCleared } = draftsSlice.actions

export const { selectDraft } = draftsSlice.selectors
