import type { Employee, Licence } from '../../api/generated'

export function buildEmployee(overrides: Partial<Employee> = {}): Employee {
    return {
        id: 'user-2',
        name: 'Mia Lopez',
        role: 'employee',
        photo_id: null,
        is_subcontractor: false,
        subcontractor_company: '',
        active: true,
        email: 'mia@example.com',
        mobile: '',
        employee_number: '',
        last_synced_at: null,
        ...overrides,
    }
}

export function buildLicence(overrides: Partial<Licence> = {}): Licence {
    return {
        id: 'licence-1',
        user_id: 'user-2',
        user_name: 'Mia Lopez',
        title: 'First aid',
        number: 'FA-001',
        expires_on: '2027-06-30',
        status: 'valid',
        scan_id: null,
        scan: null,
        ...overrides,
    }
}
