import type { TFunction } from 'i18next'

import type { Employee, Profile } from '../../api/generated'
import { joinDetails } from '../../utils/details'

export type Person = Employee | Profile

/** Returns a line such as "Subcontractor · Reid Plumbing · NB-125". */
export function describeEmployee(person: Person, t: TFunction): string {
    const { role, is_subcontractor, subcontractor_company, employee_number } =
        person
    return joinDetails(
        (role === 'admin' || !is_subcontractor) && t(`employees.roles.${role}`),
        is_subcontractor && t('employees.fields.is_subcontractor'),
        is_subcontractor && subcontractor_company,
        employee_number,
    )
}
