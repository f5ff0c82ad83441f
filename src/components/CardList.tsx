import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { styled, useTheme } from 'styled-components/native'

import { usePullToRefresh } from '../hooks/usePullToRefresh'
import { SCROLL_END_PADDING } from '../theme/theme'
import { Column } from './layout'
import { ListCellView } from './ListCellView'
import { SectionHeader, type SectionHeaderProps } from './SectionHeader'

export interface CardSection<Item> extends Partial<SectionHeaderProps> {
    readonly key: string
    readonly items: readonly Item[]
}

interface ListProps<Item> {
    readonly getKey: (item: Item) => string
    readonly renderItem: (item: Item) => ReactNode
    readonly header?: ReactNode
    readonly footer?: ReactNode
    readonly emptyState?: ReactElement
    readonly isLoadingMore?: boolean
    readonly onRefresh?: () => unknown
    readonly onEndReached?: () => void
}

interface CardListProps<Item> extends ListProps<Item> {
    readonly items: readonly Item[]
}

interface CardSectionListProps<Item> extends ListProps<Item> {
    readonly sections: readonly CardSection<Item>[]
}

type ListCell<Item> =
    | { type: 'header'; key: string; header: SectionHeaderProps }
    | {
          type: 'item'
          key: string
          item: Item
          isFirst: boolean
          isLast: boolean
      }

function flattenSection<Item>(
    section: CardSection<Item>,
    getKey: (item: Item) => string,
): ListCell<Item>[] {
    const { key, items, title, detail, action } = section
    const itemCells = items.map<ListCell<Item>>((item, index) => ({
        type: 'item',
        key: `${key}/${getKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
    }))
    return title && items.length > 0
        ? [
              { type: 'header', key, header: { title, detail, action } },
              ...itemCells,
          ]
        : itemCells
}

/** A virtualized list that draws each section as one card, and omits empty sections. */
export function CardSectionList<Item>({
    sections,
    getKey,
    renderItem,
    header,
    footer,
    emptyState,
    isLoadingMore = false,
    onRefresh,
    onEndReached,
}: CardSectionListProps<Item>) {
    const { t } = useTranslation()
    const { spacing } = useTheme()
    const refreshControl = usePullToRefresh(onRefresh)

    return (
        <FlashList
            data={sections.flatMap((section) =>
                flattenSection(section, getKey),
            )}
            keyExtractor={(cell) => cell.key}
            CellRendererComponent={ListCellView}
            getItemType={(cell) => cell.type}
            renderItem={({ item: cell }) =>
                cell.type === 'header' ? (
                    <Block>
                        <SectionHeader {...cell.header} />
                    </Block>
                ) : (
                    <CardCell $isFirst={cell.isFirst} $isLast={cell.isLast}>
                        {renderItem(cell.item)}
                    </CardCell>
                )
            }
            ListHeaderComponent={header ? <Block>{header}</Block> : null}
            ListEmptyComponent={emptyState}
            ListFooterComponent={
                <Column>
                    {isLoadingMore && (
                        <ActivityIndicator aria-label={t('common.loading')} />
                    )}
                    {footer}
                </Column>
            }
            // New rows at the top must become visible instead of being scrolled past.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
            contentContainerStyle={{
                paddingHorizontal: spacing.lg,
                paddingTop: spacing.xs,
                paddingBottom: SCROLL_END_PADDING,
            }}
            onEndReached={onEndReached}
        />
    )
}

export function CardList<Item>({ items, ...listProps }: CardListProps<Item>) {
    return (
        <CardSectionList sections={[{ key: 'items', items }]} {...listProps} />
    )
}

const Block = styled(Column)`
    margin-bottom: ${({ theme }) => theme.spacing.md}px;
`

const CardCell = styled.View<{
    readonly $isFirst: boolean
    readonly $isLast: boolean
}>(({ theme: { colors, radius, spacing }, $isFirst, $isLast }) => ({
    overflow: 'hidden',
    backgroundColor: colors.card,
    // Overlaps the next cell, which hides the gap that pixel rounding can leave.
    marginBottom: -1,
    paddingBottom: 1,
    ...($isFirst && {
        paddingTop: spacing.xs,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    }),
    ...($isLast && {
        marginBottom: spacing.lg,
        paddingBottom: spacing.xs,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    }),
}))
