import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Post, SignOff } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { Toolbar } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { SearchBar } from '../../components/SearchBar'
import { SignatureModal } from '../../components/signature/SignatureModal'
import { useSnackbar } from '../../context/SnackbarProvider'
import { acknowledgePost } from '../../services/acknowledgements'
import { partitionSignOffs } from '../../services/signOffs'
import { useAppDispatch } from '../../store/hooks'
import { matchesSearch } from '../../utils/text'
import { SignOffRow } from './SignOffRow'
import { useSignOffs } from './useSignOffs'

/** Attendees hold the phone here, so it shows who has signed but not their signatures. */
export function AttendeeList({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    const [searchText, setSearchText] = useState('')
    const [signer, setSigner] = useState<SignOff | null>(null)
    const { signOffs, otherPeople } = useSignOffs(post.id)

    const isMatch = ({ user_name }: SignOff) =>
        matchesSearch(user_name, searchText)
    const { completed, pending } = partitionSignOffs(signOffs.filter(isMatch))

    const saveSignature = async (
        { user_id, user_name }: SignOff,
        signature: UploadFile,
    ) => {
        await dispatch(
            acknowledgePost(post, { id: user_id, name: user_name }, signature),
        )
        setSearchText('')
        showSnackbar(t('feed.present.thanks', { name: user_name }))
    }

    return (
        <>
            <Toolbar>
                <SearchBar
                    label={t('feed.present.search')}
                    value={searchText}
                    onChange={setSearchText}
                />
            </Toolbar>
            <CardSectionList
                header={
                    <Notice
                        tone="primary"
                        icon="gesture-tap"
                        message={t('feed.present.instruction')}
                    />
                }
                sections={[
                    {
                        key: 'pending',
                        title: t('feed.signature.pending'),
                        items: pending,
                    },
                    {
                        key: 'completed',
                        title: t('feed.signature.completed'),
                        items: completed,
                    },
                    {
                        key: 'others',
                        title: t(
                            signOffs.length > 0
                                ? 'feed.present.others'
                                : 'common.everyone',
                        ),
                        items: otherPeople.filter(isMatch),
                    },
                ]}
                getKey={(signOff) => signOff.user_id}
                renderItem={(signOff) => (
                    <SignOffRow
                        post={post}
                        signOff={signOff}
                        onPress={
                            signOff.at === null
                                ? () => setSigner(signOff)
                                : undefined
                        }
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="account-search-outline"
                        title={t('feed.present.empty.title')}
                        description={t('feed.present.empty.description')}
                    />
                }
            />
            {signer && (
                <SignatureModal
                    signerName={signer.user_name}
                    statement={t('feed.present.statement', {
                        title: post.title,
                    })}
                    onSign={(signature) => saveSignature(signer, signature)}
                    onClose={() => setSigner(null)}
                />
            )}
        </>
    )
}
