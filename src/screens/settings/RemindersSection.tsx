import { useTranslation } from 'react-i18next'

import type { Company, Profile } from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { SectionHeader } from '../../components/SectionHeader'
import { useDevice } from '../../context/DeviceProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import type { PermissionsProps } from './usePermissions'

function getFallbackChannels(user: Profile, company: Company) {
    const hasSms = company.is_sms_configured && user.mobile !== ''
    if (company.is_email_configured) return hasSms ? 'smsAndEmail' : 'email'
    return hasSms ? 'sms' : null
}

function useDeliveryDescription(areNotificationsAllowed: boolean): string {
    const { t } = useTranslation()
    const company = useCompany()
    const fallbackChannels = getFallbackChannels(useCurrentUser(), company)
    const channels =
        fallbackChannels && t(`settings.reminders.channels.${fallbackChannels}`)

    if (!areNotificationsAllowed) {
        return channels
            ? t('settings.reminders.byFallback', { channels })
            : t('settings.reminders.undeliverable')
    }
    return channels && company.always_send_shift_reminders
        ? t('settings.reminders.onPhoneAndByFallback', { channels })
        : t('settings.reminders.onPhone')
}

export function RemindersSection({ permissions, onChange }: PermissionsProps) {
    const { t } = useTranslation()
    const { notifications, system } = useDevice()
    const isAllowed = permissions.notifications === 'granted'
    const deliveryDescription = useDeliveryDescription(isAllowed)

    const changeNotifications = useAsyncAction(() =>
        permissions.notifications === 'undetermined'
            ? notifications.requestPermission().then(onChange)
            : system.openSettings(),
    )
    const allowExactAlarms = useAsyncAction(() =>
        notifications.requestExactAlarms().then(onChange),
    )

    return (
        <>
            <SectionHeader title={t('settings.reminders.title')} />
            <ListCard>
                <ListRow
                    leading={
                        isAllowed ? (
                            <IconAvatar icon="bell-outline" tone="success" />
                        ) : (
                            <IconAvatar
                                icon="bell-off-outline"
                                tone="warning"
                            />
                        )
                    }
                    title={t(
                        isAllowed
                            ? 'settings.reminders.notificationsOn'
                            : 'settings.reminders.turnOnNotifications',
                    )}
                    description={deliveryDescription}
                    onPress={() => changeNotifications.run()}
                />
                {isAllowed && !permissions.hasExactAlarms && (
                    <ListRow
                        leading={<IconAvatar icon="alarm" tone="warning" />}
                        title={t('settings.reminders.allowExactAlarms')}
                        description={t('settings.reminders.exactAlarmsHint')}
                        onPress={() => allowExactAlarms.run()}
                    />
                )}
            </ListCard>
        </>
    )
}
