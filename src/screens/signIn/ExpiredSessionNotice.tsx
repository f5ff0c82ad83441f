import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useAppSelector } from '../../store/hooks'
import { selectUnsentGroups } from '../../store/syncQueue/selectors'
import { QueueGroupRow } from '../sync/QueueGroupRow'
import { useShareUnsentItems } from '../sync/useShareUnsentItems'

/** Keeps unsent items readable after a 401, so that a deactivated employee can still claim the hours. */
export function ExpiredSessionNotice() {
    const { t } = useTranslation()
    const groups = useAppSelector(selectUnsentGroups)
    const sheet = useDisclosure()
    const shareUnsentItems = useShareUnsentItems()

    if (groups.length === 0) {
        return (
            <Notice
                tone="secondary"
                icon="information-outline"
                message={t('signIn.sessionExpired')}
            />
        )
    }
    return (
        <>
            <Notice
                tone="warning"
                icon="cloud-upload-outline"
                message={t('signIn.unsentItems', { count: groups.length })}
                action={{ label: t('sync.view'), onPress: sheet.open }}
            />
            {sheet.isOpen && (
                <Sheet title={t('sync.title')} onClose={sheet.close}>
                    <ListCard>
                        {groups.map((group) => (
                            <QueueGroupRow
                                key={group.firstItem.id}
                                group={group}
                            />
                        ))}
                    </ListCard>
                    <Button
                        mode="contained"
                        icon="share-variant-outline"
                        onPress={shareUnsentItems}
                    >
                        {t('sync.share')}
                    </Button>
                </Sheet>
            )}
        </>
    )
}
