import { useTranslation } from 'react-i18next'

import { ListCard } from '../../components/Card'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { ScrollContent } from '../../components/ScrollContent'
import { SectionHeader } from '../../components/SectionHeader'
import { useDevice } from '../../context/DeviceProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'

const COLUMNS = [
    'name',
    'email',
    'mobile',
    'employee_number',
    'role',
    'subcontractor_company',
] as const
const TEMPLATE_FILE = {
    path: 'imports/employees-template.csv',
    mimeType: 'text/csv',
}
// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF'

interface ImportInstructionsProps {
    readonly errorMessage?: string
}

export function ImportInstructions({ errorMessage }: ImportInstructionsProps) {
    const { t } = useTranslation()
    const { files, sharing } = useDevice()

    const shareTemplate = useAsyncAction(async () => {
        const header = COLUMNS.map((column) =>
            t(`employees.fields.${column}`),
        ).join(',')
        await files.writeText(
            TEMPLATE_FILE.path,
            `${BYTE_ORDER_MARK}${header}\r\n`,
        )
        await sharing.shareFile(TEMPLATE_FILE)
    })

    return (
        <ScrollContent>
            {errorMessage ? (
                <Notice
                    tone="error"
                    icon="alert-circle-outline"
                    message={errorMessage}
                />
            ) : null}
            <Notice
                tone="primary"
                icon="file-table-outline"
                message={t('employees.import.instructions')}
            />
            <SectionHeader
                title={t('employees.import.columns')}
                action={{
                    icon: 'share-variant-outline',
                    label: t('employees.import.template'),
                    onPress: () => shareTemplate.run(),
                }}
            />
            <ListCard>
                {COLUMNS.map((column) => (
                    <ListRow
                        key={column}
                        title={t(`employees.fields.${column}`)}
                        description={t(`employees.import.columnHelp.${column}`)}
                    />
                ))}
            </ListCard>
        </ScrollContent>
    )
}
