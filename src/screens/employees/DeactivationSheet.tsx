import { useTranslation } from 'react-i18next'

import {
    useGetDeactivationPreviewQuery,
    type DeactivationPreview,
    type Employee,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { Sheet } from '../../components/Sheet'
import { useFormatters } from '../../hooks/useFormatters'

interface DeactivationSheetProps {
    readonly employee: Employee
    readonly onConfirm: () => void
    readonly onClose: () => void
}

interface ConsequenceListProps {
    readonly preview: DeactivationPreview
}

function ConsequenceList({ preview }: ConsequenceListProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const { open_time_entry, future_shift_count, last_synced_at } = preview

    return (
        <ListCard>
            {open_time_entry && (
                <ListRow
                    title={t('employees.deactivation.clockedIn', {
                        site: open_time_entry.site_name,
                    })}
                    description={t('employees.deactivation.clockedInHelp', {
                        time: formatDateTime(open_time_entry.start),
                    })}
                    leading={<IconAvatar icon="timer-outline" tone="warning" />}
                />
            )}
            <ListRow
                title={
                    future_shift_count > 0
                        ? t('employees.deactivation.shiftCount', {
                              count: future_shift_count,
                          })
                        : t('employees.deactivation.noShifts')
                }
                leading={<IconAvatar icon="calendar-remove-outline" />}
            />
            <ListRow
                title={
                    last_synced_at
                        ? t('employees.deactivation.lastSynced', {
                              time: formatDateTime(last_synced_at),
                          })
                        : t('employees.deactivation.neverSynced')
                }
                description={
                    last_synced_at
                        ? t('employees.deactivation.lastSyncedHelp')
                        : undefined
                }
                leading={<IconAvatar icon="cloud-sync-outline" />}
            />
        </ListCard>
    )
}

export function DeactivationSheet({
    employee,
    onConfirm,
    onClose,
}: DeactivationSheetProps) {
    const { t } = useTranslation()
    const previewQuery = useGetDeactivationPreviewQuery(
        { id: employee.id },
        { refetchOnMountOrArgChange: true },
    )

    return (
        <Sheet
            title={t('employees.deactivation.title', { name: employee.name })}
            subtitle={t('employees.deactivation.message')}
            onClose={onClose}
        >
            <QueryState query={previewQuery} isInline>
                {(preview) => (
                    <>
                        <ConsequenceList preview={preview} />
                        <Button
                            isDestructive
                            mode="outlined"
                            onPress={onConfirm}
                        >
                            {t('employees.deactivation.confirm')}
                        </Button>
                    </>
                )}
            </QueryState>
        </Sheet>
    )
}
