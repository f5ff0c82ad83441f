import type { ComponentType, Ref } from 'react'

export const INK_COLOR = '#101C2E'

export interface SignaturePadHandle {
    /** Resolves with a base64 PNG without a data URI prefix, or null if nothing is drawn. */
    readonly readPngBase64: () => Promise<string | null>
    readonly clear: () => void
}

export interface SignaturePadProps {
    readonly ref: Ref<SignaturePadHandle>
    readonly accessibilityLabel: string
    /** A parent ScrollView must disable scrolling until `onStrokeEnd`. */
    readonly onStrokeStart?: () => void
    readonly onStrokeEnd?: () => void
}

export interface SignatureAdapter {
    /** Fills its parent. Draws dark ink on white in both themes, because signatures are printed. */
    readonly SignaturePad: ComponentType<SignaturePadProps>
}
