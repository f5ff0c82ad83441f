export function getInitials(name: string): string {
    const words = name.trim().split(/\s+/)
    const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words
    return initialWords
        .map((word = '') => Array.from(word)[0])
        .join('')
        .toUpperCase()
}

function normalizeSearchText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
}

/** Ignores case, accents and padding around `searchText`. */
export function matchesSearch(text: string, searchText: string): boolean {
    return normalizeSearchText(text).includes(
        normalizeSearchText(searchText.trim()),
    )
}
