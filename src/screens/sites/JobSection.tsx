import { useTranslation } from 'react-i18next'

import { useCreateJobMutation } from '../../api/generated'
import { NameSheet } from '../../components/NameSheet'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useOfflineQuery } from '../../hooks/useOfflineQuery'
import { jobsQuery } from '../../store/offline/clocking'
import { JobCard } from './JobCard'
import { sortActiveFirst } from './sortActiveFirst'

interface JobSectionProps {
    readonly siteId: string
}

export function JobSection({ siteId }: JobSectionProps) {
    const { t } = useTranslation()
    const query = useOfflineQuery(jobsQuery)
    const [createJob] = useCreateJobMutation()
    const sheet = useDisclosure()
    const jobs = query.data?.filter((job) => job.site_id === siteId) ?? []

    return (
        <>
            <SectionHeader
                title={t('sites.jobs.title')}
                action={{
                    icon: 'plus',
                    label: t('sites.jobs.add'),
                    onPress: sheet.open,
                }}
            />
            <QueryState query={query} isInline>
                {() =>
                    jobs.length > 0 ? (
                        sortActiveFirst(jobs).map((job) => (
                            <JobCard key={job.id} job={job} />
                        ))
                    ) : (
                        <Notice
                            tone="primary"
                            icon="briefcase-outline"
                            message={t('sites.jobs.empty')}
                        />
                    )
                }
            </QueryState>
            {sheet.isOpen && (
                <NameSheet
                    title={t('sites.jobs.add')}
                    label={t('sites.jobs.name')}
                    onSave={(name) =>
                        createJob({
                            jobRequest: { site_id: siteId, name },
                        }).unwrap()
                    }
                    onClose={sheet.close}
                />
            )}
        </>
    )
}
