import { useTranslation } from 'react-i18next'

import { useGetSystemStatusQuery } from '../../api/generated'
import { Notice } from '../../components/Notice'
import { usePollingOptions } from './attendance'

/** Warns when reminders and alerts are not reaching people. */
export function SystemWarning() {
    const { t } = useTranslation()
    const { data: status } = useGetSystemStatusQuery(
        undefined,
        usePollingOptions(),
    )

    if (!status) {
        return null
    }
    return (
        <>
            {!status.worker_running && (
                <Notice
                    tone="error"
                    icon="server-off"
                    message={t('dashboard.system.workerStopped')}
                />
            )}
            {status.failing_email_count > 0 && (
                <Notice
                    tone="warning"
                    icon="email-alert-outline"
                    message={t('dashboard.system.failingEmails', {
                        count: status.failing_email_count,
                    })}
                />
            )}
            {status.failing_sms_count > 0 && (
                <Notice
                    tone="warning"
                    icon="message-alert-outline"
                    message={t('dashboard.system.failingTexts', {
                        count: status.failing_sms_count,
                    })}
                />
            )}
        </>
    )
}
