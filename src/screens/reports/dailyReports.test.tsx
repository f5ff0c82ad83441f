import { describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent } from '@testing-library/react-native'

import { submitDailyReport } from '../../services/dailyReports'
import { selectQueuedItems } from '../../store/syncQueue/selectors'
import { buildAdmin } from '../../test/builders/accounts'
import { buildDailyReport } from '../../test/builders/reports'
import { buildSite } from '../../test/builders/sites'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { drawAndConfirmSignature } from '../../test/signature'
import DailyReportListScreen from './DailyReportListScreen'
import NewDailyReportScreen from './NewDailyReportScreen'

async function renderFilledForm(headcount = '4') {
    const view = await renderScreen(<NewDailyReportScreen />, {
        api: new FakeApi().on('GET /sites', buildPage([buildSite()])),
    })
    view.api.isOffline = true
    await userEvent.paste(screen.getByLabelText('Headcount'), headcount)
    await userEvent.paste(screen.getByLabelText('Notes'), 'Framed room 4.02')
    return view
}

async function addSignature() {
    await userEvent.press(screen.getByText('Add signature'))
    await drawAndConfirmSignature()
}

async function pressSubmit() {
    await userEvent.press(screen.getByText('Submit and share'))
}

describe('NewDailyReportScreen', () => {
    it('queues the report with its photo, signature and PDF', async () => {
        const { store } = await renderFilledForm()
        await userEvent.press(screen.getByText('Take photo'))
        await addSignature()

        await pressSubmit()

        await screen.findByText('Daily report saved')
        expect(
            selectQueuedItems(store.getState(), 'dailyReport'),
        ).toMatchObject([
            {
                payload: {
                    site_id: 'site-1',
                    headcount: 4,
                    notes: 'Framed room 4.02',
                },
                files: [
                    { mimeType: 'image/jpeg' },
                    { mimeType: 'image/png' },
                    { mimeType: 'application/pdf' },
                ],
            },
        ])
    })

    it('shares the PDF without downloading anything', async () => {
        const { device } = await renderFilledForm()
        jest.spyOn(device.files, 'download').mockRejectedValue(
            new Error('offline'),
        )
        await addSignature()

        await pressSubmit()

        await screen.findByText('Daily report saved')
        expect(device.sharing.shareFile).toHaveBeenCalledTimes(1)
    })

    it('queues the report when printing fails', async () => {
        const { store, device } = await renderFilledForm()
        device.printing.printToPdf.mockRejectedValue(new Error('out of memory'))
        await addSignature()
        jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)

        await pressSubmit()

        await screen.findByText(/its PDF could not be shared/)
        expect(
            selectQueuedItems(store.getState(), 'dailyReport'),
        ).toMatchObject([{ payload: { pdf_id: null } }])
    })

    it('requires a signature', async () => {
        await renderFilledForm()

        await pressSubmit()

        expect(
            await screen.findByText('Sign the report before you submit it.'),
        ).toBeOnTheScreen()
    })

    it('refuses a cleared signature pad', async () => {
        await renderFilledForm()
        await userEvent.press(screen.getByText('Add signature'))
        await userEvent.press(screen.getByLabelText('Signature pad'))
        await userEvent.press(screen.getByText('Clear'))

        await userEvent.press(screen.getByText('Confirm'))

        expect(
            await screen.findByText('The box is empty. Sign in it first.'),
        ).toBeOnTheScreen()
    })

    it.each(['-1', '2.5', '10000'])(
        'refuses a headcount of %s',
        async (headcount) => {
            await renderFilledForm(headcount)

            await pressSubmit()

            expect(
                await screen.findByText('Enter a whole number from 0 to 9999.'),
            ).toBeOnTheScreen()
        },
    )
})

describe('DailyReportListScreen', () => {
    it('lists a queued report as waiting to send', async () => {
        const { store, device } = await renderScreen(<DailyReportListScreen />)
        const signature = {
            id: 'signature-1',
            path: 'signature.png',
            mimeType: 'image/png',
        }
        await device.files.writeText(signature.path, 'ink')

        await act(() =>
            store.dispatch(
                submitDailyReport({
                    ...buildDailyReport(),
                    photos: [],
                    signature,
                }),
            ),
        )

        expect(await screen.findByText('Waiting to send')).toBeOnTheScreen()
    })

    it('opens Combine at the newest uncombined subcontractor report', async () => {
        const reports = [
            buildDailyReport({
                id: 'combined',
                date: '2026-12-09',
                combined_into_id: 'combined-1',
            }),
            buildDailyReport({
                id: 'direct',
                date: '2026-12-08',
                is_subcontractor: false,
            }),
            buildDailyReport({ id: 'ready', date: '2026-12-07' }),
        ]
        const api = new FakeApi().on('GET /daily-reports', buildPage(reports))
        const { getRoute } = await renderScreen(<DailyReportListScreen />, {
            api,
            user: buildAdmin(),
        })

        await userEvent.press(await screen.findByText('Combine reports'))

        expect(getRoute()).toMatchObject({
            pathname: '/combined-reports',
            params: { site_id: 'site-1', date: '2026-12-07' },
        })
    })
})
