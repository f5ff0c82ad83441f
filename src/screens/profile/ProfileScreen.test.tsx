import { describe, expect, it } from '@jest/globals'

import { buildUser } from '../../test/builders/accounts'
import { FakeApi } from '../../test/fakeApi'
import { pressControl, waitForRequest } from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import ProfileScreen from './ProfileScreen'

describe('ProfileScreen', () => {
    it('uploads a photo and attaches it to the profile', async () => {
        const api = new FakeApi()
            .on('POST /media', { id: 'photo-1' })
            .on('PATCH /me', buildUser())
        await renderScreen(<ProfileScreen />, { api })

        await pressControl('Add photo')
        await pressControl(/Take photo/)

        const { body } = await waitForRequest(api, 'PATCH /me')
        expect(body).toEqual({ photo_id: 'photo-1' })
    })

    it('keeps the photo when the picker is cancelled', async () => {
        const { api, device } = await renderScreen(<ProfileScreen />, {
            user: buildUser({ photo_id: 'photo-1' }),
        })
        device.images.pickFromLibrary.mockResolvedValue([])

        await pressControl('Change photo')
        await pressControl(/Choose a photo/)

        expect(api.getRequests('PATCH /me')).toEqual([])
    })
})
