export function sortActiveFirst<Item extends { readonly active: boolean }>(
    items: readonly Item[],
): Item[] {
    return [
        ...items.filter((item) => item.active),
        ...items.filter((item) => !item.active),
    ]
}
