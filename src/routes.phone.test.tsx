import {
    afterEach,
    beforeEach,
    describe,
    expect,
    it,
    jest,
} from '@jest/globals'
import {
    act,
    cleanup,
    fireEvent,
    render,
    screen,
    userEvent,
} from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { ExpoRoot, usePathname } from 'expo-router'
import { getMockContext } from 'expo-router/testing-library'
import { Text } from 'react-native'
import { Provider } from 'react-redux'

import type { Profile, Site } from './api/generated'
import RootLayout from './app/_layout'
import { DeviceProvider } from './context/DeviceProvider'
import { UiProviders } from './context/UiProviders'
import { createNativeDevice } from './device/native/createNativeDevice'
import { buildAdmin, buildCompany, buildUser } from './test/builders/accounts'
import { buildShift } from './test/builders/shifts'
import { buildSite } from './test/builders/sites'
import { buildOpenTimeEntry } from './test/builders/timeEntries'
import { addCleanup } from './test/cleanup'
import { createTestStore, waitForQueries } from './test/createTestStore'
import { buildPage } from './test/fakeApi'
import { pressControl } from './test/interactions'
import { createSchemaApi, EXAMPLE_ID } from './test/schemaApi'

/** The root layout without its error boundary, so that a render error fails the test. */
function ObservedLayout() {
    return (
        <>
            <Text testID="pathname">{usePathname()}</Text>
            <RootLayout />
        </>
    )
}

const routes = getMockContext({
    appDir: 'src/app',
    overrides: { _layout: ObservedLayout },
})
const routeFiles = routes.keys().filter((file) => !file.includes('_layout'))

function toPathname(routeFile: string): string {
    const segments = routeFile
        .replace('.tsx', '')
        .split('/')
        .filter((segment) => !/^(\.|index|\(.+\))$/.test(segment))
        .map((segment) => (/^[[+]/.test(segment) ? EXAMPLE_ID : segment))
    return `/${segments.join('/')}`
}

function getPermittedUsers(routeFile: string): (Profile | null)[] {
    const admin = buildAdmin({ id: EXAMPLE_ID })
    if (routeFile.includes('(admin)')) return [admin]
    return routeFile.includes('(signed-in)')
        ? [buildUser({ id: EXAMPLE_ID }), admin]
        : [null]
}

async function openRoute(
    pathname: string,
    user: Profile | null,
    api = createSchemaApi(),
) {
    api.on('GET /me', user ?? {}).on('GET /company', buildCompany())
    const { store } = createTestStore({ api, user })
    await waitForQueries(store)
    await render(
        <DeviceProvider device={createNativeDevice()}>
            <Provider store={store}>
                <UiProviders>
                    <ExpoRoot context={routes} location={pathname} />
                </UiProviders>
            </Provider>
        </DeviceProvider>,
    )
    addCleanup(cleanup)
    await act(() => jest.advanceTimersByTimeAsync(100))
    await act(() => jest.advanceTimersByTimeAsync(100))
}

// The bottom sheet logs this because the test renderer has no native node handles.
const NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!"

function getConsoleMessages() {
    return [console.error, console.warn]
        .flatMap((method) => jest.mocked(method).mock.calls)
        .filter(([message]) => message !== NODE_HANDLE_WARNING)
}

beforeEach(() => {
    jest.useFakeTimers()
    jest.spyOn(console, 'error').mockReturnValue()
    jest.spyOn(console, 'warn').mockReturnValue()
})

afterEach(() => {
    jest.restoreAllMocks()
})

const cases = routeFiles.flatMap((routeFile) =>
    getPermittedUsers(routeFile).map((user) => ({
        pathname: toPathname(routeFile),
        role: user?.role ?? 'signed-out user',
        user,
    })),
)

it.each(cases)(
    'renders $pathname for the $role without an error or warning',
    async ({ pathname, user }) => {
        await openRoute(pathname, user)

        expect(
            screen.getByTestId('pathname', { includeHiddenElements: true }),
        ).toHaveTextContent(pathname)
        expect(
            screen.queryByText('This could not be loaded'),
        ).not.toBeOnTheScreen()
        expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen()
        expect(getConsoleMessages()).toEqual([])
    },
)

describe('clocking', () => {
    function createShiftApi(site: Site) {
        const shift = buildShift()
        jest.setSystemTime(Date.parse(shift.start))
        return createSchemaApi()
            .on('GET /sites', buildPage([site]))
            .on('GET /shifts', buildPage([shift]))
            .on('GET /time-entries', buildPage([]))
    }

    function reportCameraReady() {
        const cameras = screen.container.queryAll(
            ({ props }) => 'onCameraReady' in props,
        )
        return Promise.all(
            cameras.map((camera) => fireEvent(camera, 'cameraReady')),
        )
    }

    async function takeClockInPhoto(site: Site) {
        jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({
            uri: 'file:///cache/photo.jpg',
            width: 3000,
            height: 4000,
            format: 'jpg',
        })
        await openRoute('/', buildUser(), createShiftApi(site))
        await pressControl('Clock In')
        await screen.findByText('Take your photo to clock in')
        await reportCameraReady()
        await pressControl('Take photo')
    }

    it('confirms a clock-in on site', async () => {
        await takeClockInPhoto(buildSite())

        expect(await screen.findByText('You are clocked in')).toBeOnTheScreen()
        expect(getConsoleMessages()).toEqual([])
    })

    it('warns in a sheet with a map outside the fence', async () => {
        await takeClockInPhoto(buildSite({ lat: 60.01 }))

        expect(
            await screen.findByText('You are outside the site'),
        ).toBeOnTheScreen()
        expect(getConsoleMessages()).toEqual([])
    })

    it('shows the timer on Home while clocked in', async () => {
        const api = createShiftApi(buildSite()).on(
            'GET /time-entries',
            buildPage([buildOpenTimeEntry()]),
        )

        await openRoute('/', buildUser(), api)

        expect(screen.getByRole('timer')).toBeOnTheScreen()
        expect(getConsoleMessages()).toEqual([])
    })
})

it('searches a long list of options in a sheet', async () => {
    const sites = Array.from({ length: 12 }, (_, index) =>
        buildSite({ id: `site-${index}`, name: `Site ${index}` }),
    )
    await openRoute(
        '/incidents/new',
        buildUser(),
        createSchemaApi().on('GET /sites', buildPage(sites)),
    )

    await pressControl('Site')
    await userEvent.paste(await screen.findByPlaceholderText('Search'), '11')

    expect(screen.getByRole('radio', { name: /Site/ })).toHaveTextContent(
        /Site 11/,
    )
    expect(getConsoleMessages()).toEqual([])
})

it('opens the native date picker', async () => {
    await openRoute('/timesheet', buildUser({ id: EXAMPLE_ID }))

    await pressControl(/pick a date/)

    expect(
        screen.container.queryAll(({ type }) => type.includes('ExpoUI')),
    ).not.toEqual([])
    expect(getConsoleMessages()).toEqual([])
})
