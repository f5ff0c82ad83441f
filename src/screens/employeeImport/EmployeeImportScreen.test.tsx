import { describe, expect, it } from '@jest/globals'
import { screen } from '@testing-library/react-native'

import type { EmployeeImportResult } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import { buildErrorResponse, FakeApi } from '../../test/fakeApi'
import { pressControl } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EmployeeImportScreen from './EmployeeImportScreen'

const PREVIEW: EmployeeImportResult = {
    created_count: 1,
    updated_count: 0,
    unchanged_count: 0,
    ignored_columns: [],
    errors: [],
    rows: [
        {
            row_number: 2,
            action: 'create',
            name: 'Mia Lopez',
            email: 'mia@example.com',
            is_admin: false,
            active: true,
            changed_fields: ['name', 'email'],
        },
    ],
}
const INVALID_PREVIEW: EmployeeImportResult = {
    ...PREVIEW,
    errors: [
        {
            row_number: 3,
            attr: 'email',
            detail: 'Enter a valid email address.',
        },
    ],
}

async function renderWithChosenFile(reply: object, sizeBytes = 100) {
    const api = new FakeApi().on('POST /employees/import', reply)
    const view = await renderScreen(<EmployeeImportScreen />, {
        api,
        user: buildAdmin(),
    })
    view.device.documents.pickDocument.mockResolvedValue({
        uri: 'file:///cache/staff.csv',
        name: 'staff.csv',
        mimeType: 'text/csv',
        sizeBytes,
    })
    await pressControl('Choose a CSV file')
    return view
}

describe('EmployeeImportScreen', () => {
    it('previews with a dry run, and stores after confirmation', async () => {
        const { api } = await renderWithChosenFile(PREVIEW)

        await pressControl('Import 1 person')
        await screen.findByText('1 added, 0 updated')

        const requests = api.getRequests('POST /employees/import')
        expect(requests.map(({ body }) => body.dry_run)).toEqual([
            'true',
            'false',
        ])
    })

    it('names the row and column of an error', async () => {
        await renderWithChosenFile(INVALID_PREVIEW)

        expect(await screen.findByText('Row 3 · Email')).toBeOnTheScreen()
    })

    it('offers no import while a row is invalid', async () => {
        await renderWithChosenFile(INVALID_PREVIEW)
        await screen.findByText('Mia Lopez')

        expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull()
    })

    it('shows why the server could not read the file', async () => {
        await renderWithChosenFile(
            buildErrorResponse(400, {
                attr: 'file',
                detail: 'Save it as UTF-8.',
            }),
        )

        expect(await screen.findByText('Save it as UTF-8.')).toBeOnTheScreen()
    })

    it('does not upload a file over 2 MB', async () => {
        const { api } = await renderWithChosenFile(PREVIEW, 3_000_000)
        await screen.findByText(/over 2 MB/)

        expect(api.getRequests('POST /employees/import')).toEqual([])
    })
})
