import type { ReactNode } from 'react'
import { styled } from 'styled-components/native'

import { ListRow } from './ListRow'

interface SwitchRowProps {
    readonly label: string
    readonly description?: string
    readonly leading?: ReactNode
    readonly value: boolean
    readonly onChange: (value: boolean) => void
}

/** The whole row is the switch, so the track is only drawn and is not a second control. */
export function SwitchRow({
    label,
    description,
    leading,
    value,
    onChange,
}: SwitchRowProps) {
    return (
        <ListRow
            role="switch"
            aria-checked={value}
            title={label}
            description={description}
            leading={leading}
            trailing={
                <Track $isOn={value}>
                    <Thumb $isOn={value} />
                </Track>
            }
            onPress={() => onChange(!value)}
        />
    )
}

const Track = styled.View<{ readonly $isOn: boolean }>`
    align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
    justify-content: center;
    width: 52px;
    height: 32px;
    padding: 0px ${({ $isOn }) => ($isOn ? 2 : 6)}px;
    border: 2px solid
        ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'outline']};
    border-radius: 16px;
    background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'surfaceVariant']};
`

const Thumb = styled.View<{ readonly $isOn: boolean }>`
    width: ${({ $isOn }) => ($isOn ? 24 : 16)}px;
    height: ${({ $isOn }) => ($isOn ? 24 : 16)}px;
    border-radius: 12px;
    background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'onPrimary' : 'outline']};
`
