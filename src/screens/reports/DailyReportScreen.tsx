import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { Card } from '../../components/Card'
import { IconText } from '../../components/IconText'
import { SpreadRow } from '../../components/layout'
import { PhotoGrid } from '../../components/PhotoGrid'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { SectionHeader } from '../../components/SectionHeader'
import { SharePdfButton } from '../../components/SharePdfButton'
import { SignatureImage } from '../../components/signature/SignatureImage'
import { useFormatters } from '../../hooks/useFormatters'
import { defineDailyReportPdf } from '../../services/pdf/pdfDefinitions'
import { joinDetails } from '../../utils/details'
import { ReportStatusChip } from './ReportStatusChip'
import { useDailyReport, type MergedDailyReport } from './useDailyReports'

function ReportDetails({ report }: Readonly<{ report: MergedDailyReport }>) {
    const { t } = useTranslation()
    const { formatDateWithYear, formatDateTime } = useFormatters()
    const getMedia = (id: string) =>
        report.localFiles?.find((file) => file.id === id) ?? { id }

    return (
        <ScrollContent>
            <Card>
                <SpreadRow>
                    <Text variant="titleLarge">{report.site_name}</Text>
                    <ReportStatusChip report={report} />
                </SpreadRow>
                <IconText
                    icon="calendar-outline"
                    text={formatDateWithYear(report.date)}
                />
                <IconText
                    icon="account-outline"
                    text={joinDetails(
                        report.author_name,
                        report.subcontractor_company,
                    )}
                />
                <IconText
                    icon="account-hard-hat-outline"
                    text={t('reports.peopleCount', { count: report.headcount })}
                />
            </Card>
            <SectionHeader title={t('reports.notes')} />
            <Card>
                <Text selectable variant="bodyLarge">
                    {report.notes}
                </Text>
            </Card>
            {report.photo_ids.length > 0 && (
                <>
                    <SectionHeader title={t('common.photos.title')} />
                    <PhotoGrid photos={report.photo_ids.map(getMedia)} />
                </>
            )}
            <SectionHeader
                title={t('reports.signature.label')}
                detail={formatDateTime(report.signed_at)}
            />
            <SignatureImage
                signature={getMedia(report.signature_id)}
                label={t('reports.signature.of', { name: report.author_name })}
            />
        </ScrollContent>
    )
}

export default function DailyReportScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const reportQuery = useDailyReport(id)
    const report = reportQuery.data

    return (
        <Screen
            title={t('reports.reportTitle')}
            footer={
                report && (
                    <SharePdfButton
                        definition={defineDailyReportPdf(
                            report,
                            report.localFiles,
                        )}
                        pdfId={report.pdf_id}
                    />
                )
            }
        >
            <QueryState query={reportQuery}>
                {(loadedReport) => <ReportDetails report={loadedReport} />}
            </QueryState>
        </Screen>
    )
}
