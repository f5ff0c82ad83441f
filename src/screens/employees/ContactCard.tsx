import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { useDevice } from '../../context/DeviceProvider'
import { useSnackbar } from '../../context/SnackbarProvider'

interface ContactCardProps {
    readonly email: string
    readonly mobile: string | null
}

export function ContactCard({ email, mobile }: ContactCardProps) {
    const { t } = useTranslation()
    const { system } = useDevice()
    const showSnackbar = useSnackbar()
    const openUrl = (url: string) => {
        system
            .openUrl(url)
            .catch(() => showSnackbar(t('employees.noContactApp')))
    }

    return (
        <ListCard>
            {mobile ? (
                <ListRow
                    title={mobile}
                    description={t('employees.fields.mobile')}
                    aria-label={t('employees.call', { mobile })}
                    leading={<IconAvatar icon="phone-outline" />}
                    action={
                        <IconButton
                            icon="message-text-outline"
                            label={t('employees.sendText')}
                            onPress={() => openUrl(`sms:${mobile}`)}
                        />
                    }
                    onPress={() => openUrl(`tel:${mobile}`)}
                />
            ) : null}
            <ListRow
                title={email}
                description={t('employees.fields.email')}
                leading={<IconAvatar icon="email-outline" />}
                trailing={null}
                onPress={() =>
                    openUrl(
                        `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
                    )
                }
            />
        </ListCard>
    )
}
