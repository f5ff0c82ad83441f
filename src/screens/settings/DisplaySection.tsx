import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { ChoiceRow } from '../../components/ChoiceRow'
import { IconAvatar } from '../../components/IconAvatar'
import { SwitchRow } from '../../components/SwitchRow'
import { useDevice } from '../../context/DeviceProvider'
import type { ColorScheme } from '../../device/system'
import { LANGUAGES, type Language } from '../../i18n/i18n'
import { chooseLanguage } from '../../services/language'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { preferencesChanged, selectPreferences } from '../../store/preferences'

export function DisplaySection() {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const preferences = useAppSelector(selectPreferences)
    const hasWallpaperColors =
        useDevice().system.getWallpaperColors('light') !== null
    const systemOption = { value: null, label: t('settings.sameAsPhone') }

    return (
        <ListCard>
            <ChoiceRow<Language | null>
                icon="translate"
                title={t('settings.language')}
                options={[
                    systemOption,
                    ...LANGUAGES.map((language) => ({
                        value: language,
                        label: t('settings.languageName', { lng: language }),
                    })),
                ]}
                value={preferences.language}
                onChange={(language) => void dispatch(chooseLanguage(language))}
            />
            <ChoiceRow<ColorScheme | null>
                icon="theme-light-dark"
                title={t('settings.appearance.title')}
                options={[
                    systemOption,
                    { value: 'light', label: t('settings.appearance.light') },
                    { value: 'dark', label: t('settings.appearance.dark') },
                ]}
                value={preferences.colorScheme}
                onChange={(colorScheme) =>
                    dispatch(preferencesChanged({ colorScheme }))
                }
            />
            {hasWallpaperColors && (
                <SwitchRow
                    leading={<IconAvatar icon="palette-outline" />}
                    label={t('settings.appearance.wallpaper')}
                    description={t('settings.appearance.wallpaperHint')}
                    value={preferences.usesWallpaperColors}
                    onChange={(usesWallpaperColors) =>
                        dispatch(preferencesChanged({ usesWallpaperColors }))
                    }
                />
            )}
        </ListCard>
    )
}
