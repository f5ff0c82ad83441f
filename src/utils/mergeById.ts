/** Concatenates `lists`, keeping the first record with each id. */
export function mergeById<Item extends { readonly id: string }>(
    lists: readonly (readonly Item[] | undefined)[],
): Item[] {
    const itemsById = new Map<string, Item>()
    for (const item of lists.flatMap((list) => list ?? [])) {
        if (!itemsById.has(item.id)) {
            itemsById.set(item.id, item)
        }
    }
    return [...itemsById.values()]
}
