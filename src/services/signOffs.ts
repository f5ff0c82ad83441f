import type { Post, SignOff } from '../api/generated'
import { i18n } from '../i18n/i18n'

/** What a post asks of its readers; also the translation key for that wording. */
export function getResponseType({ requires_signature }: Post) {
    return requires_signature ? 'signature' : 'acknowledgement'
}

export function partitionSignOffs<Item extends SignOff>(
    signOffs: readonly Item[],
) {
    return {
        completed: signOffs.filter(({ at }) => at !== null),
        pending: signOffs.filter(({ at }) => at === null),
    }
}

/** Returns what a reader must know about how the person came to sign. */
export function getSignOffRemarks(post: Post, signOff: SignOff): string[] {
    const remarks: string[] = []
    if (signOff.collected_by_name !== null) {
        remarks.push(
            i18n.t('feed.signOffs.collectedBy', {
                name: signOff.collected_by_name,
            }),
        )
    }
    if (
        signOff.post_revision !== null &&
        signOff.post_revision < post.revision
    ) {
        remarks.push(
            i18n.t('feed.signOffs.earlierRevision', {
                number: signOff.post_revision,
            }),
        )
    }
    return remarks
}
