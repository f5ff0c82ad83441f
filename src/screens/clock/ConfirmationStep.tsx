import { Image } from 'expo-image'
import { router, useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { styled } from 'styled-components/native'

import type { Site } from '../../api/generated'
import { Button } from '../../components/Button'
import { IconAvatar } from '../../components/IconAvatar'
import { IconText } from '../../components/IconText'
import { Column, Row } from '../../components/layout'
import { goBack } from '../../components/navigation/goBack'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { ScrollContent } from '../../components/ScrollContent'
import { NumericText, SecondaryText } from '../../components/typography'
import { useDevice } from '../../context/DeviceProvider'
import { useFormatters } from '../../hooks/useFormatters'
import type { NewClockEvent } from '../../services/clocking'
import { useAppSelector } from '../../store/hooks'
import {
    calculatePaidMinutes,
    selectMergedTimeEntries,
} from '../../store/mergedTimeEntries'
import { selectUnsentItems } from '../../store/syncQueue/selectors'
import { formatDuration } from '../../utils/duration'
import { LocationChip } from './LocationChip'

const PHOTO_SIZE = 176

interface ConfirmationStepProps {
    readonly event: NewClockEvent
    readonly eventId: string
    readonly site: Site | undefined
}

function DeliveryStatus({ eventId }: Pick<ConfirmationStepProps, 'eventId'>) {
    const { t } = useTranslation()
    const item = useAppSelector(selectUnsentItems).find(
        ({ id }) => id === eventId,
    )

    if (item?.failure) {
        return (
            <Notice
                tone="error"
                icon="cloud-alert-outline"
                message={t('home.confirmation.refused', {
                    reason: item.failure.message,
                })}
                action={{
                    label: t('sync.view'),
                    onPress: () => router.replace('/sync'),
                }}
            />
        )
    }
    return (
        <CenteredRow>
            {item ? (
                <IconText
                    icon="cellphone-check"
                    text={t('home.confirmation.saved')}
                />
            ) : (
                <IconText
                    icon="cloud-check-outline"
                    tone="success"
                    text={t('home.confirmation.sent')}
                />
            )}
        </CenteredRow>
    )
}

/** People pocket the phone on this step, and must find Home when they next open the app. */
function useCloseInBackground() {
    const { lifecycle } = useDevice()
    const isFocused = useIsFocused()

    useEffect(
        () =>
            lifecycle.addForegroundListener((isForeground) => {
                if (isFocused && !isForeground) {
                    goBack()
                }
            }),
        [lifecycle, isFocused],
    )
}

export function ConfirmationStep({
    event: { capture, fields },
    eventId,
    site,
}: ConfirmationStepProps) {
    const { t } = useTranslation()
    const { formatTime } = useFormatters()
    const closedEntry = useAppSelector(selectMergedTimeEntries).find(
        ({ in_event_id }) => in_event_id === fields.in_event_id,
    )
    useCloseInBackground()

    return (
        <Screen
            banner={null}
            title={t(`home.${fields.type}.title`)}
            footer={
                <Column>
                    <DeliveryStatus eventId={eventId} />
                    <Button mode="contained" onPress={goBack}>
                        {t('common.done')}
                    </Button>
                </Column>
            }
        >
            <ScrollContent>
                <Summary $gap="sm">
                    <PhotoFrame>
                        <Photo
                            source={{ uri: capture.image.uri }}
                            accessible
                            accessibilityLabel={t('home.confirmation.photo')}
                        />
                        <Badge>
                            <IconAvatar
                                icon="check-bold"
                                tone="success"
                                size={52}
                            />
                        </Badge>
                    </PhotoFrame>
                    <Text role="heading" variant="headlineSmall">
                        {t(`home.${fields.type}.confirmed`)}
                    </Text>
                    <NumericText variant="displayMedium">
                        {formatTime(fields.reported_end ?? capture.at)}
                    </NumericText>
                    {closedEntry && (
                        <SecondaryText variant="bodyLarge">
                            {t('home.confirmation.worked', {
                                duration: formatDuration(
                                    calculatePaidMinutes(
                                        closedEntry,
                                        Date.parse(capture.at),
                                    ),
                                ),
                            })}
                        </SecondaryText>
                    )}
                    <CenteredRow>
                        <LocationChip fix={capture.fix} site={site} />
                    </CenteredRow>
                </Summary>
            </ScrollContent>
        </Screen>
    )
}

const Summary = styled(Column)`
    flex-grow: 1;
    align-items: center;
    justify-content: center;
`

const CenteredRow = styled(Row)`
    align-self: stretch;
    justify-content: center;
`

const PhotoFrame = styled.View`
    margin-bottom: ${({ theme }) => theme.spacing.lg}px;
`

const Photo = styled(Image)`
    width: ${PHOTO_SIZE}px;
    height: ${PHOTO_SIZE}px;
    border-radius: ${PHOTO_SIZE / 2}px;
    background-color: ${({ theme }) => theme.colors.surfaceVariant};
`

const Badge = styled.View`
    position: absolute;
    right: -4px;
    bottom: -4px;
    padding: ${({ theme }) => theme.spacing.xs}px;
    border-radius: ${PHOTO_SIZE}px;
    background-color: ${({ theme }) => theme.colors.background};
`
