import { useImperativeHandle, useRef } from 'react'
import SignatureView, {
    type SignatureViewRef,
} from 'react-native-signature-canvas'

import { INK_COLOR, type SignaturePadProps } from '../signature'

const WEB_STYLE = `
    .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
    .m-signature-pad--footer { display: none; }
`

export default function NativeSignaturePad({
    ref,
    accessibilityLabel,
    onStrokeStart,
    onStrokeEnd,
}: SignaturePadProps) {
    const viewRef = useRef<SignatureViewRef>(null)
    const hasStroke = useRef(false)
    const pendingReads = useRef<((base64: string | null) => void)[]>([])

    useImperativeHandle(ref, () => ({
        readPngBase64: () => {
            // A WebView that has not loaded yet would never answer.
            if (!hasStroke.current) return Promise.resolve(null)
            return new Promise((resolve) => {
                pendingReads.current.push(resolve)
                viewRef.current?.readSignature()
            })
        },
        clear: () => viewRef.current?.clearSignature(),
    }))

    function resolveNextRead(dataUri?: string) {
        pendingReads.current.shift()?.(dataUri?.split(',')[1] ?? null)
    }

    function handleStrokeStart() {
        hasStroke.current = true
        onStrokeStart?.()
    }

    return (
        <SignatureView
            ref={viewRef}
            imageType="image/png"
            penColor={INK_COLOR}
            backgroundColor="white"
            webStyle={WEB_STYLE}
            webviewProps={{ accessibilityLabel }}
            // On Android this stops a parent ScrollView from intercepting the stroke.
            nestedScrollEnabled
            onBegin={handleStrokeStart}
            onEnd={onStrokeEnd}
            onOK={resolveNextRead}
            onEmpty={resolveNextRead}
        />
    )
}
