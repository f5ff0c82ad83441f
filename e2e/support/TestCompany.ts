import { randomUUID } from 'node:crypto'

import { tz } from '@date-fns/tz'
import { addDays, addHours, format, parseISO, startOfMinute } from 'date-fns'

import { ApiClient, type ApiRecord } from './ApiClient'

export const SITE_CENTRE = { lat: 51.5, lng: -0.1 }

const PASSWORD = 'correct-horse-battery'

export interface Credentials {
    readonly email: string
    readonly password: string
}

export interface NamedRecord extends ApiRecord {
    readonly name: string
}

export interface TestUser extends Credentials, NamedRecord {
    readonly api: ApiClient
}

export function generateEmail(): string {
    return `${randomUUID()}@example.com`
}

export async function signInThroughApi({
    email,
    password,
}: Credentials): Promise<TestUser> {
    const { token, user } = await new ApiClient().post<{
        token: string
        user: NamedRecord
    }>('/auth/login', { email, password })
    const api = new ApiClient(token)
    return { id: user.id, name: user.name, email, password, api }
}

/** Returns a time zone in which the current time is between 12:00 and 12:59. */
function getMiddayTimeZone(): string {
    // The sign of an Etc/GMT zone is inverted: Etc/GMT+5 is five hours behind UTC.
    const hoursBehindUtc = new Date().getUTCHours() - 12
    return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`
}

/** A new company with one admin. Its local time is midday, so no test crosses midnight. */
export class TestCompany {
    private constructor(
        readonly name: string,
        readonly timeZone: string,
        readonly admin: TestUser,
    ) {}

    static async create(name: string): Promise<TestCompany> {
        const timeZone = getMiddayTimeZone()
        const email = generateEmail()
        await new ApiClient().post('/dev/companies', {
            name,
            timezone: timeZone,
            admin_name: 'Alex Admin',
            admin_email: email,
            admin_password: PASSWORD,
        })
        const admin = await signInThroughApi({ email, password: PASSWORD })
        return new TestCompany(name, timeZone, admin)
    }

    /** Returns the company's date `dayOffset` days from today, as yyyy-MM-dd. */
    getDate(dayOffset = 0): string {
        return format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd', {
            in: tz(this.timeZone),
        })
    }

    /** Returns the instant of a local time, such as "09:07", as an ISO string. */
    getInstant(localTime: string, dayOffset = 0): string {
        const instant = parseISO(`${this.getDate(dayOffset)}T${localTime}`, {
            in: tz(this.timeZone),
        })
        return instant.toISOString()
    }

    async createEmployee(fields: object = {}): Promise<TestUser> {
        const body = {
            name: 'Dan Okafor',
            email: generateEmail(),
            password: PASSWORD,
            ...fields,
        }
        await this.admin.api.post('/employees', body)
        return signInThroughApi(body)
    }

    createSite(fields: object = {}): Promise<NamedRecord & typeof SITE_CENTRE> {
        return this.admin.api.post('/sites', {
            name: 'Harbour Tower',
            ...SITE_CENTRE,
            radius_m: 100,
            ...fields,
        })
    }

    createJob(site: ApiRecord, fields: object = {}): Promise<NamedRecord> {
        return this.admin.api.post('/jobs', {
            site_id: site.id,
            name: 'Level 4 fit-out',
            ...fields,
        })
    }

    /** By default the shift is published, starts now and lasts 8 hours. */
    createShift(
        user: ApiRecord,
        site: ApiRecord,
        fields: object = {},
    ): Promise<ApiRecord> {
        const start = startOfMinute(Date.now())
        return this.admin.api.post('/shifts', {
            user_id: user.id,
            site_id: site.id,
            start,
            end: addHours(start, 8),
            status: 'published',
            ...fields,
        })
    }
}
