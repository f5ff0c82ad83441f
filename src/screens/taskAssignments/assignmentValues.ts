import { z } from 'zod'

import type {
    ChecklistDefinition,
    TaskAssignment,
    TaskAssignmentRequest,
    TaskTemplate,
} from '../../api/generated'
import { i18n } from '../../i18n/i18n'
import { MONDAY_TO_FRIDAY } from '../tasks/useTaskText'

const MAX_CHECKLIST_LENGTH = 200
const MAX_ITEM_TEXT_LENGTH = 300
const LIST_MARKER_PATTERN = /^(?:[-*•–☐]|\d{1,3}[.)])\s+/
const CHECKBOX_PATTERN = /^\[[ x]?\]\s+/i

export type TaskContent = Omit<TaskTemplate, 'id'>

/** Returns one item per non-blank line, without the bullet, number or checkbox that starts it. */
export function parseChecklistLines(text: string): ChecklistDefinition[] {
    return text
        .split(/[\r\n]/)
        .map((line) =>
            line
                .trim()
                .replace(LIST_MARKER_PATTERN, '')
                .replace(CHECKBOX_PATTERN, ''),
        )
        .filter((line) => line !== '')
        .map((line) => ({ text: line, requires_photo: false }))
}

const fieldsSchema = z.object({
    title: z
        .string()
        .trim()
        .min(1, { error: () => i18n.t('taskAssignments.errors.title') })
        .max(200),
    description: z.string().trim().max(2000),
    checklist: z.array(
        z.object({
            text: z.string().trim().min(1).max(MAX_ITEM_TEXT_LENGTH),
            requires_photo: z.boolean(),
        }),
    ),
    /** The text of the "Add an item" input, which is submitted as a last item. */
    newItemText: z.string().max(MAX_ITEM_TEXT_LENGTH),
    audience: z.enum(['people', 'roster']),
    assignee_ids: z.array(z.string()),
    site_id: z.string().nullable(),
    frequency: z.enum(['once', 'repeating']),
    due_on: z.string(),
    repeat_weekdays: z.array(z.number()),
    end_date: z.string().nullable(),
    reminder_time: z.string().nullable(),
})

export type AssignmentValues = z.infer<typeof fieldsSchema>

/** Drops the values of hidden fields, which the form keeps in case they are shown again. */
export function toAssignmentRequest({
    newItemText,
    audience,
    frequency,
    ...fields
}: AssignmentValues) {
    return {
        ...fields,
        checklist: [...fields.checklist, ...parseChecklistLines(newItemText)],
        ...(audience === 'roster' && { assignee_ids: [] }),
        ...(frequency === 'once' && { repeat_weekdays: [], end_date: null }),
    } satisfies TaskAssignmentRequest
}

export const assignmentSchema = fieldsSchema.superRefine((values, context) => {
    const {
        checklist,
        assignee_ids,
        site_id,
        repeat_weekdays,
        due_on,
        end_date,
    } = toAssignmentRequest(values)
    const checks = [
        ['newItemText', checklist.length <= MAX_CHECKLIST_LENGTH],
        [
            'assignee_ids',
            values.audience === 'roster' || assignee_ids.length > 0,
        ],
        ['site_id', values.audience === 'people' || site_id !== null],
        [
            'repeat_weekdays',
            values.frequency === 'once' || repeat_weekdays.length > 0,
        ],
        ['end_date', end_date === null || end_date >= due_on],
    ] as const
    for (const [name, isValid] of checks) {
        if (!isValid) {
            const message = i18n.t(`taskAssignments.errors.${name}`, {
                limit: MAX_CHECKLIST_LENGTH,
            })
            context.addIssue({ code: 'custom', path: [name], message })
        }
    }
})

export function pickContent({
    title,
    description,
    checklist,
    reminder_time,
    repeat_weekdays,
}: TaskContent): TaskContent {
    return { title, description, checklist, reminder_time, repeat_weekdays }
}

export function toContentValues(content: TaskContent) {
    const isRepeating = content.repeat_weekdays.length > 0
    return {
        ...pickContent(content),
        frequency: isRepeating ? 'repeating' : 'once',
        repeat_weekdays: isRepeating
            ? content.repeat_weekdays
            : MONDAY_TO_FRIDAY,
        // The API's times have seconds; TimeField holds HH:mm.
        reminder_time: content.reminder_time?.slice(0, 5) ?? null,
    } satisfies Partial<AssignmentValues>
}

export function buildEmptyValues(today: string): AssignmentValues {
    return {
        ...toContentValues({
            title: '',
            description: '',
            checklist: [],
            reminder_time: null,
            repeat_weekdays: [],
        }),
        newItemText: '',
        audience: 'people',
        assignee_ids: [],
        site_id: null,
        due_on: today,
        end_date: null,
    }
}

export function toAssignmentValues(
    assignment: TaskAssignment,
): AssignmentValues {
    const { assignees, site_id, due_on, end_date } = assignment
    return {
        ...toContentValues(assignment),
        newItemText: '',
        audience: assignees.length > 0 ? 'people' : 'roster',
        // The picker lists active employees only, so it could not deselect the others.
        assignee_ids: assignees
            .filter(({ active }) => active)
            .map(({ id }) => id),
        site_id,
        due_on,
        end_date,
    }
}
