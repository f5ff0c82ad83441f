import { useTranslation } from 'react-i18next'

import { WrappingRow } from '../../components/layout'
import { StatusChip } from '../../components/StatusChip'
import { SEVERITY_APPEARANCE, STATUS_APPEARANCE } from './incidentAppearance'
import type { MergedIncident } from './useIncidents'

interface IncidentChipsProps {
    readonly incident: MergedIncident
}

export function IncidentChips({
    incident: { severity, status, isUnsent },
}: IncidentChipsProps) {
    const { t } = useTranslation()

    return (
        <WrappingRow>
            <StatusChip
                {...SEVERITY_APPEARANCE[severity]}
                label={t(`incidents.severityLabels.${severity}`)}
            />
            {isUnsent ? (
                <StatusChip
                    tone="secondary"
                    icon="cloud-upload-outline"
                    label={t('incidents.waitingToSend')}
                />
            ) : (
                <StatusChip
                    {...STATUS_APPEARANCE[status]}
                    label={t(`incidents.status.${status}`)}
                />
            )}
        </WrappingRow>
    )
}
