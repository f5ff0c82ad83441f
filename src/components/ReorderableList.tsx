import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { IconButton } from './IconButton'
import { Column, Row } from './layout'
import { SecondaryText } from './typography'

interface ReorderableListProps<Item> {
    readonly items: readonly Item[]
    /** The row's heading, which also names its buttons for screen readers. */
    readonly getItemLabel: (item: Item, index: number) => string
    readonly renderItem: (item: Item, index: number) => ReactNode
    readonly onMove: (fromIndex: number, toIndex: number) => void
    readonly onRemove: (index: number) => void
}

/** Editable rows with move and remove buttons, which work in gloves where dragging does not. */
export function ReorderableList<Item extends { readonly id: string }>({
    items,
    getItemLabel,
    renderItem,
    onMove,
    onRemove,
}: ReorderableListProps<Item>) {
    const { t } = useTranslation()

    return items.map((item, index) => {
        const label = getItemLabel(item, index)
        return (
            <ItemFrame key={item.id} role="group" aria-label={label}>
                <Header>
                    <Heading variant="labelLarge" numberOfLines={1}>
                        {label}
                    </Heading>
                    <IconButton
                        icon="arrow-up"
                        label={t('forms.rows.moveUp', { label })}
                        disabled={index === 0}
                        onPress={() => onMove(index, index - 1)}
                    />
                    <IconButton
                        icon="arrow-down"
                        label={t('forms.rows.moveDown', { label })}
                        disabled={index === items.length - 1}
                        onPress={() => onMove(index, index + 1)}
                    />
                    <IconButton
                        icon="delete-outline"
                        label={t('forms.rows.remove', { label })}
                        onPress={() => onRemove(index)}
                    />
                </Header>
                <Content $gap="sm">{renderItem(item, index)}</Content>
            </ItemFrame>
        )
    })
}

const ItemFrame = styled.View`
    border: 1px solid ${({ theme }) => theme.colors.outlineVariant};
    border-radius: ${({ theme }) => theme.radius.card}px;
`

const Header = styled(Row)`
    gap: 0px;
    padding-left: ${({ theme }) => theme.spacing.lg}px;
`

const Heading = styled(SecondaryText)`
    flex: 1;
`

const Content = styled(Column)`
    padding: ${({ theme }) => theme.spacing.md}px;
    padding-top: 0px;
`
