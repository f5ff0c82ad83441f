import { printToFileAsync } from 'expo-print'

import type { PrintingAdapter } from '../printing'

export const nativePrinting: PrintingAdapter = {
    printToPdf: async (html, { width, height, margin }) => {
        const margins = {
            top: margin,
            right: margin,
            bottom: margin,
            left: margin,
        }
        const { uri } = await printToFileAsync({ html, width, height, margins })
        return uri
    },
}
