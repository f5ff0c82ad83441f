import { useTranslation } from 'react-i18next'

import type { ImportRow, ImportRowError } from '../../api/generated'
import { IconAvatar } from '../../components/IconAvatar'
import { Row } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { StatusChip } from '../../components/StatusChip'
import { UserAvatar } from '../../components/UserAvatar'
import { joinDetails } from '../../utils/details'

interface InvalidRowProps {
    readonly error: ImportRowError
}

interface PlannedRowProps {
    readonly row: ImportRow
}

export function InvalidRow({
    error: { row_number, attr, detail },
}: InvalidRowProps) {
    const { t } = useTranslation()
    const title = joinDetails(
        t('employees.import.row', { row_number }),
        attr && t(`employees.fields.${attr}`),
    )

    return (
        <ListRow
            title={title}
            description={detail}
            leading={<IconAvatar icon="alert-outline" tone="error" />}
        />
    )
}

export function PlannedRow({ row }: PlannedRowProps) {
    const { t } = useTranslation()
    const changedLabels = row.changed_fields.map((field) =>
        t(`employees.fields.${field}`),
    )
    const descriptionLines = [
        row.email,
        row.action === 'update' &&
            t('employees.import.changes', { fields: changedLabels.join(', ') }),
        !row.active && t('employees.import.staysDeactivated'),
    ]

    return (
        <ListRow
            title={row.name}
            description={descriptionLines.filter(Boolean).join('\n')}
            leading={<UserAvatar name={row.name} />}
        >
            {row.is_admin && (
                <Row>
                    <StatusChip
                        tone="tertiary"
                        icon="shield-account-outline"
                        label={t('employees.roles.admin')}
                    />
                </Row>
            )}
        </ListRow>
    )
}
