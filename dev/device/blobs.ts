export async function fetchBlob(
    url: string,
    init?: RequestInit,
): Promise<Blob> {
    const response = await fetch(url, init)
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`)
    return response.blob()
}

export async function encodeBase64(blob: Blob): Promise<string> {
    const bytes = new Uint8Array(await blob.arrayBuffer())
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))
}

export function decodeBase64(base64: string, type = ''): Blob {
    const bytes = Uint8Array.from(atob(base64), (character) =>
        character.charCodeAt(0),
    )
    return new Blob([bytes], { type })
}

/** Opens the browser's file dialog. Resolves with an empty array on cancellation. */
export function chooseFiles(
    accept: string,
    multiple: boolean,
): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept,
        multiple,
    })
    return new Promise((resolve) => {
        input.addEventListener('change', () =>
            resolve(Array.from(input.files ?? [])),
        )
        input.addEventListener('cancel', () => resolve([]))
        input.click()
    })
}
