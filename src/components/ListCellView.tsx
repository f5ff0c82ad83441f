import { useFlashListContext } from '@shopify/flash-list'
import { View, type ViewProps } from 'react-native'

interface ListCellViewProps extends ViewProps {
    readonly index: number
}

/**
 * FlashList drops a removed row's layout while it renders, and throws if that row's cell reports
 * its size before the commit unmounts it. This cell container ignores such a report.
 */
export function ListCellView({
    index,
    onLayout,
    ...props
}: Readonly<ListCellViewProps>) {
    const list = useFlashListContext()

    return (
        <View
            {...props}
            onLayout={(event) => {
                if (list?.getRef()?.getLayout(index)) {
                    onLayout?.(event)
                }
            }}
        />
    )
}
