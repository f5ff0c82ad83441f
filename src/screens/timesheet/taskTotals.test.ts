import { expect, it } from '@jest/globals'

import { buildJobTask } from '../../test/builders/sites'
import { buildTimeEntry } from '../../test/builders/timeEntries'
import { calculateTaskTotals } from './taskTotals'
import type { TimesheetEntry } from './timesheetTotals'

const TASKS = [
    buildJobTask({ id: 'framing', name: 'Framing' }),
    buildJobTask({ id: 'painting', name: 'Painting' }),
]

function buildEvent(kind: 'work' | 'break', time: string) {
    return {
        id: time,
        kind,
        at: `2026-12-07T${time}Z`,
        job_id: null,
        task_id: null,
    }
}

function buildPaintingSwitch(time: string) {
    return { ...buildEvent('work', time), job_id: 'job-1', task_id: 'painting' }
}

/** Totals an unsent entry that starts at 09:00 with Framing. */
function getMinutesByTask(overrides: Partial<TimesheetEntry>) {
    const entry = {
        ...buildTimeEntry({ job_id: 'job-1', task_id: 'framing' }),
        serverEntry: null,
        hasUnsentItems: true,
        ...overrides,
    }
    return calculateTaskTotals([entry], { tasks: TASKS }).map(
        ({ task_name, paid_minutes }) => [task_name, paid_minutes],
    )
}

it('takes a break from the task that it interrupts', () => {
    const minutesByTask = getMinutesByTask({
        paid_minutes: 450,
        activity_events: [
            buildPaintingSwitch('11:00:00'),
            buildEvent('break', '12:00:00'),
            buildEvent('work', '12:30:00'),
        ],
    })

    expect(minutesByTask).toEqual([
        ['Painting', 330],
        ['Framing', 120],
    ])
})

it('loses no minute to rounding', () => {
    const minutesByTask = getMinutesByTask({
        activity_events: [buildPaintingSwitch('09:10:30')],
    })

    expect(minutesByTask).toEqual([
        ['Painting', 470],
        ['Framing', 10],
    ])
})

it('ignores a switch after the reported end', () => {
    const minutesByTask = getMinutesByTask({
        activity_events: [buildPaintingSwitch('18:00:00')],
    })

    expect(minutesByTask).toEqual([['Framing', 480]])
})

it('leaves out a rejected entry', () => {
    expect(getMinutesByTask({ status: 'rejected' })).toEqual([])
})
