import { useTranslation } from 'react-i18next'
import { Searchbar } from 'react-native-paper'

interface SearchBarProps {
    readonly value: string
    readonly label?: string
    readonly onChange: (value: string) => void
}

export function SearchBar({ value, label, onChange }: SearchBarProps) {
    const { t } = useTranslation()
    const placeholder = label ?? t('common.search')

    return (
        <Searchbar
            value={value}
            placeholder={placeholder}
            aria-label={placeholder}
            searchAccessibilityLabel={t('common.search')}
            clearAccessibilityLabel={t('common.clearSearch')}
            autoCorrect={false}
            onChangeText={onChange}
        />
    )
}
