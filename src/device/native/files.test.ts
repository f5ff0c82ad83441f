import { afterEach, expect, it, jest } from '@jest/globals'
import { File, Paths } from 'expo-file-system'

import { getLastArgument } from '../../test/mocks'
import { nativeFiles } from './files'

const DOWNLOAD_REQUEST = {
    url: 'https://api.test/media/1',
    token: 'secret',
    path: 'root/plan.pdf',
}

afterEach(async () => {
    jest.restoreAllMocks()
    await nativeFiles.remove('root')
})

it('moves a cache file into a new directory under the document directory', async () => {
    const cacheFile = new File(Paths.cache, 'photo.jpg')
    await cacheFile.write('jpeg')

    await nativeFiles.moveIntoDocuments(cacheFile.uri, 'root/photos/1.jpg')

    expect(await new File(Paths.document, 'root/photos/1.jpg').text()).toBe(
        'jpeg',
    )
})

it('replaces the destination of a copy', async () => {
    await nativeFiles.writeBase64('root/new.txt', 'bmV3')
    await nativeFiles.writeText('root/old.txt', 'old')

    await nativeFiles.copy('root/new.txt', 'root/old.txt')

    expect(await nativeFiles.readBase64('root/old.txt')).toBe('bmV3')
})

it('lists nested files by their relative paths', async () => {
    await nativeFiles.writeText('root/1/Site plan #2.txt', 'text')

    expect(nativeFiles.listFiles('root')).toEqual(['root/1/Site plan #2.txt'])
})

it.each(['root/1', 'root/1/note.txt'])('removes %s', async (path) => {
    await nativeFiles.writeText('root/1/note.txt', 'text')

    await nativeFiles.remove(path)

    expect(nativeFiles.exists('root/1/note.txt')).toBe(false)
})

it('downloads with the bearer token', async () => {
    const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync')

    await nativeFiles.download(DOWNLOAD_REQUEST)

    expect(getLastArgument(downloadFileAsync, 2)).toEqual({
        headers: { Authorization: 'Bearer secret' },
    })
})

it('leaves no partial file at path after an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(
        async (_url, destination) => {
            await new File(destination.uri).write('partial')
            throw new Error('Connection lost')
        },
    )

    await expect(nativeFiles.download(DOWNLOAD_REQUEST)).rejects.toThrow(
        'Connection lost',
    )

    expect(nativeFiles.exists('root/plan.pdf')).toBe(false)
})

it('gives a form part its URI, name and type', () => {
    const form = new FormData()
    const append = jest.spyOn(form, 'append')

    nativeFiles.appendToForm(form, 'file', {
        path: 'photos/1.jpg',
        mimeType: 'image/jpeg',
    })

    expect(getLastArgument(append, 1)).toEqual({
        uri: 'file:///mock/document/photos/1.jpg',
        name: '1.jpg',
        type: 'image/jpeg',
    })
})
