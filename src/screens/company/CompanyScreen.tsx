import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { NameSheet } from '../../components/NameSheet'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { SectionHeader } from '../../components/SectionHeader'
import { SwitchRow } from '../../components/SwitchRow'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useFormatters } from '../../hooks/useFormatters'
import { listWeekdays } from '../../utils/dates'
import { ChoiceRow } from '../../components/ChoiceRow'
import { TimezoneRow } from './TimezoneRow'
import { useCompanyUpdate } from './useCompanyUpdate'

const LATE_GRACE_MINUTES = [0, 2, 5, 10, 15, 20, 30]

export default function CompanyScreen() {
    const { t } = useTranslation()
    const { formatWeekday } = useFormatters()
    const company = useCompany()
    const updateCompany = useCompanyUpdate()
    const saveSetting = useAsyncAction(updateCompany).run
    const nameSheet = useDisclosure()
    const graceMinutes = new Set([
        ...LATE_GRACE_MINUTES,
        company.late_grace_min,
    ])

    return (
        <Screen title={t('company.title')}>
            <ScrollContent>
                <SectionHeader title={t('company.general')} />
                <ListCard>
                    <ListRow
                        title={t('company.name')}
                        description={company.name}
                        leading={<IconAvatar icon="domain" />}
                        onPress={nameSheet.open}
                    />
                    <TimezoneRow />
                    <ChoiceRow
                        icon="calendar-week"
                        title={t('company.firstWeekday')}
                        options={listWeekdays(0).map((weekday) => ({
                            value: weekday,
                            label: formatWeekday(weekday, 'long'),
                        }))}
                        value={company.first_weekday}
                        onChange={(first_weekday) =>
                            saveSetting({ first_weekday })
                        }
                    />
                </ListCard>
                <SectionHeader title={t('company.shifts')} />
                <ListCard>
                    <ChoiceRow
                        icon="clock-alert-outline"
                        title={t('company.lateGrace')}
                        options={[...graceMinutes].map((count) => ({
                            value: count,
                            label: t('company.graceMinutes', { count }),
                        }))}
                        value={company.late_grace_min}
                        onChange={(late_grace_min) =>
                            saveSetting({ late_grace_min })
                        }
                    />
                </ListCard>
                <SectionHeader title={t('company.reminders')} />
                <ListCard>
                    <SwitchRow
                        label={t('company.alwaysSendReminders')}
                        description={t('company.alwaysSendRemindersHelp')}
                        value={company.always_send_shift_reminders}
                        onChange={(always_send_shift_reminders) =>
                            saveSetting({ always_send_shift_reminders })
                        }
                    />
                </ListCard>
                {!company.is_email_configured && (
                    <Notice
                        tone="warning"
                        icon="email-off-outline"
                        message={t('company.emailNotConfigured')}
                    />
                )}
                {!company.is_sms_configured && (
                    <Notice
                        tone="secondary"
                        icon="message-off-outline"
                        message={t('company.smsNotConfigured')}
                    />
                )}
            </ScrollContent>
            {nameSheet.isOpen && (
                <NameSheet
                    title={t('company.rename')}
                    label={t('company.name')}
                    initialName={company.name}
                    onSave={(name) => updateCompany({ name })}
                    onClose={nameSheet.close}
                />
            )}
        </Screen>
    )
}
