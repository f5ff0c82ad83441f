import { describe, expect, it } from '@jest/globals'
import { screen, userEvent, waitFor } from '@testing-library/react-native'

import type { CombineStatus } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import {
    buildCombinedReport,
    buildDailyReport,
} from '../../test/builders/reports'
import { buildSite } from '../../test/builders/sites'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import CombineScreen from './CombineScreen'

function renderCombineScreen() {
    const status: CombineStatus = {
        reports: [buildDailyReport()],
        missing_subcontractors: [
            {
                user_id: 'subcontractor-2',
                user_name: 'Marcus Reid',
                subcontractor_company: 'Reid Plumbing',
                last_report_date: '2026-12-04',
            },
        ],
        combined_reports: [],
    }
    const combinedReport = buildCombinedReport()
    const api = new FakeApi()
        .on('GET /sites', buildPage([buildSite()]))
        .on('GET /daily-reports/combine-status', status)
        .on('POST /media', ({ body }) => ({ id: body.id }))
        .on('PATCH /combined-reports/combined-1', combinedReport)
        .on('POST /combined-reports', () => {
            status.reports = combinedReport.reports
            status.combined_reports = [combinedReport]
            return combinedReport
        })
    return renderScreen(<CombineScreen />, {
        api,
        user: buildAdmin(),
        params: { date: '2026-12-07' },
    })
}

async function pressCombine() {
    await userEvent.press(await screen.findByText('Combine 1 report'))
}

describe('CombineScreen', () => {
    it('shows which subcontractor has not reported', async () => {
        await renderCombineScreen()

        expect(
            await screen.findByText('Marcus Reid · last report Fri, Dec 4'),
        ).toBeOnTheScreen()
    })

    it('stores the PDF on the combined report', async () => {
        const { api } = await renderCombineScreen()

        await pressCombine()

        await waitFor(() =>
            expect(
                api.getRequests('PATCH /combined-reports/combined-1'),
            ).toMatchObject([
                {
                    body: {
                        pdf_id: api.getRequests('POST /media')[0]?.body.id,
                    },
                },
            ]),
        )
    })

    it('shares the PDF although its upload fails', async () => {
        const { api, device } = await renderCombineScreen()
        api.on('POST /media', buildErrorResponse(503))

        await pressCombine()

        await screen.findByText(/could not be uploaded/)
        expect(device.sharing.shareFile).toHaveBeenCalledTimes(1)
    })

    it('builds the PDF again after a failure without combining again', async () => {
        const { api, device } = await renderCombineScreen()
        device.printing.printToPdf.mockRejectedValueOnce(
            new Error('out of memory'),
        )
        await pressCombine()
        await screen.findByText(/the PDF could not be made/)

        await userEvent.press(
            await screen.findByRole('button', {
                name: 'Share Combined daily report',
            }),
        )

        await waitFor(() =>
            expect(device.sharing.shareFile).toHaveBeenCalledTimes(1),
        )
        expect(api.getRequests('POST /combined-reports')).toHaveLength(1)
    })

    it('shows the refusal when another admin combined first', async () => {
        const { api } = await renderCombineScreen()
        api.on(
            'POST /combined-reports',
            buildErrorResponse(409, { detail: 'There are no new reports.' }),
        )

        await pressCombine()

        expect(
            await screen.findByText('There are no new reports.'),
        ).toBeOnTheScreen()
    })
})
