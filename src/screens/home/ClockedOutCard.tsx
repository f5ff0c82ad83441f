import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import type { Shift } from '../../api/generated'
import { Button } from '../../components/Button'
import { IconText } from '../../components/IconText'
import { Column } from '../../components/layout'
import { StatusChip } from '../../components/StatusChip'
import { NumericText } from '../../components/typography'
import { useCompany } from '../../hooks/useCompany'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { findNextShift, findPreselectedShift } from '../../services/clockRules'
import { useAppSelector } from '../../store/hooks'
import { selectMergedTimeEntries } from '../../store/mergedTimeEntries'
import { myShiftsQuery } from '../../store/offline/clocking'
import { countDaysBetween, toLocalDate } from '../../utils/dates'
import { joinDetails } from '../../utils/details'
import { ClockButton, ClockCardFrame } from './ClockCardParts'

function useShiftCaption(shift: Shift | undefined, now: number): string {
    const { t } = useTranslation()
    const { timezone } = useCompany()
    const { formatDate, formatLongDate } = useFormatters()
    const today = toLocalDate(now, timezone)

    if (!shift) {
        return formatLongDate(today)
    }
    const minutes = differenceInMinutes(shift.start, now, {
        roundingMethod: 'ceil',
    })
    if (minutes <= 0) {
        return t('home.shift.started')
    }
    if (minutes <= 60) {
        return t('home.shift.startsIn', { minutes })
    }
    const date = toLocalDate(shift.start, timezone)
    if (date === today) {
        return t('home.shift.today')
    }
    return countDaysBetween(today, date) === 1
        ? t('home.shift.tomorrow')
        : t('home.shift.onDate', { date: formatDate(date) })
}

export function ClockedOutCard() {
    const { t } = useTranslation()
    const { formatTimeRange } = useFormatters()
    const now = useNow()
    const shifts = useAppSelector(myShiftsQuery.selectData) ?? []
    const preselectedShift = findPreselectedShift(
        shifts,
        useAppSelector(selectMergedTimeEntries),
        now,
    )
    const shift = preselectedShift ?? findNextShift(shifts, now)
    const caption = useShiftCaption(shift, now)

    return (
        <ClockCardFrame
            caption={caption}
            statusChip={
                <StatusChip
                    tone="secondary"
                    icon="clock-outline"
                    label={t('home.status.clockedOut')}
                />
            }
        >
            <Column $gap="xs">
                <NumericText variant="headlineMedium">
                    {shift
                        ? formatTimeRange(shift.start, shift.end)
                        : t('home.shift.none')}
                </NumericText>
                {shift ? (
                    <IconText
                        icon="map-marker-outline"
                        text={joinDetails(shift.site_name, shift.job_name)}
                    />
                ) : (
                    <IconText
                        icon="briefcase-outline"
                        text={t('home.shift.noneHint')}
                    />
                )}
            </Column>
            <ClockButton
                icon="login"
                label={t('home.in.button')}
                onPress={() => router.navigate('/clock')}
            />
            {preselectedShift && (
                <FooterButton
                    onPress={() => router.navigate('/clock?step=choose')}
                >
                    {t('home.chooseAnotherJob')}
                </FooterButton>
            )}
        </ClockCardFrame>
    )
}

// The negative margin keeps the 48 dp touch target from making the card taller.
const FooterButton = styled(Button)`
    margin: -8px 0px -12px;
`
