import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useCreatePostMutation } from '../../api/generated'
import { FormScreen } from '../../components/form/FormScreen'
import { SelectField } from '../../components/form/SelectField'
import { SwitchField } from '../../components/form/SwitchField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useSiteOptions } from '../../hooks/useOptions'
import { AttachmentsField } from './AttachmentsField'
import { postSchema, toPostContent, type PostValues } from './postSchema'
import { PostTextFields } from './PostTextFields'

export default function NewPostScreen() {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const siteOptions = useSiteOptions()
    const [createPost] = useCreatePostMutation()
    const form = useValidatedForm(postSchema, {
        kind: 'toolbox',
        title: '',
        body: '',
        site_id: null,
        requires_signature: true,
        attachments: [],
        isUploading: false,
    })
    const { control } = form
    const siteId = useWatch({ control, name: 'site_id' })

    const publishPost = async (values: PostValues) => {
        const { site_id, requires_signature } = values
        await createPost({
            postRequest: {
                ...toPostContent(values),
                site_id,
                requires_signature,
            },
        }).unwrap()
        showSnackbar(t('feed.form.published'))
    }

    return (
        <FormScreen
            title={t('feed.create')}
            form={form}
            submitLabel={t('feed.form.publish')}
            onSubmit={publishPost}
        >
            <PostTextFields control={control} />
            <SelectField
                control={control}
                name="site_id"
                label={t('feed.audience')}
                options={[
                    { value: null, label: t('common.everyone') },
                    ...siteOptions,
                ]}
                helperText={
                    siteId === null ? undefined : t('feed.form.siteHint')
                }
            />
            <SwitchField
                control={control}
                name="requires_signature"
                label={t('feed.form.requiresSignature')}
                helperText={t('feed.form.requiresSignatureHint')}
            />
            <AttachmentsField form={form} />
        </FormScreen>
    )
}
