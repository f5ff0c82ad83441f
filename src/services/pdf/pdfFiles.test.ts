import { describe, expect, it, jest } from '@jest/globals'

import { buildCompany } from '../../test/builders/accounts'
import {
    buildEditedPost,
    buildPost,
    buildSignOff,
} from '../../test/builders/posts'
import {
    buildCombinedReport,
    buildDailyReport,
} from '../../test/builders/reports'
import { createTestStore } from '../../test/createTestStore'
import { getPhotoLimits } from './embeddedImages'
import {
    defineCombinedReportPdf,
    defineDailyReportPdf,
    defineSignOffSheetPdf,
    type PdfDefinition,
} from './pdfDefinitions'
import { buildPdf, loadPdf } from './pdfFiles'

const MARKUP = '<img src=x>'
const REPORT_PDF = defineDailyReportPdf(buildDailyReport())

async function getPrintedHtml(
    definition: PdfDefinition,
    company = buildCompany(),
): Promise<string> {
    const { store, device } = createTestStore({ company })
    await store.dispatch(buildPdf(definition))
    return device.printing.printToPdf.mock.calls[0]?.[0] ?? ''
}

async function getPrintedText(definition: PdfDefinition): Promise<string> {
    const html = await getPrintedHtml(definition)
    return html
        .slice(html.indexOf('<body>'))
        .replace(/<[^<>]*>/g, ' ')
        .replace(/\s+/g, ' ')
        .trim()
}

describe('daily report PDF', () => {
    it('states every field of the report', async () => {
        const text = await getPrintedText(
            defineDailyReportPdf(buildDailyReport({ photo_ids: ['photo-1'] })),
        )

        expect(text).toBe(
            'Northside Builders Daily report Brightline Electrical ' +
                'Site Harbour Tower Date Dec 7, 2026 Reported by Elena Petrova Headcount 4 ' +
                'Notes Pulled the lighting circuits. Photos Photo 1 ' +
                'Signature Elena Petrova · Brightline Electrical Signed Dec 7, 2026, 3:30 PM ' +
                'Daily report · Harbour Tower · Dec 7, 2026',
        )
    })

    it('shows the signing time in the company time zone', async () => {
        const html = await getPrintedHtml(
            REPORT_PDF,
            buildCompany({ timezone: 'Pacific/Auckland' }),
        )

        expect(html).toContain('Signed Dec 8, 2026, 4:30\u00a0AM')
    })
})

describe('combined report PDF', () => {
    it('totals the headcount', async () => {
        const reports = [
            buildDailyReport({ headcount: 4 }),
            buildDailyReport({ headcount: 7 }),
        ]

        const text = await getPrintedText(
            defineCombinedReportPdf(buildCombinedReport({ reports })),
        )

        expect(text).toContain('Total headcount 11')
    })

    it('numbers a supplement', async () => {
        const text = await getPrintedText(
            defineCombinedReportPdf(
                buildCombinedReport({ supplement_number: 2 }),
            ),
        )

        expect(text).toContain('Combined daily report, supplement 2')
    })

    it('divides 8 MB between 200 photos', () => {
        expect(getPhotoLimits(200).maxBytes).toBe(40_000)
    })
})

describe('sign-off sheet PDF', () => {
    const signOff = buildSignOff({
        at: '2026-12-07T07:05:00Z',
        post_revision: 1,
        signature_id: 'signature-1',
    })

    it('lists signers before those who have not signed', async () => {
        const text = await getPrintedText(
            defineSignOffSheetPdf(buildPost(), [
                buildSignOff({ user_name: 'Aisha Khan' }),
                signOff,
            ]),
        )

        expect(text).toContain(
            'Dan Okafor Dec 7, 2026, 7:05 AM Aisha Khan Not signed',
        )
    })

    it('marks a signature on an earlier revision', async () => {
        const text = await getPrintedText(
            defineSignOffSheetPdf(buildPost({ revision: 2 }), [signOff]),
        )

        expect(text).toContain('Read version 1, before the post was edited')
    })

    it('appends the text of an earlier revision that was signed', async () => {
        const text = await getPrintedText(
            defineSignOffSheetPdf(buildEditedPost('First wording'), [signOff]),
        )

        expect(text).toContain(
            'Version 1, before the post was edited Ladders Toolbox talk First wording',
        )
    })
})

describe('buildPdf', () => {
    const report = buildDailyReport({
        site_name: MARKUP,
        author_name: MARKUP,
        subcontractor_company: MARKUP,
        notes: MARKUP,
    })
    const post = buildPost({
        title: MARKUP,
        body: MARKUP,
        site_name: MARKUP,
        author_name: MARKUP,
    })

    it.each([
        ['daily report', defineDailyReportPdf(report)],
        [
            'combined report',
            defineCombinedReportPdf(
                buildCombinedReport({
                    reports: [report],
                    site_name: MARKUP,
                    created_by_name: MARKUP,
                }),
            ),
        ],
        [
            'sign-off sheet',
            defineSignOffSheetPdf(post, [
                buildSignOff({ user_name: MARKUP, collected_by_name: MARKUP }),
            ]),
        ],
    ])('keeps markup as text in a %s', async (_name, definition) => {
        const html = await getPrintedHtml(
            definition,
            buildCompany({ name: MARKUP }),
        )

        expect(html).toContain('&lt;img src=x&gt;')
        expect(html).not.toContain(MARKUP)
    })

    it('names the file after the report, without path separators', async () => {
        const { store } = createTestStore()

        const file = await store.dispatch(
            buildPdf(
                defineDailyReportPdf(
                    buildDailyReport({ site_name: 'Block A/B' }),
                ),
            ),
        )

        expect(file.path.split('/').at(-1)).toBe(
            'Daily report - Block A_B - 2026-12-07.pdf',
        )
    })

    it('prints nothing when an image cannot be downloaded', async () => {
        const { store, device } = createTestStore()
        jest.spyOn(device.files, 'download').mockRejectedValue(
            new Error('offline'),
        )

        await expect(store.dispatch(buildPdf(REPORT_PDF))).rejects.toThrow(
            'signature-1',
        )

        expect(device.printing.printToPdf).not.toHaveBeenCalled()
    })

    it('deletes its images and the PDFs of earlier days', async () => {
        const { store, device } = createTestStore()
        await device.files.writeText(
            'documents/user-1/pdfs/2020-01-01/id/old.pdf',
            '',
        )

        const file = await store.dispatch(buildPdf(REPORT_PDF))

        expect([...device.files.contents.keys()]).toEqual([file.path])
    })
})

describe('loadPdf', () => {
    it('downloads the stored PDF', async () => {
        const { store, device } = createTestStore()

        const file = await store.dispatch(loadPdf(REPORT_PDF, 'pdf-1'))

        expect(device.files.contents.get(file.path)).toContain('/media/pdf-1')
    })

    it('builds the PDF again when its download fails', async () => {
        const { store, device } = createTestStore()
        jest.spyOn(device.files, 'download').mockRejectedValueOnce(
            new Error('404'),
        )

        const file = await store.dispatch(loadPdf(REPORT_PDF, 'pdf-1'))

        expect(device.files.contents.get(file.path)).toBe(
            'file:///cache/printed.pdf',
        )
    })
})
