import { describe, expect, it } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'
import type { ReactElement } from 'react'

import { selectQueuedItems } from '../../store/syncQueue/selectors'
import { buildAdmin, buildUser } from '../../test/builders/accounts'
import { buildPost, buildSignOff } from '../../test/builders/posts'
import { buildErrorResponse, buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { drawAndConfirmSignature } from '../../test/signature'
import EditPostScreen from './EditPostScreen'
import NewPostScreen from './NewPostScreen'
import PostScreen from './PostScreen'
import PresentTalkScreen from './PresentTalkScreen'
import SignOffScreen from './SignOffScreen'

const SIGN_OFFS = buildPage([
    buildSignOff({ at: '2026-12-07T07:05:00Z', post_revision: 1 }),
    buildSignOff({ user_id: 'user-2', user_name: 'Priya Shah' }),
])

function renderAsAdmin(
    element: ReactElement,
    { api = new FakeApi(), post = buildPost() } = {},
) {
    api.on('GET /posts', buildPage([post])).on(
        'GET /employees',
        buildPage([buildUser()]),
    )
    return renderScreen(element, {
        api,
        user: buildAdmin(),
        params: { id: post.id },
    })
}

async function renderFilledPostForm() {
    const view = await renderAsAdmin(<NewPostScreen />)
    view.device.documents.pickDocument.mockResolvedValue({
        uri: 'file:///cache/plan.pdf',
        name: 'plan.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 1000,
    })
    await userEvent.paste(screen.getByLabelText('Title'), 'Ladders')
    await userEvent.paste(screen.getByLabelText('Text'), 'Tie them.')
    return view
}

describe('NewPostScreen', () => {
    it('publishes a post with its attachment', async () => {
        const { api } = await renderFilledPostForm()
        api.on('POST /media', {
            id: 'file-1',
            file_name: 'plan.pdf',
            content_type: 'application/pdf',
            size_bytes: 1000,
        }).on('POST /posts', buildPost())
        await userEvent.press(screen.getByText('Attach a file'))
        await screen.findByText('plan.pdf')

        await userEvent.press(screen.getByText('Publish'))

        await screen.findByText('Post published')
        expect(api.getRequests('POST /posts')[0]?.body).toEqual({
            kind: 'toolbox',
            title: 'Ladders',
            body: 'Tie them.',
            site_id: null,
            requires_signature: true,
            attachment_ids: ['file-1'],
        })
    })

    it('refuses to publish while an attachment is uploading', async () => {
        const { api } = await renderFilledPostForm()
        api.on('POST /media', () => new Promise(() => undefined))
        await userEvent.press(screen.getByText('Attach a file'))

        await userEvent.press(screen.getByText('Publish'))

        expect(
            await screen.findByText('Wait for the file to finish uploading.'),
        ).toBeOnTheScreen()
    })
})

describe('EditPostScreen', () => {
    it('sends only the changed field', async () => {
        const { api } = await renderAsAdmin(<EditPostScreen />)
        api.on('PATCH /posts/post-1', buildPost())
        await userEvent.paste(screen.getByLabelText('Title'), 'Ladders')

        await userEvent.press(screen.getByText('Save'))

        await screen.findByText('Post saved')
        expect(api.getRequests('PATCH /posts/post-1')[0]?.body).toEqual({
            title: 'Ladders',
        })
    })

    it('keeps the text when the post was locked in the meantime', async () => {
        const { api } = await renderAsAdmin(<EditPostScreen />)
        api.on(
            'PATCH /posts/post-1',
            buildErrorResponse(409, { detail: 'It can no longer be changed.' }),
        )
        await userEvent.paste(screen.getByLabelText('Text'), 'Reworded')

        await userEvent.press(screen.getByText('Save'))

        await screen.findByText('It can no longer be changed.')
        expect(screen.getByLabelText('Text')).toHaveDisplayValue('Reworded')
    })
})

describe('PostScreen', () => {
    it.each([
        [0, 1],
        [1, 0],
    ])(
        'with %i acknowledgements has %i edit buttons',
        async (acknowledgementCount, expectedCount) => {
            await renderAsAdmin(<PostScreen />, {
                post: buildPost({
                    acknowledgement_count: acknowledgementCount,
                }),
            })

            await screen.findByText('Working at height')
            expect(
                screen.queryAllByRole('button', { name: 'Edit' }),
            ).toHaveLength(expectedCount)
        },
    )
})

describe('SignOffScreen', () => {
    it('counts those who have signed', async () => {
        await renderAsAdmin(<SignOffScreen />, {
            api: new FakeApi().on('GET /posts/post-1/sign-offs', SIGN_OFFS),
        })

        expect(await screen.findByText('1 of 2 signed')).toBeOnTheScreen()
    })

    it('says how many people were reminded', async () => {
        const api = new FakeApi()
            .on('GET /posts/post-1/sign-offs', SIGN_OFFS)
            .on('POST /posts/post-1/remind', { reminded_count: 1 })
        await renderAsAdmin(<SignOffScreen />, { api })

        await userEvent.press(await screen.findByText('Remind the rest'))

        expect(await screen.findByText('Reminded 1 person')).toBeOnTheScreen()
    })
})

describe('PresentTalkScreen', () => {
    it('collects a signature when the sign-off sheet cannot be loaded', async () => {
        const { store } = await renderAsAdmin(<PresentTalkScreen />)
        await userEvent.press(screen.getByText('Collect signatures'))
        await userEvent.press(await screen.findByText('Dan Okafor'))

        await drawAndConfirmSignature()

        await screen.findByText(/Collected by Ana Reyes/)
        expect(
            selectQueuedItems(store.getState(), 'acknowledgement'),
        ).toMatchObject([{ payload: { post_id: 'post-1', user_id: 'user-1' } }])
    })
})
