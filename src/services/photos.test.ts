import { expect, it } from '@jest/globals'

import { createFakeDevice, FAKE_PHOTO } from '../test/fakeDevice'
import { preparePhoto } from './photos'

async function prepareClockPhoto(bytesPerPixel: number) {
    const device = createFakeDevice()
    device.images.resizeToJpeg.mockImplementation((_uri, { maxEdgePx }) =>
        Promise.resolve({
            uri: `${maxEdgePx}px`,
            width: maxEdgePx,
            height: maxEdgePx,
            sizeBytes: maxEdgePx ** 2 * bytesPerPixel,
        }),
    )
    const { path } = await preparePhoto(device, FAKE_PHOTO, 'clock')
    return device.files.contents.get(path)
}

it('stores a clock photo at 960 px in the document directory', async () => {
    expect(await prepareClockPhoto(0.1)).toBe('960px')
})

it('reduces a detailed clock photo until it is within 150 KB', async () => {
    expect(await prepareClockPhoto(0.4)).toBe('540px')
})

it('keeps a photo that never reaches the size limit', async () => {
    expect(await prepareClockPhoto(100)).toBe('304px')
})
