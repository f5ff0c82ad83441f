import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Shift } from '../../api/generated'
import { CardSectionList } from '../../components/CardList'
import { EmptyState } from '../../components/EmptyState'
import { IconAvatar } from '../../components/IconAvatar'
import { Toolbar } from '../../components/layout'
import { ListRow } from '../../components/ListRow'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SearchBar } from '../../components/SearchBar'
import { SelectSheet } from '../../components/SelectSheet'
import { useActiveJobs, type JobWithTasks } from '../../hooks/useActiveJobs'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { listSelectableShifts } from '../../services/clockRules'
import { useAppSelector } from '../../store/hooks'
import { jobsQuery, myShiftsQuery } from '../../store/offline/clocking'
import { matchesSearch } from '../../utils/text'
import { joinDetails } from '../../utils/details'
import {
    buildJobTarget,
    buildShiftTarget,
    type ClockTarget,
} from './clockTarget'

const MAX_JOBS_WITHOUT_SEARCH = 8

interface TargetStepProps {
    readonly onSelect: (target: ClockTarget) => void
}

function ShiftRow({
    shift,
    onSelect,
}: TargetStepProps & { readonly shift: Shift }) {
    const { formatTimeRange } = useFormatters()

    return (
        <ListRow
            title={formatTimeRange(shift.start, shift.end)}
            description={joinDetails(shift.site_name, shift.job_name)}
            leading={
                <IconAvatar icon="calendar-clock-outline" tone="primary" />
            }
            onPress={() => onSelect(buildShiftTarget(shift))}
        />
    )
}

export function TargetStep({ onSelect }: TargetStepProps) {
    const { t } = useTranslation()
    const shifts = listSelectableShifts(
        useAppSelector(myShiftsQuery.selectData) ?? [],
        useNow(),
    )
    const jobsResult = useOfflineQuery(jobsQuery)
    const jobs = useActiveJobs()
    const [searchText, setSearchText] = useState('')
    const [selectedJob, setSelectedJob] = useState<JobWithTasks | null>(null)

    const matchingJobs = jobs
        .filter((job) =>
            matchesSearch(`${job.name} ${job.site_name}`, searchText),
        )
        .sort((first, second) =>
            first.site_name.localeCompare(second.site_name),
        )

    const renderJob = (job: JobWithTasks) => (
        <ListRow
            title={job.name}
            description={job.site_name}
            leading={<IconAvatar icon="briefcase-outline" />}
            onPress={() =>
                job.tasks.length > 0
                    ? setSelectedJob(job)
                    : onSelect(buildJobTarget(job))
            }
        />
    )

    return (
        <Screen title={t('home.target.title')}>
            {jobs.length > MAX_JOBS_WITHOUT_SEARCH && (
                <Toolbar>
                    <SearchBar value={searchText} onChange={setSearchText} />
                </Toolbar>
            )}
            <QueryState query={jobsResult}>
                {() => (
                    <CardSectionList<Shift | JobWithTasks>
                        sections={[
                            {
                                key: 'shifts',
                                title: t('home.target.shifts'),
                                items: searchText ? [] : shifts,
                            },
                            {
                                key: 'jobs',
                                title: t('home.target.jobs'),
                                items: matchingJobs,
                            },
                        ]}
                        getKey={(item) => item.id}
                        renderItem={(item) =>
                            'tasks' in item ? (
                                renderJob(item)
                            ) : (
                                <ShiftRow shift={item} onSelect={onSelect} />
                            )
                        }
                        emptyState={
                            <EmptyState
                                icon="briefcase-search-outline"
                                title={t('home.target.emptyTitle')}
                                description={
                                    searchText
                                        ? t('common.picker.noMatches')
                                        : t('home.target.emptyDescription')
                                }
                            />
                        }
                        onRefresh={jobsResult.refetch}
                    />
                )}
            </QueryState>
            {selectedJob && (
                <SelectSheet
                    title={t('home.target.taskTitle')}
                    options={[
                        ...selectedJob.tasks.map((task) => ({
                            value: task.id,
                            label: task.name,
                        })),
                        { value: null, label: t('home.target.noTask') },
                    ]}
                    onChange={(taskId) =>
                        onSelect(
                            buildJobTarget(selectedJob, taskId ?? undefined),
                        )
                    }
                    onClose={() => setSelectedJob(null)}
                />
            )}
        </Screen>
    )
}
