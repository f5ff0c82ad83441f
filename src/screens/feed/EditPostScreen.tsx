import { useTranslation } from 'react-i18next'

import { useUpdatePostMutation, type Post } from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useInitialRecord } from '../../hooks/useInitialRecord'
import { toRemoteFile } from '../../services/documentCache'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { AttachmentsField } from './AttachmentsField'
import { PostLoader } from './PostLoader'
import { postSchema, toPostContent, type PostValues } from './postSchema'
import { PostTextFields } from './PostTextFields'

function EditPostForm({ post }: Readonly<{ post: Post }>) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [updatePost] = useUpdatePostMutation()
    const initialPost = useInitialRecord(post)
    const { id, kind, title, body, site_id, requires_signature } = post
    const form = useValidatedForm(postSchema, {
        kind,
        title,
        body,
        site_id,
        requires_signature,
        attachments: post.attachments.map(toRemoteFile),
        isUploading: false,
    })

    const savePost = async (values: PostValues) => {
        await updatePost({
            id,
            patchedPostEditRequest: omitUnchangedFields(
                toPostContent(values),
                initialPost,
            ),
        }).unwrap()
        showSnackbar(t('feed.form.saved'))
    }

    return (
        <FormScreen
            title={t('feed.form.editTitle')}
            form={form}
            onSubmit={savePost}
        >
            <PostTextFields control={form.control} />
            <AttachmentsField form={form} />
        </FormScreen>
    )
}

export default function EditPostScreen() {
    return <PostLoader>{(post) => <EditPostForm post={post} />}</PostLoader>
}
