import type { addTagTypes } from './generated'

type Resource = (typeof addTagTypes)[number]

/** For each resource, the others whose responses can change when it does. */
const DEPENDENT_RESOURCES: Readonly<Record<string, readonly Resource[]>> = {
    acknowledgements: ['posts'],
    'activity-events': ['time-entries', 'dashboard'],
    'checklist-events': [
        'task-items',
        'task-item-summaries',
        'task-assignments',
        'reminders',
    ],
    'clock-events': ['time-entries', 'dashboard', 'reminders'],
    'combined-reports': ['daily-reports'],
    company: ['dashboard', 'reminders'],
    employees: ['me', 'shifts', 'dashboard'],
    forms: ['sites'],
    jobs: ['job-tasks'],
    'leave-requests': ['shifts', 'dashboard', 'task-items', 'reminders'],
    licences: ['employees'],
    me: ['employees'],
    shifts: ['dashboard', 'task-items', 'reminders'],
    sites: ['forms', 'jobs', 'shifts'],
    'task-assignments': ['task-items', 'task-item-summaries', 'reminders'],
    'time-entries': [
        'refused-clock-events',
        'alerts',
        'dashboard',
        'reminders',
    ],
}

/** A resource is the first segment of a path. It is also the OpenAPI tag and the cache tag. */
export function getResourceName(path: string): string {
    return path.split(/[/?]/)[1] ?? ''
}

export function getDependentResources(resource: string): readonly string[] {
    return DEPENDENT_RESOURCES[resource] ?? []
}

/** Returns `changedResources` and their dependents, without duplicates. */
export function getAffectedResources(
    changedResources: readonly string[],
): string[] {
    const dependents = changedResources.flatMap(getDependentResources)
    return [...new Set([...changedResources, ...dependents])]
}
