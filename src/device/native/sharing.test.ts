import { beforeEach, expect, it, jest } from '@jest/globals'
import { shareAsync } from 'expo-sharing'

import { createNativeSharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const PDF_FILE = { path: 'report.pdf', mimeType: 'application/pdf' }

beforeEach(() => {
    jest.clearAllMocks()
})

it('shares a file URL with its MIME type', async () => {
    await createNativeSharing().shareFile(PDF_FILE)

    expect(shareAsync).toHaveBeenCalledWith(
        'file:///mock/document/report.pdf',
        { mimeType: 'application/pdf' },
    )
})

it('opens one share sheet at a time', async () => {
    const sharing = createNativeSharing()

    await Promise.all([
        sharing.shareFile(PDF_FILE),
        sharing.shareFile(PDF_FILE),
    ])

    expect(shareAsync).toHaveBeenCalledTimes(1)
})

it('shares again after a failure', async () => {
    const sharing = createNativeSharing()
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'))
    await Promise.allSettled([sharing.shareFile(PDF_FILE)])

    await sharing.shareFile(PDF_FILE)

    expect(shareAsync).toHaveBeenCalledTimes(2)
})
