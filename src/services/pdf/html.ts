const ENTITIES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
    "'": '&#39;',
}

/** Only the type is exported, so the `html` tag is the only source of trusted markup. */
class Html {
    constructor(private readonly markup: string) {}

    toString(): string {
        return this.markup
    }
}

export type { Html }

type HtmlValue = Html | string | number | false | null | readonly HtmlValue[]

function renderValue(value: HtmlValue): string {
    if (value === false || value === null) {
        return ''
    }
    if (value instanceof Html || typeof value === 'number') {
        return value.toString()
    }
    if (typeof value === 'string') {
        return value.replace(
            /[&<>"']/g,
            (character) => ENTITIES[character] ?? character,
        )
    }
    return value.map(renderValue).join('')
}

/** Template tag that escapes every interpolated string and omits `false` and `null`. */
export function html(
    literals: TemplateStringsArray,
    ...values: HtmlValue[]
): Html {
    return new Html(String.raw({ raw: literals }, ...values.map(renderValue)))
}
