import { ListCard } from '../Card'
import { FieldFrame } from '../form/FieldFrame'
import { useField, type Field, type FieldProps } from '../form/useField'
import { Icon } from '../Icon'
import { ListRow } from '../ListRow'
import type { ClockFormValues } from './answers'

interface ChoiceAnswerFieldProps extends FieldProps<ClockFormValues> {
    readonly choices: readonly string[]
}

export function ChoiceAnswerField(props: ChoiceAnswerFieldProps) {
    const { value, errorMessage, onChange }: Field<string | null> =
        useField(props)

    return (
        <FieldFrame label={props.label} errorMessage={errorMessage}>
            <ListCard role="radiogroup" aria-label={props.label}>
                {props.choices.map((choice) => (
                    <ListRow
                        key={choice}
                        role="radio"
                        aria-checked={choice === value}
                        title={choice}
                        leading={
                            choice === value ? (
                                <Icon source="radiobox-marked" tone="primary" />
                            ) : (
                                <Icon source="radiobox-blank" />
                            )
                        }
                        trailing={null}
                        onPress={() => onChange(choice)}
                    />
                ))}
            </ListCard>
        </FieldFrame>
    )
}
