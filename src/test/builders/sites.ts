import type { Form, Job, JobTask, Site } from '../../api/generated'

/** The fake device is at this site's centre by default. */
export function buildSite(overrides: Partial<Site> = {}): Site {
    return {
        id: 'site-1',
        name: 'Harbour Tower',
        lat: 60,
        lng: 10,
        radius_m: 100,
        form_id: null,
        manager_ids: [],
        active: true,
        ...overrides,
    }
}

export function buildJob(overrides: Partial<Job> = {}): Job {
    return {
        id: 'job-1',
        site_id: 'site-1',
        site_name: 'Harbour Tower',
        name: 'Level 4 fit-out',
        active: true,
        ...overrides,
    }
}

export function buildJobTask(overrides: Partial<JobTask> = {}): JobTask {
    return {
        id: 'task-1',
        job_id: 'job-1',
        name: 'Framing',
        active: true,
        ...overrides,
    }
}

export function buildForm(overrides: Partial<Form> = {}): Form {
    return {
        id: 'form-1',
        name: 'Site check',
        active: true,
        version_id: 'form-version-1',
        site_ids: [],
        fields: [],
        ...overrides,
    }
}
