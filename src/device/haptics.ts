export type HapticKind = 'success' | 'warning' | 'selection'

export interface HapticsAdapter {
    readonly play: (kind: HapticKind) => void
}
