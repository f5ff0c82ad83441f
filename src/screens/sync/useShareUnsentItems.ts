import { useTranslation } from 'react-i18next'

import { useDevice } from '../../context/DeviceProvider'
import { useAsyncAction } from '../../hooks/useAsyncAction'
import { useCompany } from '../../hooks/useCompany'
import { useCurrentUser } from '../../hooks/useCurrentUser'
import { useFormatters } from '../../hooks/useFormatters'
import { useAppSelector } from '../../store/hooks'
import { selectUnsentGroups } from '../../store/syncQueue/selectors'
import { describeQueueGroup } from './describeQueueGroup'

/** Returns a function that opens the share sheet with one line of text for each unsent item. */
export function useShareUnsentItems(): () => void {
    const { t } = useTranslation()
    const { sharing } = useDevice()
    const user = useCurrentUser()
    const company = useCompany()
    const formatters = useFormatters()
    const groups = useAppSelector(selectUnsentGroups)

    return useAsyncAction(() => {
        const heading = t('sync.shareHeading', {
            name: user.name,
            company: company.name,
        })
        const lines = groups.map((group) => {
            const { title, description } = describeQueueGroup(group, formatters)
            return `${title}: ${description}`
        })
        return sharing.shareText([heading, ...lines].join('\n'))
    }).run
}
