import { IconAvatar } from './IconAvatar'
import { ListRow } from './ListRow'
import type { Option } from './OptionSheet'
import { SelectSheet } from './SelectSheet'
import { useDisclosure } from '../hooks/useDisclosure'

interface ChoiceRowProps<Value> {
    readonly icon: string
    readonly title: string
    readonly options: readonly Option<Value>[]
    readonly value: Value
    readonly onChange: (value: Value) => void
}

export function ChoiceRow<Value>({
    icon,
    ...sheetProps
}: ChoiceRowProps<Value>) {
    const { title, options, value } = sheetProps
    const sheet = useDisclosure()

    return (
        <>
            <ListRow
                leading={<IconAvatar icon={icon} />}
                title={title}
                description={
                    options.find((option) => option.value === value)?.label
                }
                onPress={sheet.open}
            />
            {sheet.isOpen && (
                <SelectSheet {...sheetProps} onClose={sheet.close} />
            )}
        </>
    )
}
