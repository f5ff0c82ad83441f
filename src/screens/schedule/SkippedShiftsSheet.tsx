import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { CopyWeekResult, SkippedShift } from '../../api/generated'
import { IconText } from '../../components/IconText'
import { ListRow } from '../../components/ListRow'
import { SheetFrame, SheetHeader } from '../../components/Sheet'
import { UserAvatar } from '../../components/UserAvatar'
import { useFormatters } from '../../hooks/useFormatters'

interface SkippedShiftsSheetProps {
    readonly result: CopyWeekResult
    readonly onClose: () => void
}

export function SkippedShiftsSheet({
    result,
    onClose,
}: SkippedShiftsSheetProps) {
    const { t } = useTranslation()
    const { formatDateTime } = useFormatters()
    const insets = useSafeAreaInsets()
    const title = t('schedule.copy.skipped', {
        count: result.skipped_shifts.length,
    })

    return (
        <SheetFrame title={title} height="65%" onClose={onClose}>
            <SheetHeader
                title={title}
                subtitle={t('schedule.copy.done', {
                    count: result.created_shifts.length,
                })}
                onClose={onClose}
            />
            <BottomSheetFlatList<SkippedShift>
                data={result.skipped_shifts}
                keyExtractor={(shift) => `${shift.user_id}/${shift.start}`}
                contentContainerStyle={{ paddingBottom: insets.bottom }}
                renderItem={({ item: shift }) => (
                    <ListRow
                        title={shift.user_name}
                        description={`${formatDateTime(shift.start)} · ${shift.site_name}`}
                        leading={
                            <UserAvatar name={shift.user_name} tone="warning" />
                        }
                    >
                        <IconText
                            icon="alert-outline"
                            tone="warning"
                            text={t(`schedule.copy.reasons.${shift.reason}`)}
                        />
                    </ListRow>
                )}
            />
        </SheetFrame>
    )
}
