import { useTranslation } from 'react-i18next'

import type {
    EmployeeImportResult,
    ImportRow,
    ImportRowError,
} from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { IconText } from '../../components/IconText'
import { Notice } from '../../components/Notice'
import { SummaryCard } from '../../components/SummaryCard'
import { useCompany } from '../../hooks/useCompany'
import { InvalidRow, PlannedRow } from './PreviewRows'

interface ImportPreviewProps {
    readonly fileName: string
    readonly preview: EmployeeImportResult
}

function ImportSummary({ fileName, preview }: ImportPreviewProps) {
    const { t } = useTranslation()
    const { is_email_configured } = useCompany()
    const invalidRowCount = new Set(
        preview.errors.map((error) => error.row_number),
    ).size

    return (
        <>
            <IconText icon="file-table-outline" text={fileName} />
            <SummaryCard
                figures={[
                    {
                        label: t('employees.import.toAdd'),
                        value: preview.created_count,
                        tone: 'success',
                    },
                    {
                        label: t('employees.import.toUpdate'),
                        value: preview.updated_count,
                    },
                    {
                        label: t('employees.import.unchanged'),
                        value: preview.unchanged_count,
                    },
                ]}
            />
            {invalidRowCount > 0 && (
                <Notice
                    tone="error"
                    icon="alert-circle-outline"
                    message={t('employees.import.invalidRows', {
                        count: invalidRowCount,
                    })}
                />
            )}
            {preview.ignored_columns.length > 0 && (
                <Notice
                    tone="warning"
                    icon="table-column-remove"
                    message={t('employees.import.ignoredColumns', {
                        columns: preview.ignored_columns.join(', '),
                    })}
                />
            )}
            {invalidRowCount === 0 && preview.created_count > 0 && (
                <Notice
                    tone={is_email_configured ? 'primary' : 'warning'}
                    icon="email-outline"
                    message={t(
                        is_email_configured
                            ? 'employees.import.invitations'
                            : 'employees.import.noInvitations',
                    )}
                />
            )}
        </>
    )
}

export function ImportPreview({ fileName, preview }: ImportPreviewProps) {
    const { t } = useTranslation()
    const filterRows = (action: ImportRow['action']) =>
        preview.rows.filter((row) => row.action === action)

    return (
        <CardSectionList<ImportRow | ImportRowError>
            header={<ImportSummary fileName={fileName} preview={preview} />}
            sections={[
                {
                    key: 'errors',
                    title: t('employees.import.toFix'),
                    items: preview.errors,
                },
                {
                    key: 'update',
                    title: t('employees.import.toUpdate'),
                    items: filterRows('update'),
                },
                {
                    key: 'create',
                    title: t('employees.import.toAdd'),
                    items: filterRows('create'),
                },
            ]}
            getKey={(row) =>
                'attr' in row
                    ? `${row.row_number}/${String(row.attr)}`
                    : row.email
            }
            renderItem={(row) =>
                'attr' in row ? (
                    <InvalidRow error={row} />
                ) : (
                    <PlannedRow row={row} />
                )
            }
        />
    )
}
