import { describe, expect, it, jest } from '@jest/globals'
import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import type { Post } from '../../api/generated'
import { acknowledgePost } from '../../services/acknowledgements'
import { myPostsQuery } from '../../store/offline/feed'
import {
    selectQueuedItems,
    selectUnsentItems,
} from '../../store/syncQueue/selectors'
import { buildUser } from '../../test/builders/accounts'
import { buildEditedPost, buildPost } from '../../test/builders/posts'
import { buildPage, FakeApi } from '../../test/fakeApi'
import { renderScreen } from '../../test/renderScreen'
import { drawAndConfirmSignature } from '../../test/signature'
import FeedScreen from './FeedScreen'
import PostScreen from './PostScreen'

/** `GET /posts/{id}` and every write get no response, as without signal. */
function renderPost(overrides: Partial<Post> = {}) {
    const api = new FakeApi().on(
        'GET /posts',
        buildPage([buildPost(overrides)]),
    )
    return renderScreen(<PostScreen />, { api, params: { id: 'post-1' } })
}

describe('FeedScreen', () => {
    it('lists an old post that needs action before a newer post', async () => {
        const oldPost = buildPost({
            title: 'Old title',
            created_at: '2025-01-01T07:00:00Z',
        })
        const newPost = buildPost({
            id: 'post-2',
            title: 'New title',
            needs_action: false,
        })
        const api = new FakeApi().on('GET /posts', ({ params }) =>
            buildPage([params.needs_action ? oldPost : newPost]),
        )

        await renderScreen(<FeedScreen />, { api })

        const titles = await screen.findAllByText(/ title$/)
        expect(titles).toHaveLength(2)
        expect(titles[0]).toHaveTextContent('Old title')
    })

    it('stops asking for action once an acknowledgement is queued', async () => {
        const post = buildPost({ requires_signature: false })
        const { store } = await renderScreen(<FeedScreen />, {
            api: new FakeApi().on('GET /posts', buildPage([post])),
        })
        await screen.findByText('Needs your attention')

        await act(() =>
            store.dispatch(acknowledgePost(post, buildUser(), null)),
        )

        expect(screen.queryByText('Needs your attention')).not.toBeOnTheScreen()
    })
})

describe('PostScreen', () => {
    it('acknowledges a post without a signature in one tap', async () => {
        await renderPost({ requires_signature: false })

        await userEvent.press(screen.getByText('I have read this'))

        expect(
            await screen.findByText(
                /^You acknowledged this on .* Waiting to send\.$/,
            ),
        ).toBeOnTheScreen()
    })

    it('signs the revision that was on screen when the pad opened', async () => {
        const { store, api } = await renderPost()
        await userEvent.press(screen.getByText('Sign'))
        api.on('GET /posts', buildPage([buildPost({ revision: 2 })]))
        await act(() => store.dispatch(myPostsQuery.refetch()))

        await drawAndConfirmSignature()

        await screen.findByText(/^You signed this/)
        expect(
            selectQueuedItems(store.getState(), 'acknowledgement'),
        ).toMatchObject([
            {
                payload: { post_revision: 1 },
                files: [{ mimeType: 'image/png' }],
            },
        ])
    })

    it('shows the text that was signed before an edit', async () => {
        await renderPost(buildEditedPost('First wording'))

        expect(screen.getByText('First wording')).toBeOnTheScreen()
    })

    it('keeps the pad open when the signature cannot be stored', async () => {
        const { device } = await renderPost()
        await userEvent.press(screen.getByText('Sign'))
        jest.spyOn(device.storage, 'setItem').mockRejectedValue(
            new Error('disk full'),
        )

        await drawAndConfirmSignature()

        await screen.findByRole('alert')
        expect(screen.getByLabelText('Signature pad')).toBeOnTheScreen()
    })

    it('treats an earlier acknowledgement from another phone as sent', async () => {
        const { store, api } = await renderPost({ requires_signature: false })
        api.on('POST /acknowledgements', {
            id: 'earlier',
            post_id: 'post-1',
            user_id: 'user-1',
        })

        await userEvent.press(screen.getByText('I have read this'))

        await waitFor(() =>
            expect(api.getRequests('POST /acknowledgements')).toHaveLength(1),
        )
        await waitFor(() =>
            expect(selectUnsentItems(store.getState())).toEqual([]),
        )
    })
})
