import { invalidateResources } from '../api/baseApi'
import { generatedApi } from '../api/generated'
import { i18n, LANGUAGES, type Language } from '../i18n/i18n'
import { preferencesChanged, selectPreferences } from '../store/preferences'
import { selectCurrentUser } from '../store/session'
import type { AppThunk } from '../store/types'
import { addResumeListener } from './session/addResumeListener'
import type { SessionService } from './session/sessionService'

/** Returns the first of the phone's languages that the app has, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
    const matches = languageTags.flatMap((tag) =>
        LANGUAGES.filter((language) => language === tag.split('-')[0]),
    )
    return matches[0] ?? 'en'
}

/** Switches the translations to the chosen language, or else to the phone's. */
export function applyLanguage(): AppThunk<Language> {
    return (_dispatch, getState, { device }) => {
        const language =
            selectPreferences(getState()).language ??
            matchLanguage(device.system.getLocaleSettings().languageTags)
        if (i18n.language !== language) void i18n.changeLanguage(language)
        return language
    }
}

/** The server writes notifications, texts and emails in the language of the user's profile. */
function syncLanguage(): AppThunk {
    return async (dispatch, getState) => {
        const language = dispatch(applyLanguage())
        if (selectCurrentUser(getState()).language === language) return

        const { data } = await dispatch(
            generatedApi.endpoints.updateMe.initiate(
                { patchedProfileRequest: { language } },
                { track: false },
            ),
        )
        if (data) dispatch(invalidateResources(['reminders']))
    }
}

/** A `language` of null follows the phone. */
export function chooseLanguage(language: Language | null): AppThunk {
    return (dispatch) => {
        dispatch(preferencesChanged({ language }))
        return dispatch(syncLanguage())
    }
}

/** Picks up a change of the phone's language, and sends a choice that was made offline. */
export const startLanguageSync: SessionService = ({ store, device }) => {
    void store.dispatch(syncLanguage())
    return addResumeListener(device, () => void store.dispatch(syncLanguage()))
}
