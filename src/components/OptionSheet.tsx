import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'

import { matchesSearch } from '../utils/text'
import { ListCard } from './Card'
import { Icon } from './Icon'
import { Toolbar } from './layout'
import { ListRow } from './ListRow'
import { SearchBar } from './SearchBar'
import { Sheet, SheetFrame, SheetHeader } from './Sheet'
import { SecondaryText } from './typography'

const MAX_OPTIONS_WITHOUT_SEARCH = 8
const SELECTION_ICONS = {
    radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
    checkbox: {
        selected: 'checkbox-marked',
        unselected: 'checkbox-blank-outline',
    },
}

export interface Option<Value> {
    readonly value: Value
    readonly label: string
    readonly description?: string
}

interface OptionListProps<Value> {
    readonly title: string
    readonly options: readonly Option<Value>[]
    readonly footer?: ReactNode
    readonly onClose: () => void
}

interface SearchableListProps<Value> extends OptionListProps<Value> {
    readonly renderOption: (option: Option<Value>) => ReactElement
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
    readonly optionRole: keyof typeof SELECTION_ICONS
    readonly selectedValues: readonly Value[]
    readonly onSelect: (value: Value) => void
}

/** Renders inside the sheet's Portal: text state from above it arrives late and moves the cursor. */
function SearchableList<Value>({
    title,
    options,
    footer,
    renderOption,
    onClose,
}: SearchableListProps<Value>) {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const [searchText, setSearchText] = useState('')

    return (
        <>
            <SheetHeader title={title} onClose={onClose} />
            <Toolbar>
                <SearchBar value={searchText} onChange={setSearchText} />
            </Toolbar>
            <BottomSheetFlatList<Option<Value>>
                data={options.filter(({ label, description = '' }) =>
                    matchesSearch(`${label} ${description}`, searchText),
                )}
                keyExtractor={(option) => String(option.value)}
                renderItem={({ item }) => renderOption(item)}
                ListEmptyComponent={
                    <EmptyMessage variant="bodyMedium">
                        {t('common.picker.noMatches')}
                    </EmptyMessage>
                }
                keyboardShouldPersistTaps="handled"
            />
            <Footer style={{ marginBottom: insets.bottom }}>{footer}</Footer>
        </>
    )
}

/** The list behind SelectSheet and MultiSelectSheet; a long one is searchable and virtualized. */
export function OptionSheet<Value>({
    optionRole,
    selectedValues,
    onSelect,
    ...listProps
}: OptionSheetProps<Value>) {
    const { t } = useTranslation()
    const { title, options, footer, onClose } = listProps

    const renderOption = ({ value, label, description }: Option<Value>) => {
        const isSelected = selectedValues.includes(value)
        const icons = SELECTION_ICONS[optionRole]
        return (
            <ListRow
                key={String(value)}
                role={optionRole}
                aria-checked={isSelected}
                title={label}
                description={description}
                leading={
                    isSelected ? (
                        <Icon source={icons.selected} tone="primary" />
                    ) : (
                        <Icon source={icons.unselected} />
                    )
                }
                trailing={null}
                onPress={() => onSelect(value)}
            />
        )
    }

    if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
        return (
            <SheetFrame title={title} height="90%" onClose={onClose}>
                <SearchableList renderOption={renderOption} {...listProps} />
            </SheetFrame>
        )
    }
    return (
        <Sheet title={title} onClose={onClose}>
            {options.length > 0 ? (
                <ListCard>{options.map(renderOption)}</ListCard>
            ) : (
                <EmptyMessage variant="bodyMedium">
                    {t('common.picker.noOptions')}
                </EmptyMessage>
            )}
            {footer}
        </Sheet>
    )
}

const EmptyMessage = styled(SecondaryText)`
    padding: ${({ theme }) => theme.spacing.xl}px;
    text-align: center;
`

const Footer = styled(Toolbar)`
    padding-top: ${({ theme }) => theme.spacing.sm}px;
`
