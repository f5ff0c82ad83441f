import { useLocalSearchParams } from 'expo-router'

import { useCreateLicenceMutation } from '../../api/generated'
import { LicenceForm } from './LicenceForm'

export default function NewLicenceScreen() {
    const { user_id } = useLocalSearchParams<{ user_id?: string }>()
    const [createLicence] = useCreateLicenceMutation()

    return (
        <LicenceForm
            licence={{ user_id }}
            onSave={(licenceRequest) =>
                createLicence({ licenceRequest }).unwrap()
            }
        />
    )
}
