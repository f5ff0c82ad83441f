import { skipToken } from '@reduxjs/toolkit/query/react'
import { randomUUID } from 'expo-crypto'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useCreateCombinedReportMutation,
    useGetCombineStatusQuery,
    type CombineStatus,
} from '../../api/generated'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { PickerInput } from '../../components/form/PickerInput'
import { Toolbar } from '../../components/layout'
import { PeriodSwitcher } from '../../components/PeriodSwitcher'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SelectSheet } from '../../components/SelectSheet'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useSiteOptions } from '../../hooks/useOptions'
import { usePeriod } from '../../hooks/usePeriod'
import { CombineStatusList } from './CombineStatusList'
import { useShareCombinedReport } from './useShareCombinedReport'

interface CombineButtonProps {
    readonly siteId: string
    readonly date: string
    readonly status: CombineStatus
}

function SitePicker({ siteId }: Readonly<{ siteId: string }>) {
    const { t } = useTranslation()
    const options = useSiteOptions(siteId)
    const sheet = useDisclosure()

    return (
        <>
            <PickerInput
                label={t('common.site')}
                text={
                    options.find(({ value }) => value === siteId)?.label ?? ''
                }
                icon="menu-down"
                onPress={sheet.open}
            />
            {sheet.isOpen && (
                <SelectSheet
                    title={t('common.site')}
                    options={options}
                    value={siteId}
                    onChange={(value) => router.setParams({ site_id: value })}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}

/** Combines the new reports and shares the result; with none new, it shares the latest result. */
function CombineButton({ siteId, date, status }: CombineButtonProps) {
    const { t } = useTranslation()
    const [createCombinedReport] = useCreateCombinedReportMutation()
    const shareCombinedReport = useShareCombinedReport()
    const newReportCount = status.reports.filter(
        (report) => report.combined_into_id === null,
    ).length
    const finishedReport =
        newReportCount === 0 ? status.combined_reports.at(-1) : undefined

    const combineReports = () =>
        createCombinedReport({
            combinedReportRequest: { id: randomUUID(), site_id: siteId, date },
        }).unwrap()
    const sharePdf = useAsyncAction(async () =>
        shareCombinedReport(finishedReport ?? (await combineReports())),
    )
    const label = finishedReport
        ? t('reports.pdf.share')
        : t('reports.combine.action', { count: newReportCount })

    return (
        <Button
            mode="contained"
            icon={
                finishedReport
                    ? 'share-variant-outline'
                    : 'file-multiple-outline'
            }
            loading={sharePdf.isRunning}
            disabled={status.reports.length === 0}
            onPress={() => sharePdf.run()}
        >
            {sharePdf.isRunning ? t('reports.combine.building') : label}
        </Button>
    )
}

export default function CombineScreen() {
    const { t } = useTranslation()
    const params = useLocalSearchParams<{ site_id?: string; date?: string }>()
    const [firstSite] = useSiteOptions()
    const siteId = params.site_id ?? firstSite?.value
    const period = usePeriod('day', params.date)
    const { date } = period
    const statusQuery = useGetCombineStatusQuery(
        siteId ? { siteId, date } : skipToken,
    )

    if (!siteId) {
        return (
            <Screen title={t('reports.combine.title')}>
                <EmptyState
                    icon="map-marker-outline"
                    title={t('reports.combine.noSites.title')}
                    description={t('reports.combine.noSites.description')}
                />
            </Screen>
        )
    }
    return (
        <Screen
            title={t('reports.combine.title')}
            footer={
                statusQuery.currentData && (
                    <CombineButton
                        siteId={siteId}
                        date={date}
                        status={statusQuery.currentData}
                    />
                )
            }
        >
            <Toolbar>
                <SitePicker siteId={siteId} />
                <PeriodSwitcher period={period} />
            </Toolbar>
            <QueryState query={statusQuery}>
                {(status) => (
                    <CombineStatusList
                        status={status}
                        onRefresh={statusQuery.refetch}
                    />
                )}
            </QueryState>
        </Screen>
    )
}
