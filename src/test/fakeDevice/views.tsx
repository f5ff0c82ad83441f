import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { Pressable, TextInput, View } from 'react-native'

import type { CameraViewProps } from '../../device/camera'
import type { DateTimePickerProps } from '../../device/dateTimePicker'
import type { DocumentViewProps } from '../../device/documents'
import type { MapViewProps } from '../../device/maps'
import type { SignaturePadProps } from '../../device/signature'

export const FAKE_PHOTO = {
    uri: 'file:///cache/photo.jpg',
    width: 3000,
    height: 4000,
}
const FAKE_SIGNATURE_BASE64 = 'c2lnbmF0dXJl'
export const FAKE_PICKED_COORDINATES = { lat: 60.001, lng: 10.002 }

function useMountEffect(callback: () => void) {
    const onMount = useEffectEvent(callback)
    useEffect(() => {
        onMount()
    }, [])
}

export function FakeCameraView({ ref, facing, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
        takePhoto: () => Promise.resolve(FAKE_PHOTO),
    }))
    useMountEffect(onReady)
    return <View testID={`${facing}-camera`} />
}

/** Pressing the element with test id `map` picks `FAKE_PICKED_COORDINATES`. */
export function FakeMapView({ markers, onPress, onTilesLoaded }: MapViewProps) {
    useMountEffect(onTilesLoaded)
    return (
        <Pressable
            testID="map"
            onPress={() => onPress?.(FAKE_PICKED_COORDINATES)}
        >
            {markers.map((marker) => (
                <View key={marker.id}>{marker.content}</View>
            ))}
        </Pressable>
    )
}

/** Pressing the pad draws one stroke. */
export function FakeSignaturePad({
    ref,
    accessibilityLabel,
    onStrokeStart,
    onStrokeEnd,
}: SignaturePadProps) {
    const hasStroke = useRef(false)
    useImperativeHandle(ref, () => ({
        readPngBase64: () =>
            Promise.resolve(hasStroke.current ? FAKE_SIGNATURE_BASE64 : null),
        clear: () => {
            hasStroke.current = false
        },
    }))

    function drawStroke() {
        onStrokeStart?.()
        hasStroke.current = true
        onStrokeEnd?.()
    }

    return (
        <Pressable
            accessibilityLabel={accessibilityLabel}
            onPress={drawStroke}
        />
    )
}

/** `fireEvent.changeText(screen.getByTestId('date-time-picker'), '07:30')` confirms a value. */
export function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
    return (
        <TextInput
            testID="date-time-picker"
            value={value}
            onChangeText={onConfirm}
        />
    )
}

export function FakeDocumentView({ title }: DocumentViewProps) {
    return <View testID="document-view" accessibilityLabel={title} />
}
