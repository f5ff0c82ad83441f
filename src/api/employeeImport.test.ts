import { expect, it, jest } from '@jest/globals'

import { createTestStore, waitForQueries } from '../test/createTestStore'
import { employeeImportApi } from './employeeImport'

it('waits 50 s for the response to an import', async () => {
    jest.useFakeTimers()
    const { store, api, device } = createTestStore()
    await waitForQueries(store)
    await device.files.writeText('staff.csv', 'Name,Email')
    api.on(
        'POST /employees/import',
        () =>
            new Promise((resolve) =>
                setTimeout(resolve, 50_000, { created_count: 5000 }),
            ),
    )

    const result = store.dispatch(
        employeeImportApi.endpoints.importEmployeeFile.initiate({
            file: { path: 'staff.csv', mimeType: 'text/csv' },
            dry_run: false,
        }),
    )
    await jest.advanceTimersByTimeAsync(50_000)

    expect(await result).toEqual({ data: { created_count: 5000 } })
})
