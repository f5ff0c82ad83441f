import type { Company, Profile, Session } from '../../api/generated'

export function buildCompany(overrides: Partial<Company> = {}): Company {
    return {
        id: 'company-1',
        name: 'Northside Builders',
        timezone: 'Europe/London',
        first_weekday: 0,
        late_grace_min: 5,
        always_send_shift_reminders: false,
        is_email_configured: true,
        is_sms_configured: true,
        ...overrides,
    }
}

export function buildUser(overrides: Partial<Profile> = {}): Profile {
    return {
        id: 'user-1',
        role: 'employee',
        name: 'Dan Okafor',
        email: 'dan@example.com',
        mobile: '',
        employee_number: '',
        is_subcontractor: false,
        subcontractor_company: '',
        active: true,
        company_id: 'company-1',
        photo_id: null,
        language: 'en',
        ...overrides,
    }
}

export function buildAdmin(overrides: Partial<Profile> = {}): Profile {
    return buildUser({
        id: 'admin-1',
        role: 'admin',
        name: 'Ana Reyes',
        email: 'ana@example.com',
        ...overrides,
    })
}

/** The response of `POST /auth/login`. */
export function buildSession(overrides: Partial<Session> = {}): Session {
    const { user = buildUser(), company = buildCompany() } = overrides
    return {
        token: 'new-token',
        company_name: company.name,
        role: user.role,
        user,
        company,
        ...overrides,
    }
}
