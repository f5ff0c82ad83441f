import axios, {
    AxiosError,
    type AxiosAdapter,
    type InternalAxiosRequestConfig,
} from 'axios'

export interface FakeRequest {
    readonly method: string
    readonly path: string
    readonly params: Record<string, string>
    readonly headers: Record<string, unknown>
    /** The JSON body, or the fields of a multipart body. */
    readonly body: Record<string, unknown>
}

export class FakeResponse {
    /** A `status` of null loses the response, as a dropped connection does. */
    constructor(
        readonly status: number | null,
        readonly body: unknown = '',
    ) {}
}

/** A body, which is sent with status 200, or a FakeResponse. */
type Reply = object | string
type Handler = (request: FakeRequest) => Reply | Promise<Reply>

/** A method and a path, such as `GET /shifts`. */
type Route = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`

export const NO_RESPONSE = new FakeResponse(null)
export const NO_CONTENT = new FakeResponse(204)

export function buildPage<Item>(
    results: readonly Item[],
    next: string | null = null,
) {
    return { results, next }
}

export function buildErrorResponse(
    status: number,
    error: { code?: string; detail?: string; attr?: string } = {},
) {
    return new FakeResponse(status, {
        type: status >= 500 ? 'server_error' : 'client_error',
        errors: [{ code: 'error', detail: 'Refused.', attr: null, ...error }],
    })
}

function parseBody(data: unknown): Record<string, unknown> {
    if (data instanceof FormData) {
        return Object.fromEntries(data.entries())
    }
    return typeof data === 'string'
        ? (JSON.parse(data) as Record<string, unknown>)
        : {}
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
    const url = new URL(axios.getUri(config))
    return {
        method: (config.method ?? 'get').toUpperCase(),
        path: url.pathname,
        params: Object.fromEntries(url.searchParams),
        headers: config.headers.toJSON(),
        body: parseBody(config.data),
    }
}

/**
 * Answers the app's HTTP requests. A route with no handler gets an empty list if it
 * is a GET of a top-level resource, and otherwise no response.
 */
export class FakeApi {
    /** While true, no request reaches a handler or is recorded. */
    isOffline = false
    readonly requests: FakeRequest[] = []
    private readonly handlers = new Map<string, Handler>()

    /** Sets or replaces the reply for `route`. */
    on(route: Route, reply: Reply | Handler): this {
        this.handlers.set(
            route,
            typeof reply === 'function' ? (reply as Handler) : () => reply,
        )
        return this
    }

    getRequests(route: Route): FakeRequest[] {
        return this.requests.filter(
            ({ method, path }) => `${method} ${path}` === route,
        )
    }

    readonly adapter: AxiosAdapter = async (config) => {
        const abortedReply = new Promise<Reply>((resolve) => {
            config.signal?.addEventListener?.('abort', () =>
                resolve(NO_RESPONSE),
            )
        })
        const reply = await Promise.race([
            this.getReply(parseRequest(config)),
            abortedReply,
        ])
        const { status, body } =
            reply instanceof FakeResponse ? reply : new FakeResponse(200, reply)
        if (status === null) {
            throw new AxiosError(
                'Network Error',
                AxiosError.ERR_NETWORK,
                config,
            )
        }
        const isText = typeof body === 'string'
        const textType =
            isText && body.startsWith('<') ? 'text/html' : 'text/csv'
        return {
            status,
            statusText: '',
            data: isText ? body : JSON.stringify(body),
            headers: { 'content-type': isText ? textType : 'application/json' },
            config,
        }
    }

    private async getReply(request: FakeRequest): Promise<Reply> {
        if (this.isOffline) {
            return NO_RESPONSE
        }
        this.requests.push(request)
        const handler = this.handlers.get(`${request.method} ${request.path}`)
        if (handler) {
            return handler(request)
        }
        const isListRequest =
            request.method === 'GET' && request.path.lastIndexOf('/') === 0
        return isListRequest ? buildPage([]) : NO_RESPONSE
    }
}
