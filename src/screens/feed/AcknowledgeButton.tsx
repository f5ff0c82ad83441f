import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Post } from '../../api/generated'
import type { UploadFile } from '../../api/media'
import { Button } from '../../components/Button'
import { SignatureModal } from '../../components/signature/SignatureModal'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { acknowledgePost } from '../../services/acknowledgements'
import { getResponseType } from '../../services/signOffs'
import { useAppDispatch } from '../../store/hooks'

export function AcknowledgeButton({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()
    const user = useCurrentUser()
    const dispatch = useAppDispatch()
    const showSnackbar = useSnackbar()
    // A snapshot: the signature must not apply to an edit that arrives while the pad is open.
    const [postToSign, setPostToSign] = useState<Post | null>(null)
    const responseType = getResponseType(post)

    const saveAcknowledgement = async (signature: UploadFile | null) => {
        await dispatch(acknowledgePost(postToSign ?? post, user, signature))
        showSnackbar(t(`feed.${responseType}.completed`))
    }
    const confirmReading = useAsyncAction(() => saveAcknowledgement(null))

    return (
        <>
            <Button
                mode="contained"
                icon={post.requires_signature ? 'draw' : 'check'}
                loading={confirmReading.isRunning}
                onPress={() =>
                    post.requires_signature
                        ? setPostToSign(post)
                        : confirmReading.run()
                }
            >
                {t(`feed.${responseType}.action`)}
            </Button>
            {postToSign && (
                <SignatureModal
                    signerName={user.name}
                    statement={t('feed.statement', { title: postToSign.title })}
                    onSign={saveAcknowledgement}
                    onClose={() => setPostToSign(null)}
                />
            )}
        </>
    )
}
