import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import type { Job, JobTask } from '../../api/generated'
import { ArchiveButton } from '../../components/ArchiveButton'
import { Icon } from '../../components/Icon'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { NameSheet } from '../../components/NameSheet'
import { StatusChip } from '../../components/StatusChip'
import { useDisclosure } from '../../hooks/useDisclosure'

type Editable = Pick<Job | JobTask, 'name' | 'active'>

interface RenamableRowProps {
    readonly kind: 'jobs' | 'tasks'
    readonly record: Editable
    readonly onChange: (changes: Partial<Editable>) => Promise<unknown>
}

/** A job or task that opens a sheet to rename, archive or restore it. */
export function RenamableRow({ kind, record, onChange }: RenamableRowProps) {
    const { t } = useTranslation()
    const sheet = useDisclosure()

    return (
        <>
            <ListRow
                title={record.name}
                leading={
                    kind === 'jobs' ? (
                        <IconAvatar icon="briefcase-outline" />
                    ) : (
                        <TaskIconFrame>
                            <Icon source="subdirectory-arrow-right" size={20} />
                        </TaskIconFrame>
                    )
                }
                trailing={
                    record.active ? (
                        <Icon source="pencil-outline" size={20} />
                    ) : (
                        <StatusChip
                            tone="secondary"
                            icon="archive-outline"
                            label={t('sites.archive.status')}
                        />
                    )
                }
                onPress={sheet.open}
            />
            {sheet.isOpen && (
                <NameSheet
                    title={t(`sites.${kind}.edit`)}
                    label={t(`sites.${kind}.name`)}
                    initialName={record.name}
                    onSave={(name) => onChange({ name })}
                    onClose={sheet.close}
                >
                    <ArchiveButton
                        record={record}
                        message={t('sites.jobs.archiveMessage')}
                        onChange={(active) =>
                            onChange({ active }).then(sheet.close)
                        }
                    />
                </NameSheet>
            )}
        </>
    )
}

// As wide as a job's avatar, so that all names align.
const TaskIconFrame = styled.View`
    align-items: flex-end;
    width: 40px;
`
