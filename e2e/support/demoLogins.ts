import demoLogins from '../../server/dev/demo_logins.json'
import type { Credentials } from './TestCompany'

function getDemoLogin(roleLabel: string): Credentials {
    const login = demoLogins.find(({ role_label }) => role_label === roleLabel)
    if (!login) {
        throw new Error(`demo_logins.json has no role_label "${roleLabel}"`)
    }
    return login
}

export const DEMO_ADMIN = getDemoLogin('Admin')
export const DEMO_EMPLOYEE = getDemoLogin('Employee')
