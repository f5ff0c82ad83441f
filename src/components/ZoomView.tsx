import type { PropsWithChildren } from 'react'
import { useWindowDimensions } from 'react-native'
import {
    GestureDetector,
    GestureHandlerRootView,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
} from 'react-native-gesture-handler'
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated'

const MAX_SCALE = 4

/** Keeps the scaled content covering a viewport of `length` along one axis. */
function clampOffset(offset: number, scale: number, length: number): number {
    'worklet'
    const maxOffset = ((scale - 1) * length) / 2
    return clamp(offset, -maxOffset, maxOffset)
}

/** Pinch to zoom, drag to pan. It has its own gesture root, which Android requires inside a Modal. */
export function ZoomView({ children }: Readonly<PropsWithChildren>) {
    const { width, height } = useWindowDimensions()
    const scale = useSharedValue(1)
    const offsetX = useSharedValue(0)
    const offsetY = useSharedValue(0)

    const pinchGesture = usePinchGesture({
        onUpdate: ({ scaleChange }) => {
            'worklet'
            scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
        },
    })
    const panGesture = usePanGesture({
        onUpdate: ({ changeX, changeY }) => {
            'worklet'
            offsetX.set(
                clampOffset(offsetX.get() + changeX, scale.get(), width),
            )
            offsetY.set(
                clampOffset(offsetY.get() + changeY, scale.get(), height),
            )
        },
    })
    const gesture = useSimultaneousGestures(pinchGesture, panGesture)

    const transformStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: clampOffset(offsetX.get(), scale.get(), width) },
            { translateY: clampOffset(offsetY.get(), scale.get(), height) },
            { scale: scale.get() },
        ],
    }))

    return (
        <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
            <GestureDetector gesture={gesture}>
                <Animated.View style={[{ flex: 1 }, transformStyle]}>
                    {children}
                </Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    )
}
