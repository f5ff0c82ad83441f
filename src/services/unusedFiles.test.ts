import { expect, it, jest } from '@jest/globals'

import { draftSaved } from '../store/drafts'
import { buildUser } from '../test/builders/accounts'
import { buildClockInItem, createPhotoFile } from '../test/builders/queueItems'
import { createTestStore } from '../test/createTestStore'
import { enqueueItem } from './syncQueue/enqueueItem'
import { removeUnusedFiles, startUnusedFileCleanup } from './unusedFiles'

function createStoreWithPhoto() {
    const { store, device } = createTestStore()
    return { store, device, photo: createPhotoFile(device) }
}

it.each([
    'photos/a.jpg',
    'signatures/a.png',
    'reports/a.pdf',
    'uploads/a/plan.pdf',
])('deletes %s when nothing refers to it', async (path) => {
    const { store, device } = createTestStore()
    await device.files.writeText(path, 'content')

    await removeUnusedFiles({ store, device })

    expect(device.files.exists(path)).toBe(false)
})

it("keeps the file of another user's queue item", async () => {
    const { store, device, photo } = createStoreWithPhoto()
    await store.dispatch(enqueueItem({ ...buildClockInItem(), files: [photo] }))

    await removeUnusedFiles(
        createTestStore({ device, user: buildUser({ id: 'other-user' }) }),
    )

    expect(device.files.exists(photo.path)).toBe(true)
})

it("keeps the file of another user's draft", async () => {
    const { store, device, photo } = createStoreWithPhoto()
    store.dispatch(
        draftSaved({
            key: 'other-user/incident',
            json: JSON.stringify({ photo }),
        }),
    )

    await removeUnusedFiles({ store, device })

    expect(device.files.exists(photo.path)).toBe(true)
})

it('keeps the file of a queue item in an unknown format', async () => {
    const { store, device, photo } = createStoreWithPhoto()
    await device.storage.setItem(
        'syncQueue/user-1/item-1',
        JSON.stringify({ formatVersion: 99, attachment: photo.path }),
    )

    await removeUnusedFiles({ store, device })

    expect(device.files.exists(photo.path)).toBe(true)
})

it('keeps a file that is created while storage is being read', async () => {
    const { store, device } = createStoreWithPhoto()

    const removal = removeUnusedFiles({ store, device })
    const newPhoto = createPhotoFile(device, 'photo-2')
    await removal

    expect(device.files.exists(newPhoto.path)).toBe(true)
})

it('deletes nothing when the storage read rejects', async () => {
    const { store, device, photo } = createStoreWithPhoto()
    jest.spyOn(device.storage, 'multiGet').mockRejectedValue(
        new Error('database locked'),
    )

    await expect(removeUnusedFiles({ store, device })).rejects.toThrow(
        'database locked',
    )

    expect(device.files.exists(photo.path)).toBe(true)
})

it('deletes nothing when a listed key returns no value', async () => {
    const { store, device, photo } = createStoreWithPhoto()
    jest.spyOn(device.storage, 'multiGet').mockResolvedValue([
        ['syncQueue/user-1/item-1', null],
    ])

    await removeUnusedFiles({ store, device })

    expect(device.files.exists(photo.path)).toBe(true)
})

it('does not run again for a later session', () => {
    const { store, device } = createTestStore()
    startUnusedFileCleanup({ store, device })
    const listFiles = jest.spyOn(device.files, 'listFiles')

    startUnusedFileCleanup({ store, device })

    expect(listFiles).not.toHaveBeenCalled()
})
