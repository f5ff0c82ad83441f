import { expect, it } from '@jest/globals'

import { getPayPeriods } from './payPeriods'

const SUNDAY = 6

it("starts the last two weeks on the company's first weekday", () => {
    expect(getPayPeriods('2027-01-08', SUNDAY).lastTwoWeeks).toEqual({
        start_date: '2026-12-20',
        end_date: '2027-01-02',
    })
})

it('ends last month on its last day', () => {
    expect(getPayPeriods('2028-03-31', SUNDAY).lastMonth).toEqual({
        start_date: '2028-02-01',
        end_date: '2028-02-29',
    })
})
