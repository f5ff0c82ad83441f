import { expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'
import { z } from 'zod'

import { selectDraft } from '../../store/drafts'
import { createFakeDevice } from '../../test/fakeDevice'
import { FAKE_PHOTO } from '../../test/fakeDevice/views'
import { renderScreen } from '../../test/renderScreen'
import { FormScreen } from './FormScreen'
import { PhotosField } from './PhotosField'
import { photosSchema } from './photosSchema'
import { useDraftForm } from './useDraftForm'

const DRAFT_KEY = 'user-1/sample'
const schema = z.object({ photos: photosSchema })

function PhotoForm({ isAdding = false }: Readonly<{ isAdding?: boolean }>) {
    const { form, closeDraft } = useDraftForm('sample', schema, {
        photos: { items: [], isAdding },
    })
    const submitForm = () => {
        closeDraft()
        return Promise.resolve()
    }

    return (
        <FormScreen
            hasDraft
            title="Sample"
            form={form}
            onSubmit={submitForm}
            onSuccess={() => undefined}
        >
            <PhotosField control={form.control} name="photos" label="Photos" />
        </FormScreen>
    )
}

function createDeviceWithPendingPhoto() {
    const device = createFakeDevice()
    jest.mocked(device.images.getPendingImages).mockResolvedValue([FAKE_PHOTO])
    return device
}

async function renderWithOpenPicker() {
    const view = await renderScreen(<PhotoForm />)
    jest.spyOn(view.device.images, 'pickFromCamera').mockReturnValue(
        new Promise(() => undefined),
    )
    await userEvent.press(screen.getByText('Take photo'))
    return view
}

it('records in the draft that the picker is open', async () => {
    const { store } = await renderWithOpenPicker()

    expect(selectDraft(store.getState(), DRAFT_KEY)).toContain(
        '"isAdding":true',
    )
})

it('recovers the pending photo of its own picker', async () => {
    await renderScreen(<PhotoForm isAdding />, {
        device: createDeviceWithPendingPhoto(),
    })

    expect(
        await screen.findByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeOnTheScreen()
})

it("leaves the pending photo of another screen's picker", async () => {
    const device = createDeviceWithPendingPhoto()

    await renderScreen(<PhotoForm />, { device })

    expect(device.images.getPendingImages).not.toHaveBeenCalled()
})

it('refuses a submission while photos are being added', async () => {
    await renderWithOpenPicker()

    await userEvent.press(screen.getByText('Save'))

    expect(
        await screen.findByText('Wait until the photos have been added.'),
    ).toBeOnTheScreen()
})

it('stops adding when the picker fails', async () => {
    const { store, device } = await renderScreen(<PhotoForm />)
    jest.spyOn(device.images, 'pickFromCamera').mockRejectedValue(
        new Error('no camera'),
    )

    await userEvent.press(screen.getByText('Take photo'))

    expect(selectDraft(store.getState(), DRAFT_KEY)).toContain(
        '"isAdding":false',
    )
})

it('stores no draft for a change after the submission', async () => {
    const { store } = await renderScreen(<PhotoForm />)
    await userEvent.press(screen.getByText('Save'))

    await userEvent.press(screen.getByText('Take photo'))

    await screen.findByRole('button', { name: 'Photo 1 of 1' })
    expect(selectDraft(store.getState(), DRAFT_KEY)).toBeUndefined()
})
