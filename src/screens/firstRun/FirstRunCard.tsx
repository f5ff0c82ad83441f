import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import {
    useListEmployeesQuery,
    useListShiftsQuery,
    useListSitesQuery,
} from '../../api/generated'
import { ListCard } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { Column } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { ProgressBar } from '../../components/ProgressBar'
import { SecondaryText } from '../../components/typography'

const STEPS = [
    { name: 'site', icon: 'map-marker-plus-outline', href: '/sites/new' },
    {
        name: 'people',
        icon: 'account-multiple-plus-outline',
        href: '/employees',
    },
    { name: 'shift', icon: 'calendar-plus', href: '/shifts/new' },
] as const

/** Returns null until every step's state is known. */
function useCompletionByStep() {
    const sites = useListSitesQuery({ pageSize: 1 }).data
    const employees = useListEmployeesQuery({ pageSize: 2 }).data
    const shifts = useListShiftsQuery({ status: 'published', pageSize: 1 }).data
    if (!sites || !employees || !shifts) {
        return null
    }
    return {
        site: sites.results.length > 0,
        // The first admin is an employee too.
        people: employees.results.length > 1,
        shift: shifts.results.length > 0,
    }
}

/** Lists a new company's set-up steps, and renders nothing once all are done. */
export function FirstRunCard() {
    const { t } = useTranslation()
    const isDoneByStep = useCompletionByStep()
    const doneCount = STEPS.filter(({ name }) => isDoneByStep?.[name]).length
    if (!isDoneByStep || doneCount === STEPS.length) {
        return null
    }
    const progressLabel = t('company.firstRun.progress', {
        doneCount,
        stepCount: STEPS.length,
    })

    return (
        <ListCard>
            <Header $gap="sm">
                <Text role="heading" variant="titleLarge">
                    {t('company.firstRun.title')}
                </Text>
                <SecondaryText variant="bodyMedium">
                    {progressLabel}
                </SecondaryText>
                <ProgressBar
                    progress={doneCount / STEPS.length}
                    label={progressLabel}
                />
            </Header>
            {STEPS.map(({ name, icon, href }) => (
                <ListRow
                    key={name}
                    title={t(`company.firstRun.${name}.title`)}
                    description={t(
                        isDoneByStep[name]
                            ? 'common.done'
                            : `company.firstRun.${name}.description`,
                    )}
                    leading={
                        isDoneByStep[name] ? (
                            <IconAvatar icon="check" tone="success" />
                        ) : (
                            <IconAvatar icon={icon} tone="primary" />
                        )
                    }
                    onPress={() => router.navigate(href)}
                />
            ))}
        </ListCard>
    )
}

const Header = styled(Column)`
    padding: ${({ theme }) => theme.spacing.md}px
        ${({ theme }) => theme.spacing.lg}px;
`
