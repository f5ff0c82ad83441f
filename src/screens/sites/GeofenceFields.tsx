import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { TextField } from '../../components/form/TextField'
import { IconText } from '../../components/IconText'
import SiteMap from '../../components/SiteMap'
import type { Coordinates } from '../../device/types'
import { parseCoordinates, toCoordinatesText } from './coordinates'
import { CurrentLocationButton } from './CurrentLocationButton'
import { RadiusField } from './RadiusField'
import type { SiteValues } from './siteSchema'

const MAP_HEIGHT = 240

interface GeofenceFieldsProps {
    readonly form: UseFormReturn<SiteValues>
}

export function GeofenceFields({ form }: GeofenceFieldsProps) {
    const { t } = useTranslation()
    const { control } = form
    const [coordinates, radius_m] = useWatch({
        control,
        name: ['coordinates', 'radius_m'],
    })
    const centre = parseCoordinates(coordinates)

    const setCentre = (point: Coordinates) =>
        form.setValue('coordinates', toCoordinatesText(point), {
            shouldDirty: true,
            shouldValidate: true,
        })

    return (
        <>
            <SiteMap
                geofence={centre && { ...centre, radius_m }}
                height={MAP_HEIGHT}
                onPick={setCentre}
            />
            {!centre && (
                <IconText
                    icon="map-marker-plus-outline"
                    text={t('sites.noCentre')}
                />
            )}
            <RadiusField
                control={control}
                name="radius_m"
                label={t('sites.radius')}
            />
            <CurrentLocationButton onLocate={setCentre} />
            <TextField
                control={control}
                name="coordinates"
                label={t('sites.coordinates')}
                helperText={t('sites.coordinatesHelp')}
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
            />
        </>
    )
}
