import { expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import { createRef } from 'react'
import SignatureView, {
    type SignatureViewProps,
} from 'react-native-signature-canvas'

import { getLastArgument } from '../../test/mocks'
import type { SignaturePadHandle } from '../signature'
import NativeSignaturePad from './NativeSignaturePad'

jest.mock('react-native-signature-canvas', () => jest.fn(() => null))

async function mountPad() {
    const padRef = createRef<SignaturePadHandle>()
    await render(
        <NativeSignaturePad ref={padRef} accessibilityLabel="Signature" />,
    )
    return {
        pad: padRef.current,
        viewProps: getLastArgument(SignatureView) as SignatureViewProps,
    }
}

it('reads the PNG without its data URI prefix', async () => {
    const { pad, viewProps } = await mountPad()
    viewProps.onBegin?.()

    const result = pad?.readPngBase64()
    viewProps.onOK?.('data:image/png;base64,cG5n')

    expect(await result).toBe('cG5n')
})

it('reads null from a pad that was cleared', async () => {
    const { pad, viewProps } = await mountPad()
    viewProps.onBegin?.()
    pad?.clear()

    const result = pad?.readPngBase64()
    viewProps.onEmpty?.()

    expect(await result).toBeNull()
})

it('reads null from an untouched pad without waiting for the WebView', async () => {
    const { pad } = await mountPad()

    expect(await pad?.readPngBase64()).toBeNull()
})
