import { expect, it, jest } from '@jest/globals'
import { render } from '@testing-library/react-native'
import GoogleMapView from 'react-native-maps'

import { asMock, getLastArgument } from '../../test/mocks'
import { setPlatform } from '../../test/platform'
import { createNativeMaps } from './maps'

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: jest.fn(() => null),
}))
jest.mock('./buildSettings', () => ({
    getBuildSettings: () => ({ platformsWithMapsKey: ['ios'] }),
}))

it('offers no map on a platform without a key', () => {
    setPlatform('android')

    expect(createNativeMaps().MapView).toBeNull()
})

it.each(['onPress', 'onPoiClick'])(
    'reports the coordinates of %s',
    async (eventName) => {
        setPlatform('ios')
        const MapView = createNativeMaps().MapView ?? (() => null)
        const onPress = jest.fn()
        await render(
            <MapView
                region={{ lat: 60, lng: 10, latDelta: 1, lngDelta: 1 }}
                isDark={false}
                markers={[]}
                dashedPath={{ points: [], color: 'grey' }}
                onPress={onPress}
                onTilesLoaded={jest.fn()}
            />,
        )
        const handlers = getLastArgument(GoogleMapView) as Record<
            string,
            unknown
        >

        asMock(handlers[eventName])({
            nativeEvent: { coordinate: { latitude: 51.48, longitude: 0 } },
        })

        expect(onPress).toHaveBeenCalledWith({ lat: 51.48, lng: 0 })
    },
)
