import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'

import {
    useCreateTaskAssignmentMutation,
    type TaskAssignmentRequest,
} from '../../api/generated'

/** An unchanged request keeps its id, so a retry after a lost response assigns nothing twice. */
export function useCreateAssignment() {
    const [createAssignment] = useCreateTaskAssignmentMutation()
    const idsByBodyRef = useRef(new Map<string, string>())

    return (request: TaskAssignmentRequest) => {
        const body = JSON.stringify(request)
        const id = idsByBodyRef.current.get(body) ?? randomUUID()
        idsByBodyRef.current.set(body, id)
        return createAssignment({
            taskAssignmentRequest: { ...request, id },
        }).unwrap()
    }
}
