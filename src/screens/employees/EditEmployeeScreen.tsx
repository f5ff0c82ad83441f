import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
    useGetEmployeeQuery,
    useUpdateEmployeeMutation,
} from '../../api/generated'
import { RecordLoader } from '../../components/RecordLoader'
import { useInitialRecord } from '../../hooks/useInitialRecord'
import { omitUnchangedFields } from '../../utils/omitUnchangedFields'
import { EmployeeForm } from './EmployeeForm'

export default function EditEmployeeScreen() {
    const { t } = useTranslation()
    const { id } = useLocalSearchParams<{ id: string }>()
    const employeeQuery = useGetEmployeeQuery({ id })
    const initialEmployee = useInitialRecord(employeeQuery.currentData)
    const [updateEmployee] = useUpdateEmployeeMutation()

    return (
        <RecordLoader title={t('employees.edit')} query={employeeQuery}>
            {(employee) => (
                <EmployeeForm
                    employee={employee}
                    onSave={(request) =>
                        updateEmployee({
                            id,
                            patchedEmployeeRequest: omitUnchangedFields(
                                request,
                                initialEmployee,
                            ),
                        }).unwrap()
                    }
                />
            )}
        </RecordLoader>
    )
}
