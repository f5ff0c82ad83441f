import { useState } from 'react'

import { draftCleared, draftSaved, selectDraft } from '../store/drafts'
import { useAppStore } from '../store/hooks'
import { useCurrentUser } from './useCurrentUser'

interface Draft<Values> {
    /** The values that were stored when the form mounted. */
    readonly initialDraft: Values | undefined
    readonly saveDraft: (values: Values) => void
    readonly clearDraft: () => void
}

/** Keeps the current user's unsubmitted form values across restarts. `Values` must be plain JSON. */
export function useDraft<Values>(formName: string): Draft<Values> {
    const store = useAppStore()
    const key = `${useCurrentUser().id}/${formName}`
    const [initialDraft] = useState(() => {
        const json = selectDraft(store.getState(), key)
        return json === undefined ? undefined : (JSON.parse(json) as Values)
    })

    return {
        initialDraft,
        saveDraft: (values) => {
            store.dispatch(draftSaved({ key, json: JSON.stringify(values) }))
        },
        clearDraft: () => {
            store.dispatch(draftCleared(key))
        },
    }
}
