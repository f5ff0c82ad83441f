import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useGetEmployeeQuery,
    useUpdateEmployeeMutation,
} from '../../api/generated'
import { RecordLoader } from '../../components/RecordLoader'
import { EmployeeForm } from './EmployeeForm'

export default function EditEmployeeScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const employeeQuery = useGetEmployeeQuery({ id })
    const [updateEmployee] = useUpdateEmployeeMutation()

    return (
        <RecordLoader title={t('employees.edit')} query={employeeQuery}>
            {(employee) => (
                <EmployeeForm
                    employee={employee}
                    onSave={(patchedEmployeeRequest) =>
                        updateEmployee({ id, patchedEmployeeRequest }).unwrap()
                    }
                />
            )}
        </RecordLoader>
    )
}
