import { expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { WebView } from 'react-native-webview'

import { getLastArgument } from '../../test/mocks'
import { setPlatform } from '../../test/platform'
import { nativeDocuments } from './documents'

jest.mock('expo-document-picker')
jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }))

const PDF_FILE = { path: 'documents/plan.pdf', mimeType: 'application/pdf' }

it('renders a PDF in the app on iOS', () => {
    setPlatform('ios')

    expect(nativeDocuments.canRender('application/pdf')).toBe(true)
})

it('leaves a PDF to another app on Android', () => {
    setPlatform('android')

    expect(nativeDocuments.canRender('application/pdf')).toBe(false)
})

it('shows a local file with file access and without JavaScript', async () => {
    await render(
        <nativeDocuments.DocumentView
            file={PDF_FILE}
            title="Plan"
            onError={jest.fn()}
        />,
    )

    expect(getLastArgument(WebView)).toMatchObject({
        source: { uri: 'file:///mock/document/documents/plan.pdf' },
        originWhitelist: ['file://*'],
        allowFileAccess: true,
        allowingReadAccessToURL: 'file:///mock/document/documents',
        javaScriptEnabled: false,
    })
})

it('reports that no viewer is installed', async () => {
    jest.spyOn(File.prototype, 'canPreview').mockResolvedValueOnce(false)

    expect(await nativeDocuments.openPreview(PDF_FILE)).toBe(false)
})

it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: true,
        assets: null,
    })

    expect(await nativeDocuments.pickDocument(['application/pdf'])).toBeNull()
})
