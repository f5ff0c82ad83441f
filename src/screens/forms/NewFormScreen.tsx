import { useCreateFormMutation } from '../../api/generated'
import { FormBuilder } from './FormBuilder'

export default function NewFormScreen() {
    const [createForm] = useCreateFormMutation()

    return (
        <FormBuilder
            onSave={(formRequest) => createForm({ formRequest }).unwrap()}
        />
    )
}
