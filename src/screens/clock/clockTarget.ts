import type { Job, Shift } from '../../api/generated'
import type { ClockEventFields } from '../../services/clocking'

/** What a clock-in is for: a shift, or a job with an optional task. */
export interface ClockTarget extends Pick<
    ClockEventFields,
    'site_id' | 'shift_id' | 'job_id' | 'task_id'
> {
    readonly site_name: string
}

export function buildShiftTarget({
    id,
    site_id,
    site_name,
}: Shift): ClockTarget {
    return { shift_id: id, site_id, site_name }
}

export function buildJobTarget(
    { id, site_id, site_name }: Job,
    taskId?: string,
): ClockTarget {
    return { job_id: id, task_id: taskId, site_id, site_name }
}
