import { expect, it } from '@jest/globals'
import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { buildAdmin } from '../../test/builders/accounts'
import { buildTimeEntrySummary } from '../../test/builders/timeEntries'
import { FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import PayrollExportScreen from './PayrollExportScreen'

const RANGE = { start_date: '2026-12-07', end_date: '2026-12-20' }
const FILE_PATH =
    'documents/admin-1/exports/hours-by-entry-2026-12-07-to-2026-12-20.csv'

function renderExport(responseBody = 'name\r\n') {
    const summary = buildTimeEntrySummary({
        entry_count: 10,
        approved_count: 7,
        submitted_count: 2,
        rejected_count: 1,
    })
    const api = new FakeApi()
        .on('GET /time-entries/summary', summary)
        .on('GET /time-entries/export', responseBody)
    return renderScreen(<PayrollExportScreen />, {
        api,
        user: buildAdmin(),
        params: RANGE,
    })
}

function pressShare() {
    return userEvent.press(screen.getByRole('button', { name: 'Share CSV' }))
}

it('says how many entries are not approved', async () => {
    await renderExport()

    expect(
        await screen.findByText(
            '3 entries in these dates are not approved: 2 waiting · 1 rejected',
        ),
    ).toBeOnTheScreen()
})

it('requests only approved entries by default', async () => {
    const { api } = await renderExport()

    await pressShare()

    await waitFor(() =>
        expect(api.getRequests('GET /time-entries/export')).toMatchObject([
            { params: { ...RANGE, include_submitted: 'false' } },
        ]),
    )
})

it.each(['Zoë\r\n', '\uFEFFZoë\r\n'])(
    'shares %j with exactly one byte order mark',
    async (responseBody) => {
        const { device } = await renderExport(responseBody)

        await pressShare()

        await waitFor(() =>
            expect(device.sharing.shareFile).toHaveBeenCalledWith({
                path: FILE_PATH,
                mimeType: 'text/csv',
            }),
        )
        expect(device.files.contents.get(FILE_PATH)).toBe('\uFEFFZoë\r\n')
    },
)

it('does not share a Wi-Fi login page', async () => {
    const { device } = await renderExport('<html>Sign in</html>')

    await pressShare()

    await screen.findByText(/reach/)
    expect(device.sharing.shareFile).not.toHaveBeenCalled()
})
