import { useTranslation } from 'react-i18next'

import { useUpdateEmployeeMutation, type Employee } from '../../api/generated'
import { Button } from '../../components/Button'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useDisclosure } from '../../hooks/useDisclosure'
import { DeactivationSheet } from './DeactivationSheet'

interface ActivationButtonProps {
    readonly employee: Employee
}

/** Deactivates an active employee after a confirmation, or reactivates an inactive one. */
export function ActivationButton({ employee }: ActivationButtonProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const [updateEmployee] = useUpdateEmployeeMutation()
    const sheet = useDisclosure()

    const setActive = useAsyncAction(async (active: boolean) => {
        sheet.close()
        await updateEmployee({
            id: employee.id,
            patchedEmployeeRequest: { active },
        }).unwrap()
        showSnackbar(
            t(
                active
                    ? 'employees.deactivation.reactivated'
                    : 'employees.deactivation.deactivated',
                { name: employee.name },
            ),
        )
    })

    if (!employee.active) {
        return (
            <Button
                mode="contained-tonal"
                icon="account-check-outline"
                loading={setActive.isRunning}
                onPress={() => setActive.run(true)}
            >
                {t('employees.deactivation.reactivate')}
            </Button>
        )
    }
    return (
        <>
            <Button
                isDestructive
                icon="account-off-outline"
                loading={setActive.isRunning}
                onPress={sheet.open}
            >
                {t('employees.deactivation.open')}
            </Button>
            {sheet.isOpen && (
                <DeactivationSheet
                    employee={employee}
                    onConfirm={() => setActive.run(false)}
                    onClose={sheet.close}
                />
            )}
        </>
    )
}
