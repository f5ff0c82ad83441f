import { expect, it, jest } from '@jest/globals'

import { siteDocumentsQuery } from '../store/offline/documents'
import { buildSiteDocument } from '../test/builders/documents'
import { createTestStore, waitForQueries } from '../test/createTestStore'
import { buildPage, FakeApi } from '../test/fakeApi'
import {
    cacheFile,
    getCachedFile,
    startDocumentCacheCleanup,
} from './documentCache'

const siteDocument = buildSiteDocument()

it('downloads a file only once', async () => {
    const { store, device } = createTestStore()
    const download = jest.spyOn(device.files, 'download')

    await store.dispatch(cacheFile(siteDocument))
    await store.dispatch(cacheFile(siteDocument))

    expect(download).toHaveBeenCalledTimes(1)
})

it('keeps a file name with path separators inside its directory', () => {
    const { path } = getCachedFile(
        'user-1',
        buildSiteDocument({ file_name: '../../plan #2.pdf' }),
    )

    expect(path).toBe('documents/user-1/file-1/_._.._plan _2.pdf')
})

it("deletes another user's files when a session starts", () => {
    const { store, device } = createTestStore()
    const { path } = getCachedFile('other-user', siteDocument)
    device.files.contents.set(path, 'content')

    startDocumentCacheCleanup({ store, device })

    expect(device.files.exists(path)).toBe(false)
})

it('deletes the file of a document that was removed', async () => {
    const api = new FakeApi().on(
        'GET /site-documents',
        buildPage([siteDocument]),
    )
    const { store, device } = createTestStore({ api })
    await waitForQueries(store)
    startDocumentCacheCleanup({ store, device })
    const { path } = await store.dispatch(cacheFile(siteDocument))

    api.on('GET /site-documents', buildPage([]))
    await store.dispatch(siteDocumentsQuery.refetch())

    expect(device.files.exists(path)).toBe(false)
})
