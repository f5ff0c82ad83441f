import { useTranslation } from 'react-i18next'

import { useDevice } from '../context/DeviceProvider'
import { createFormatters, type Formatters } from '../i18n/formatters'
import { useCompany } from './useCompany'

export function useFormatters(): Formatters {
    const { i18n } = useTranslation()
    const { timezone } = useCompany()
    const { system } = useDevice()

    return createFormatters({
        language: i18n.language,
        timeZone: timezone,
        uses24HourClock: system.getLocaleSettings().uses24HourClock,
    })
}
