import type { SiteDocument } from '../../api/generated'

export function buildSiteDocument(
    fields: Partial<SiteDocument> = {},
): SiteDocument {
    return {
        id: 'document-1',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        title: 'Site plan',
        file_id: 'file-1',
        file_name: 'plan.pdf',
        content_type: 'application/pdf',
        size_bytes: 2_400_000,
        created_at: '2027-01-04T09:00:00Z',
        ...fields,
    }
}
