import type { ApiRecord } from './ApiClient'
import { clockInThroughApi, clockOutThroughApi } from './clockEvents'
import { expect } from './fixtures'
import type { TestCompany, TestUser } from './TestCompany'

/** Records 07:00 to 11:00 today, and returns the entry's id. The entry is flagged as sent late. */
export async function recordMorning(
    company: TestCompany,
    user: TestUser,
    job: ApiRecord,
): Promise<string> {
    const inEvent = await clockInThroughApi(user, {
        job_id: job.id,
        at: company.getInstant('07:00'),
    })
    await clockOutThroughApi(user, inEvent, { at: company.getInstant('11:00') })
    return inEvent.time_entry_id
}

/** Sends a clock-in at 10:50 and a clock-out at 11:45, which overlap the entry of recordMorning. */
export async function recordRefusedEvents(
    company: TestCompany,
    user: TestUser,
    job: ApiRecord,
): Promise<void> {
    const inEvent = {
        id: crypto.randomUUID(),
        job_id: job.id,
        at: company.getInstant('10:50'),
    }
    await expect(clockInThroughApi(user, inEvent)).rejects.toThrow(
        'entry_overlap',
    )
    await expect(
        clockOutThroughApi(user, inEvent, { at: company.getInstant('11:45') }),
    ).rejects.toThrow('clock_in_refused')
}
