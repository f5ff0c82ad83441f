import { useState } from 'react'

/** Returns `record` as it was first loaded. Like a form's default values, it ignores refetches. */
export function useInitialRecord<Data extends { readonly id: string }>(
    record: Data | undefined,
): Data | undefined {
    const [initialRecord, setInitialRecord] = useState(record)
    if (record?.id !== initialRecord?.id) {
        setInitialRecord(record)
    }
    return initialRecord
}
