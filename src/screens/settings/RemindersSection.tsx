import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { SectionHeader } from '../../components/SectionHeader'
import { useReminderDelivery } from '../../hooks/useReminderDelivery'

export function RemindersSection() {
    const { t } = useTranslation()
    const { description, tone, fixAction } = useReminderDelivery()

    return (
        <>
            <SectionHeader title={t('settings.reminders.title')} />
            <ListCard>
                <ListRow
                    leading={
                        <IconAvatar
                            icon={
                                fixAction
                                    ? 'bell-alert-outline'
                                    : 'bell-outline'
                            }
                            tone={tone}
                        />
                    }
                    title={t('settings.reminders.delivery')}
                    description={description}
                >
                    {fixAction && (
                        <FixButton
                            mode="contained-tonal"
                            onPress={fixAction.onPress}
                        >
                            {fixAction.label}
                        </FixButton>
                    )}
                </ListRow>
            </ListCard>
        </>
    )
}

const FixButton = styled(Button)`
    margin-top: ${({ theme }) => theme.spacing.sm}px;
`
