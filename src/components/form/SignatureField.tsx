import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { UploadFile } from '../../api/media'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useDisclosure } from '../../hooks/useDisclosure'
import { Button } from '../Button'
import { Column } from '../layout'
import { SignatureImage } from '../signature/SignatureImage'
import { SignatureModal } from '../signature/SignatureModal'
import { FieldFrame } from './FieldFrame'
import { useField, type Field, type FieldProps } from './useField'

interface SignatureFieldProps<
    Values extends FieldValues,
> extends FieldProps<Values> {
    readonly statement: string
}

/** Holds the current user's signature as an UploadFile, or null. */
export function SignatureField<Values extends FieldValues>(
    props: SignatureFieldProps<Values>,
) {
    const { t } = useTranslation()
    const { name } = useCurrentUser()
    const field: Field<UploadFile | null> = useField(props)
    const modal = useDisclosure()

    return (
        <FieldFrame
            label={props.label}
            helperText={props.helperText}
            errorMessage={field.errorMessage}
        >
            <Column $gap="sm">
                {field.value && (
                    <SignatureImage
                        signature={field.value}
                        label={t('reports.signature.of', { name })}
                    />
                )}
                <Button mode="outlined" icon="draw" onPress={modal.open}>
                    {t(
                        field.value
                            ? 'reports.signature.redo'
                            : 'reports.signature.add',
                    )}
                </Button>
            </Column>
            {modal.isOpen && (
                <SignatureModal
                    signerName={name}
                    statement={props.statement}
                    onSign={field.onChange}
                    onClose={modal.close}
                />
            )}
        </FieldFrame>
    )
}
