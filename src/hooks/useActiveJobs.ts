import type { Job, JobTask } from '../api/generated'
import { useAppSelector } from '../store/hooks'
import { jobsQuery, jobTasksQuery, sitesQuery } from '../store/offline/clocking'

export interface JobWithTasks extends Job {
    readonly tasks: JobTask[]
}

/** Returns the jobs and tasks that can be clocked to, from the offline cache. */
export function useActiveJobs(): JobWithTasks[] {
    const sites = useAppSelector(sitesQuery.selectData) ?? []
    const jobs = useAppSelector(jobsQuery.selectData) ?? []
    const tasks = useAppSelector(jobTasksQuery.selectData) ?? []

    const archivedSiteIds = new Set(
        sites.filter((site) => !site.active).map((site) => site.id),
    )
    const jobsById = new Map<string, JobWithTasks>(
        jobs
            .filter((job) => job.active && !archivedSiteIds.has(job.site_id))
            .map((job) => [job.id, { ...job, tasks: [] }]),
    )
    for (const task of tasks.filter(({ active }) => active)) {
        jobsById.get(task.job_id)?.tasks.push(task)
    }
    return [...jobsById.values()]
}
