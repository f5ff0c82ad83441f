import { expect, it, jest } from '@jest/globals'
import { printToFileAsync } from 'expo-print'

import { nativePrinting } from './printing'

jest.mock('expo-print', () => ({
    printToFileAsync: jest.fn(() => ({ uri: 'file:///cache/1.pdf' })),
}))

it('prints with the page size and all four margins', async () => {
    await nativePrinting.printToPdf('<p>Report</p>', {
        width: 595,
        height: 842,
        margin: 40,
    })

    expect(printToFileAsync).toHaveBeenCalledWith({
        html: '<p>Report</p>',
        width: 595,
        height: 842,
        margins: { top: 40, right: 40, bottom: 40, left: 40 },
    })
})
