import { useTranslation } from 'react-i18next'

import type { Tone } from '../theme/tones'
import { useAsyncAction } from './useAsyncAction'
import { useCompany } from './useCompany'
import { useCurrentUser } from './useCurrentUser'
import { useNotificationAccess } from './useNotificationAccess'

interface ReminderDelivery {
    /** Empty until the permission has been read. */
    readonly description: string
    readonly tone: Tone
    readonly fixAction?: {
        readonly label: string
        readonly onPress: () => void
    }
}

function getFallback(hasSms: boolean, hasEmail: boolean) {
    if (hasSms) {
        return hasEmail ? 'smsAndEmail' : 'sms'
    }
    return hasEmail ? 'email' : 'none'
}

/** Says which way reminders will arrive, and how to make them arrive on this phone and on time. */
export function useReminderDelivery(): ReminderDelivery {
    const { t } = useTranslation()
    const company = useCompany()
    const { mobile } = useCurrentUser()
    const { access, requestAccess } = useNotificationAccess()
    const { run: onPress } = useAsyncAction(requestAccess)
    const fallback = getFallback(
        company.is_sms_configured && mobile !== '',
        company.is_email_configured,
    )

    if (access === undefined) {
        return { description: '', tone: 'secondary' }
    }
    if (access.permission !== 'granted') {
        const label = t(
            access.permission === 'denied'
                ? 'reminders.openSettings'
                : 'reminders.turnOn',
        )
        return {
            description: t(`reminders.fallback.${fallback}`),
            tone: fallback === 'none' ? 'error' : 'warning',
            fixAction: { label, onPress },
        }
    }
    if (!access.hasExactAlarms) {
        return {
            description: t('reminders.inexact'),
            tone: 'warning',
            fixAction: { label: t('reminders.allowAlarms'), onPress },
        }
    }
    const hasShiftCopies =
        company.always_send_shift_reminders && fallback !== 'none'
    return {
        description: t(
            hasShiftCopies
                ? `reminders.shiftCopies.${fallback}`
                : 'reminders.onPhone',
        ),
        tone: 'success',
    }
}
