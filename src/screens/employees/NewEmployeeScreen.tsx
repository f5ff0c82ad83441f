import { useCreateEmployeeMutation } from '../../api/generated'
import { EmployeeForm } from './EmployeeForm'

export default function NewEmployeeScreen() {
    const [createEmployee] = useCreateEmployeeMutation()

    return (
        <EmployeeForm
            onSave={(employeeRequest) =>
                createEmployee({ employeeRequest }).unwrap()
            }
        />
    )
}
