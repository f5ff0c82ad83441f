import { expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'

import { buildSiteDocument } from '../test/builders/documents'
import { renderScreen } from '../test/renderScreen'
import { DocumentRow } from './DocumentRow'

function openDocument() {
    return userEvent.press(screen.getByText('plan.pdf'))
}

it('says that an opened file is on the phone', async () => {
    await renderScreen(<DocumentRow file={buildSiteDocument()} />)

    await openDocument()

    expect(await screen.findByText('2.4 MB · On this phone')).toBeOnTheScreen()
})

it('falls back to the share sheet when no viewer can open the file', async () => {
    const { device } = await renderScreen(
        <DocumentRow file={buildSiteDocument()} />,
    )
    jest.spyOn(device.documents, 'canRender').mockReturnValue(false)
    jest.spyOn(device.documents, 'openPreview').mockResolvedValue(false)

    await openDocument()

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'application/pdf' }),
    )
})
