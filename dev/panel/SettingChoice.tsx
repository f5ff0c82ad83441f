import type { PreviewSettings } from '../controls'
import { settings } from '../state'
import { usePreviewState } from './usePreviewState'

interface SettingChoiceProps<Name extends keyof PreviewSettings> {
    readonly name: Name
    readonly label: string
    readonly valuesByLabel: Record<string, PreviewSettings[Name]>
}

export function SettingChoice<Name extends keyof PreviewSettings>({
    name,
    label,
    valuesByLabel,
}: SettingChoiceProps<Name>) {
    const currentValue = usePreviewState(settings)[name]
    return (
        <div className="choice" role="group" aria-label={label}>
            <span>{label}</span>
            <div className="buttons">
                {Object.entries(valuesByLabel).map(([valueLabel, value]) => (
                    <button
                        key={valueLabel}
                        aria-pressed={value === currentValue}
                        onClick={() =>
                            window.preview.updateSettings({ [name]: value })
                        }
                    >
                        {valueLabel}
                    </button>
                ))}
            </div>
        </div>
    )
}
