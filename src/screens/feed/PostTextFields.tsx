import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { SegmentedField } from '../../components/form/SegmentedField'
import { TextField } from '../../components/form/TextField'
import { usePostKindOptions } from './postKinds'
import type { PostValues } from './postSchema'

export function PostTextFields({
    control,
}: Readonly<{ control: Control<PostValues> }>) {
    const { t } = useTranslation()
    const kindOptions = usePostKindOptions()

    return (
        <>
            <SegmentedField
                control={control}
                name="kind"
                label={t('feed.kind')}
                options={kindOptions}
            />
            <TextField
                control={control}
                name="title"
                label={t('feed.form.title')}
            />
            <TextField
                multiline
                control={control}
                name="body"
                label={t('feed.form.body')}
                helperText={t('feed.form.bodyHint')}
            />
        </>
    )
}
