import type { CombinedReport, DailyReport } from '../../api/generated'

export function buildDailyReport(
    overrides: Partial<DailyReport> = {},
): DailyReport {
    return {
        id: 'report-1',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        date: '2026-12-07',
        author_id: 'subcontractor-1',
        author_name: 'Elena Petrova',
        is_subcontractor: true,
        subcontractor_company: 'Brightline Electrical',
        notes: 'Pulled the lighting circuits.',
        headcount: 4,
        photo_ids: [],
        signature_id: 'signature-1',
        signed_at: '2026-12-07T15:30:00Z',
        pdf_id: null,
        combined_into_id: null,
        created_at: '2026-12-07T15:30:00Z',
        ...overrides,
    }
}

export function buildCombinedReport(
    overrides: Partial<CombinedReport> = {},
): CombinedReport {
    const reports = overrides.reports ?? [
        buildDailyReport({ combined_into_id: 'combined-1' }),
    ]
    return {
        id: 'combined-1',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        date: '2026-12-07',
        supplement_number: 0,
        report_ids: reports.map(({ id }) => id),
        reports,
        pdf_id: null,
        created_by_name: 'Sam Carter',
        created_at: '2026-12-07T17:00:00Z',
        ...overrides,
    }
}
