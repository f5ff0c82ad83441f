import { useTranslation } from 'react-i18next'

import { useListTimezonesQuery } from '../../api/generated'
import { useConfirmation } from '../../context/ConfirmationProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { ChoiceRow } from '../../components/ChoiceRow'
import { useCompanyUpdate } from './useCompanyUpdate'

function formatTimezone(name: string): string {
    return name.replaceAll('_', ' ').replaceAll('/', ' / ')
}

export function TimezoneRow() {
    const { t } = useTranslation()
    const company = useCompany()
    const requestConfirmation = useConfirmation()
    const updateCompany = useCompanyUpdate()
    const { data } = useListTimezonesQuery()
    const names = new Set([company.timezone, ...(data?.names ?? [])])

    const changeTimezone = useAsyncAction(async (timezone: string) => {
        const isConfirmed =
            timezone !== company.timezone &&
            (await requestConfirmation({
                title: t('company.timezoneChange.title', {
                    timezone: formatTimezone(timezone),
                }),
                message: t('company.timezoneChange.message'),
                confirmLabel: t('company.timezoneChange.action'),
            }))
        if (isConfirmed) {
            await updateCompany({ timezone })
        }
    })

    return (
        <ChoiceRow
            icon="earth"
            title={t('company.timezone')}
            options={[...names].map((name) => ({
                value: name,
                label: formatTimezone(name),
            }))}
            value={company.timezone}
            onChange={changeTimezone.run}
        />
    )
}
