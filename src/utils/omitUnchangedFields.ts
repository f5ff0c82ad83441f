/**
 * Returns the fields of `request` that differ from `record`, so that a PATCH does not
 * revert a field that another user changed while the form was open.
 */
export function omitUnchangedFields<Request extends object>(
    request: Request,
    record: Readonly<Record<string, unknown>> = {},
): Partial<Request> {
    const changedEntries = Object.entries(request).filter(
        ([name, value]) =>
            JSON.stringify(value) !== JSON.stringify(record[name]),
    )
    return Object.fromEntries(changedEntries) as Partial<Request>
}
