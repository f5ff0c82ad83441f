import type { Post, SignOff } from '../../api/generated'

export function buildPost(overrides: Partial<Post> = {}): Post {
    return {
        id: 'post-1',
        kind: 'toolbox',
        title: 'Working at height',
        body: 'Check the tag before you climb.',
        site_id: null,
        site_name: null,
        requires_signature: true,
        attachment_ids: [],
        attachments: [],
        author_id: 'admin-1',
        author_name: 'Sam Carter',
        revision: 1,
        active: true,
        acknowledged_at: null,
        needs_action: true,
        acknowledgement_count: 0,
        acknowledged_revisions: [],
        created_at: '2026-12-07T07:00:00Z',
        ...overrides,
    }
}

/** A post that was edited after someone without signal had read it. */
export function buildEditedPost(earlierBody: string): Post {
    return buildPost({
        revision: 2,
        acknowledged_revisions: [
            {
                number: 1,
                kind: 'toolbox',
                title: 'Ladders',
                body: earlierBody,
                attachments: [],
            },
        ],
    })
}

export function buildSignOff(overrides: Partial<SignOff> = {}): SignOff {
    return {
        user_id: 'user-1',
        user_name: 'Dan Okafor',
        at: null,
        post_revision: null,
        signature_id: null,
        collected_by_name: null,
        ...overrides,
    }
}
