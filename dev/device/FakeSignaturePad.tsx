import { useImperativeHandle, useRef, type PointerEvent } from 'react'

import { INK_COLOR, type SignaturePadProps } from '../../src/device/signature'

const PIXEL_RATIO = 2

function resetCanvas(canvas: HTMLCanvasElement) {
    canvas.width = canvas.clientWidth * PIXEL_RATIO
    canvas.height = canvas.clientHeight * PIXEL_RATIO
    const context = canvas.getContext('2d')
    if (!context) return
    context.fillStyle = 'white'
    context.fillRect(0, 0, canvas.width, canvas.height)
    context.scale(PIXEL_RATIO, PIXEL_RATIO)
    context.strokeStyle = INK_COLOR
    context.lineWidth = 2.5
    context.lineCap = 'round'
    context.lineJoin = 'round'
}

function extendStroke({
    currentTarget: canvas,
    pointerId,
    nativeEvent,
}: PointerEvent<HTMLCanvasElement>) {
    if (!canvas.hasPointerCapture(pointerId)) return
    const context = canvas.getContext('2d')
    context?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY)
    context?.stroke()
}

export default function FakeSignaturePad({
    ref,
    accessibilityLabel,
    onStrokeStart,
    onStrokeEnd,
}: SignaturePadProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null)
    const hasStroke = useRef(false)

    useImperativeHandle(ref, () => ({
        readPngBase64: () => {
            const dataUri = hasStroke.current
                ? canvasRef.current?.toDataURL()
                : undefined
            return Promise.resolve(dataUri?.split(',')[1] ?? null)
        },
        clear: () => {
            hasStroke.current = false
            if (canvasRef.current) resetCanvas(canvasRef.current)
        },
    }))

    function startStroke({
        currentTarget: canvas,
        pointerId,
        nativeEvent,
    }: PointerEvent<HTMLCanvasElement>) {
        if (!hasStroke.current) resetCanvas(canvas)
        hasStroke.current = true
        canvas.setPointerCapture(pointerId)
        const context = canvas.getContext('2d')
        context?.beginPath()
        context?.moveTo(nativeEvent.offsetX, nativeEvent.offsetY)
        onStrokeStart?.()
    }

    return (
        <canvas
            ref={canvasRef}
            className="fill-parent signature-pad"
            role="img"
            aria-label={accessibilityLabel}
            onPointerDown={startStroke}
            onPointerMove={extendStroke}
            onLostPointerCapture={() => onStrokeEnd?.()}
        />
    )
}
