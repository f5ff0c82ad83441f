import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Form, Site } from '../../api/generated'
import { useDevice } from '../../context/DeviceProvider'
import {
    recordClockEvent,
    type ClockCapture,
    type ClockEventFields,
    type NewClockEvent,
} from '../../services/clocking'
import type { LocationFix } from '../../services/locationFix'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { formsQuery, sitesQuery } from '../../store/offline/clocking'
import { isInsideGeofence } from '../../utils/geofence'
import { AccessGuard } from './AccessGuard'
import { CameraStep } from './CameraStep'
import { ConfirmationStep } from './ConfirmationStep'
import { OutsideFenceSheet } from './OutsideFenceSheet'
import { SiteFormStep } from './SiteFormStep'
import { useUnsavedEventNotification } from './useUnsavedEventNotification'

type Step =
    | { readonly name: 'camera' }
    | {
          readonly name: 'outsideFence'
          readonly event: NewClockEvent
          readonly site: Site
          readonly fix: LocationFix
      }
    | {
          readonly name: 'siteForm'
          readonly event: NewClockEvent
          readonly siteForm: Form
      }
    | {
          readonly name: 'confirmation'
          readonly event: NewClockEvent
          readonly eventId: string
      }

interface CaptureFlowProps {
    readonly fields: ClockEventFields
    readonly siteName: string
}

/** The camera, then the geofence warning and the site's form where they apply, then the confirmation. */
export function CaptureFlow({ fields, siteName }: CaptureFlowProps) {
    const { t } = useTranslation()
    const { haptics } = useDevice()
    const dispatch = useAppDispatch()
    const site = useAppSelector(sitesQuery.selectData)?.find(
        ({ id }) => id === fields.site_id,
    )
    const siteForm = useAppSelector(formsQuery.selectData)?.find(
        ({ id }) => id === site?.form_id,
    )
    const [step, setStep] = useState<Step>({ name: 'camera' })
    const [attemptNumber, setAttemptNumber] = useState(1)
    // Someone who reports an earlier finish is not expected to be on site.
    const geofenceSite = fields.reported_end ? undefined : site
    useUnsavedEventNotification(fields.type, {
        isAwaitingAnswer:
            step.name === 'outsideFence' || step.name === 'siteForm',
        isSaved: step.name === 'confirmation',
    })

    // A new fix needs a new photo too, because both must be from the event's time.
    const restartCamera = () => {
        setAttemptNumber(attemptNumber + 1)
        setStep({ name: 'camera' })
    }

    const showConfirmation = (event: NewClockEvent, eventId: string) => {
        haptics.play('success')
        setStep({ name: 'confirmation', event, eventId })
    }

    const saveOrShowForm = async (event: NewClockEvent) => {
        if (fields.type === 'in' && siteForm?.active) {
            setStep({ name: 'siteForm', event, siteForm })
        } else {
            showConfirmation(event, await dispatch(recordClockEvent(event)))
        }
    }

    const handleCapture = async (capture: ClockCapture) => {
        const event = { capture, fields, siteName }
        if (
            geofenceSite &&
            capture.fix &&
            !isInsideGeofence(capture.fix, geofenceSite)
        ) {
            haptics.play('warning')
            setStep({
                name: 'outsideFence',
                event,
                site: geofenceSite,
                fix: capture.fix,
            })
        } else {
            await saveOrShowForm(event)
        }
    }

    if (step.name === 'confirmation') {
        return (
            <ConfirmationStep
                event={step.event}
                eventId={step.eventId}
                site={geofenceSite}
            />
        )
    }
    if (step.name === 'siteForm') {
        return (
            <SiteFormStep
                siteForm={step.siteForm}
                event={step.event}
                onSaved={(eventId) => showConfirmation(step.event, eventId)}
            />
        )
    }
    return (
        <AccessGuard title={t(`home.${fields.type}.title`)}>
            <CameraStep
                key={attemptNumber}
                type={fields.type}
                site={geofenceSite}
                onCapture={handleCapture}
                onRestart={restartCamera}
            />
            {step.name === 'outsideFence' && (
                <OutsideFenceSheet
                    type={fields.type}
                    site={step.site}
                    fix={step.fix}
                    onConfirm={(note) =>
                        saveOrShowForm({
                            ...step.event,
                            fields: { ...fields, note },
                        })
                    }
                    onCheckAgain={restartCamera}
                />
            )}
        </AccessGuard>
    )
}
