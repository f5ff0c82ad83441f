import { signIn } from '../services/session/authentication'
import { hydrateStore } from '../services/session/hydrateStore'
import {
    enqueueItem,
    type NewQueueItem,
} from '../services/syncQueue/enqueueItem'
import { selectIsSignedIn } from '../store/session'
import { createStore, type AppStore } from '../store/store'
import { buildSession } from './builders/accounts'
import { buildTimeEntry } from './builders/timeEntries'
import {
    buildErrorResponse,
    buildPage,
    FakeApi,
    FakeResponse,
    NO_RESPONSE,
    type FakeRequest,
} from './fakeApi'
import { createFakeDevice } from './fakeDevice'

const FAULT_RESPONSES = {
    lostRequest: NO_RESPONSE,
    lostResponse: NO_RESPONSE,
    serverError: buildErrorResponse(503),
    throttled: buildErrorResponse(429),
    unauthorized: buildErrorResponse(401),
    captivePortal: new FakeResponse(200, '<html>Wi-Fi login</html>'),
}

export type NetworkFault = keyof typeof FAULT_RESPONSES

export const NETWORK_FAULTS = Object.keys(FAULT_RESPONSES) as NetworkFault[]

/** An idempotent server behind a faulty network. */
export class SimulatedServer {
    /** One is consumed by each request; null lets the request through. */
    faults: (NetworkFault | null)[] = []
    /** In order of first arrival. */
    readonly storedIds = new Set<string>()
    readonly refusedIds = new Set<string>()
    private readonly clockInIds = new Set<string>()
    private readonly mediaIds = new Set<unknown>()

    readonly api = new FakeApi()
        .on('POST /auth/login', () =>
            buildSession({ token: crypto.randomUUID() }),
        )
        .on(
            'POST /media',
            this.injectFaults(({ body }) => this.storeMedia(body)),
        )
        .on(
            'POST /clock-events',
            this.injectFaults(({ body }) => this.storeClockIn(body)),
        )
        .on(
            'POST /activity-events',
            this.injectFaults(({ body }) => this.storeRecords([body])),
        )
        .on(
            'POST /location-samples',
            this.injectFaults(({ body }) =>
                this.storeRecords(body.samples as FakeRequest['body'][]),
            ),
        )
        .on(
            'GET /time-entries',
            this.injectFaults(() => this.listTimeEntries()),
        )

    private injectFaults(handler: (request: FakeRequest) => object) {
        return (request: FakeRequest) => {
            const fault = this.faults.shift()
            if (fault === 'lostResponse') {
                handler(request)
            }
            return fault ? FAULT_RESPONSES[fault] : handler(request)
        }
    }

    private storeMedia({ id }: FakeRequest['body']) {
        this.mediaIds.add(id)
        return { id }
    }

    private storeClockIn(body: FakeRequest['body']) {
        if (!this.mediaIds.has(body.photo_id)) {
            return buildErrorResponse(400, { attr: 'photo_id' })
        }
        if (this.refusedIds.has(String(body.id))) {
            return buildErrorResponse(409)
        }
        this.clockInIds.add(String(body.id))
        return this.storeRecords([body])
    }

    private storeRecords(records: readonly FakeRequest['body'][]) {
        const ids = records.map(({ id }) => String(id))
        ids.forEach((id) => this.storedIds.add(id))
        return { id: ids[0], ids }
    }

    private listTimeEntries() {
        return buildPage(
            [...this.clockInIds].map((id) =>
                buildTimeEntry({ id, in_event_id: id }),
            ),
        )
    }
}

/** A phone whose storage can fail, and whose app process can be killed between any two steps. */
export class SimulatedPhone {
    /** One is consumed by each storage write; true makes that write fail. */
    writeFailures: boolean[] = []
    readonly device = createFakeDevice()
    store: AppStore
    private processId = 0

    constructor(private readonly server: SimulatedServer) {
        this.store = this.startProcess()
    }

    async restartApp(): Promise<void> {
        this.store = this.startProcess()
        await this.runWithoutWriteFailures(() =>
            this.store.dispatch(hydrateStore()),
        )
    }

    async signInIfNeeded(): Promise<void> {
        if (!selectIsSignedIn(this.store.getState())) {
            const credentials = {
                email: 'dan@example.com',
                password: 'password',
            }
            await this.runWithoutWriteFailures(() =>
                this.store.dispatch(signIn(credentials)),
            )
        }
    }

    /** Resolves to whether a screen would have confirmed the item. */
    enqueueItem(item: NewQueueItem): Promise<boolean> {
        return this.store.dispatch(enqueueItem(item)).then(
            () => true,
            () => false,
        )
    }

    private async runWithoutWriteFailures(
        task: () => Promise<void>,
    ): Promise<void> {
        const postponedFailures = this.writeFailures.splice(0)
        await task()
        this.writeFailures = postponedFailures
    }

    /** Kills the previous process: from now on its calls to the device never complete. */
    private startProcess(): AppStore {
        this.processId += 1
        const { processId, device } = this

        const haltIfKilled =
            <Arguments extends unknown[], Result>(
                call: (...values: Arguments) => Promise<Result>,
            ) =>
            (...values: Arguments) =>
                processId === this.processId
                    ? call(...values)
                    : new Promise<Result>(() => undefined)

        const write = (operation: () => Promise<void>) =>
            this.writeFailures.shift()
                ? Promise.reject(new Error('disk full'))
                : operation()

        return createStore({
            ...device,
            network: {
                ...device.network,
                httpAdapter: haltIfKilled(this.server.api.adapter),
            },
            files: {
                ...device.files,
                remove: haltIfKilled(device.files.remove),
            },
            storage: {
                ...device.storage,
                setItem: haltIfKilled((key, value) =>
                    write(() => device.storage.setItem(key, value)),
                ),
                removeItem: haltIfKilled((key) =>
                    write(() => device.storage.removeItem(key)),
                ),
            },
        })
    }
}
