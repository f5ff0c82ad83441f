import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { ApiRecord } from './ApiClient'
import { uploadPhoto } from './clockEvents'
import type { TestCompany, TestUser } from './TestCompany'

export function createSubcontractor(
    company: TestCompany,
    companyName: string,
    name = 'Elena Petrova',
): Promise<TestUser> {
    return company.createEmployee({
        name,
        is_subcontractor: true,
        subcontractor_company: companyName,
    })
}

/** `fields` needs `site_id` and `date`. */
export async function submitReportThroughApi(
    author: TestUser,
    fields: object,
): Promise<ApiRecord> {
    return author.api.post('/daily-reports', {
        id: randomUUID(),
        notes: 'Pulled the lighting circuits.',
        headcount: 4,
        signature_id: await uploadPhoto(author),
        ...fields,
    })
}

/** Returns a base64 JPEG at the app's photo dimensions; noise compresses worse than a real scene. */
function drawNoisePhoto(isPortrait: boolean): string {
    const [width, height] = isPortrait ? [1200, 1600] : [1600, 1200]
    const noiseSize = 128
    const pixels = crypto.getRandomValues(
        new Uint8ClampedArray(noiseSize * noiseSize * 4),
    )
    const noise = new OffscreenCanvas(noiseSize, noiseSize)
    noise.getContext('2d')?.putImageData(new ImageData(pixels, noiseSize), 0, 0)
    const canvas = Object.assign(document.createElement('canvas'), {
        width,
        height,
    })
    canvas.getContext('2d')?.drawImage(noise, 0, 0, width, height)
    return canvas
        .toDataURL('image/jpeg', 0.9)
        .replace('data:image/jpeg;base64,', '')
}

/** Each photo differs, because a PDF stores identical images once. */
export async function uploadLargePhotos(
    page: Page,
    user: TestUser,
    photoCount: number,
): Promise<string[]> {
    const photoIds = Array.from({ length: photoCount }, () => randomUUID())
    for (const [index, id] of photoIds.entries()) {
        const base64 = await page.evaluate(drawNoisePhoto, index % 3 === 2)
        const formData = new FormData()
        formData.append('id', id)
        formData.append(
            'file',
            new Blob([Buffer.from(base64, 'base64')]),
            'photo.jpg',
        )
        await user.api.post('/media', formData)
    }
    return photoIds
}
