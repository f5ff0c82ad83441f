import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { en, type Translations } from './locales/en'
import { es } from './locales/es'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: Translations }
    }
}

export const LANGUAGES = ['en', 'es'] as const

export type Language = (typeof LANGUAGES)[number]

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
    resources: { en: { translation: en }, es: { translation: es } },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text literally, and the PDF templates escape their own values.
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (_languages, _namespace, key) => {
        console.error(`Missing translation for key "${key}"`)
    },
})
