import { useTranslation } from 'react-i18next'
import { styled } from 'styled-components/native'

import { LocationConsentSheet } from '../../components/LocationConsent'
import { Notice } from '../../components/Notice'
import { SecondaryText } from '../../components/typography'
import { useDevice } from '../../context/DeviceProvider'
import { useDisclosure } from '../../hooks/useDisclosure'
import {
    reconcileTracking,
    trackOpenEntry,
} from '../../services/tracking/locationTracking'
import { selectIsOpenEntryTracked } from '../../services/tracking/recordReadings'
import { selectClockState } from '../../store/clockState'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectTracking, type TrackingProblem } from '../../store/tracking'

const REMEDIES = {
    undetermined: 'allow',
    denied: 'openSettings',
    approximate: 'openSettings',
    servicesOff: 'turnOn',
    startFailed: 'retry',
} as const

function ProblemNotice({ problem }: Readonly<{ problem: TrackingProblem }>) {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { system } = useDevice()
    const consentSheet = useDisclosure()

    const remedy = REMEDIES[problem]
    const handlers = {
        allow: consentSheet.open,
        openSettings: () => void system.openSettings(),
        turnOn: () => void system.openLocationSettings(),
        retry: () => void dispatch(reconcileTracking()),
    }

    function handleConsentClose() {
        consentSheet.close()
        handlers.retry()
    }

    return (
        <>
            <Notice
                tone="warning"
                icon="map-marker-alert-outline"
                message={t(`tracking.problems.${problem}`)}
                action={{
                    label: t(`tracking.remedies.${remedy}`),
                    onPress: handlers[remedy],
                }}
            />
            {consentSheet.isOpen && (
                <LocationConsentSheet onClose={handleConsentClose} />
            )}
        </>
    )
}

function OtherPhoneNotice() {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()

    return (
        <Notice
            tone="secondary"
            icon="cellphone-marker"
            message={t('tracking.otherPhone')}
            action={{
                label: t('tracking.remedies.useThisPhone'),
                onPress: () => dispatch(trackOpenEntry()),
            }}
        />
    )
}

/** Tells a clocked-in user whether their location is being sampled, or how to make it so. */
export default function TrackingNotice() {
    const { t } = useTranslation()
    const isOnBreak = useAppSelector(
        (state) => selectClockState(state)?.isOnBreak,
    )
    const isTracked = useAppSelector(selectIsOpenEntryTracked)
    const { hasAcceptedDisclosure, problem } = useAppSelector(selectTracking)

    if (isOnBreak) {
        return <Caption variant="bodySmall">{t('tracking.paused')}</Caption>
    }
    if (!isTracked) return <OtherPhoneNotice />
    if (!hasAcceptedDisclosure) return <ProblemNotice problem="undetermined" />
    if (problem) return <ProblemNotice problem={problem} />

    return <Caption variant="bodySmall">{t('tracking.active')}</Caption>
}

const Caption = styled(SecondaryText)`
    text-align: center;
`
