import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import type { Employee, EmployeeRequest } from '../../api/generated'
import {
    emailSchema,
    newPasswordSchema,
} from '../../components/form/accountSchemas'
import { FormScreen } from '../../components/form/FormScreen'
import { EMAIL_INPUT_PROPS } from '../../components/form/keyboards'
import { SegmentedField } from '../../components/form/SegmentedField'
import { SwitchField } from '../../components/form/SwitchField'
import { PasswordField, TextField } from '../../components/form/TextField'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useCompany } from '../../hooks/useCompany'
import { useCurrentUser } from '../../hooks/useCurrentUser'

const ROLES = ['employee', 'admin'] as const

const employeeSchema = z.object({
    name: z.string().trim().min(1).max(200),
    email: emailSchema,
    mobile: z.string().trim(),
    employee_number: z.string().trim().max(50),
    role: z.enum(ROLES),
    is_subcontractor: z.boolean(),
    subcontractor_company: z.string().trim().max(200),
    password: newPasswordSchema.or(z.literal('')),
})

type EmployeeValues = z.infer<typeof employeeSchema>

interface EmployeeFormProps {
    readonly employee?: Employee
    readonly onSave: (request: EmployeeRequest) => Promise<Employee>
}

function buildInitialValues(employee: Partial<Employee> = {}): EmployeeValues {
    return {
        name: employee.name ?? '',
        email: employee.email ?? '',
        mobile: employee.mobile ?? '',
        employee_number: employee.employee_number ?? '',
        role: employee.role ?? 'employee',
        is_subcontractor: employee.is_subcontractor ?? false,
        subcontractor_company: employee.subcontractor_company ?? '',
        password: '',
    }
}

export function EmployeeForm({ employee, onSave }: EmployeeFormProps) {
    const { t } = useTranslation()
    const showSnackbar = useSnackbar()
    const { is_email_configured } = useCompany()
    // Profile changes a user's own email address and password, after verification.
    const canEditCredentials = useCurrentUser().id !== employee?.id
    const form = useValidatedForm(employeeSchema, buildInitialValues(employee))
    const { control } = form
    const [role, isSubcontractor] = useWatch({
        control,
        name: ['role', 'is_subcontractor'],
    })
    const initialPasswordHelp = t(
        is_email_configured
            ? 'employees.password.invitationHelp'
            : 'employees.password.noEmailHelp',
    )

    const saveEmployee = async (values: EmployeeValues) => {
        const { name } = await onSave({
            ...values,
            subcontractor_company: values.is_subcontractor
                ? values.subcontractor_company
                : '',
            password: values.password || undefined,
        })
        showSnackbar(t('employees.saved', { name }))
    }

    return (
        <FormScreen
            title={t(employee ? 'employees.edit' : 'employees.add')}
            form={form}
            onSubmit={saveEmployee}
        >
            <TextField
                control={control}
                name="name"
                label={t('employees.fields.name')}
                autoCapitalize="words"
            />
            {canEditCredentials && (
                <TextField
                    control={control}
                    name="email"
                    label={t('employees.fields.email')}
                    {...EMAIL_INPUT_PROPS}
                />
            )}
            <TextField
                control={control}
                name="mobile"
                label={t('forms.optionalLabel', {
                    label: t('employees.fields.mobile'),
                })}
                keyboardType="phone-pad"
            />
            <TextField
                control={control}
                name="employee_number"
                label={t('forms.optionalLabel', {
                    label: t('employees.fields.employee_number'),
                })}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <SegmentedField
                control={control}
                name="role"
                label={t('employees.fields.role')}
                helperText={t(`employees.roleHelp.${role}`)}
                options={ROLES.map((value) => ({
                    value,
                    label: t(`employees.roles.${value}`),
                }))}
            />
            <SwitchField
                control={control}
                name="is_subcontractor"
                label={t('employees.fields.is_subcontractor')}
                helperText={t('employees.subcontractorHelp')}
            />
            {isSubcontractor && (
                <TextField
                    control={control}
                    name="subcontractor_company"
                    label={t('employees.fields.subcontractor_company')}
                    autoCapitalize="words"
                />
            )}
            {canEditCredentials && (
                <PasswordField
                    control={control}
                    name="password"
                    label={t(
                        employee
                            ? 'employees.password.new'
                            : 'employees.password.initial',
                    )}
                    helperText={
                        employee
                            ? t('employees.password.newHelp')
                            : initialPasswordHelp
                    }
                    autoComplete="off"
                />
            )}
        </FormScreen>
    )
}
