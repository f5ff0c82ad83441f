import { API_BASE_URL } from './addresses'

export interface ApiRecord {
    readonly id: string
}

/** Calls the real server as one user. Any status other than 2xx throws. */
export class ApiClient {
    constructor(private readonly token?: string) {}

    get<Result>(path: string): Promise<Result> {
        return this.sendRequest('GET', path)
    }

    /** Returns the rows of a list's first page. */
    async list<Row = ApiRecord>(path: string): Promise<Row[]> {
        const page = await this.get<{ results: Row[] }>(path)
        return page.results
    }

    post<Result = ApiRecord>(path: string, body: object = {}): Promise<Result> {
        return this.sendRequest('POST', path, body)
    }

    patch<Result = ApiRecord>(path: string, body: object): Promise<Result> {
        return this.sendRequest('PATCH', path, body)
    }

    async delete(path: string): Promise<void> {
        await this.sendRequest('DELETE', path)
    }

    private async sendRequest<Result>(
        method: string,
        path: string,
        body?: object,
    ): Promise<Result> {
        const headers = new Headers()
        if (this.token) {
            headers.set('Authorization', `Bearer ${this.token}`)
        }
        if (!(body instanceof FormData)) {
            headers.set('Content-Type', 'application/json')
        }

        const response = await fetch(`${API_BASE_URL}${path}`, {
            method,
            headers,
            body: body instanceof FormData ? body : JSON.stringify(body),
        })
        const responseText = await response.text()
        if (!response.ok) {
            throw new Error(
                `${method} ${path} returned ${response.status}: ${responseText}`,
            )
        }
        return JSON.parse(responseText || 'null') as Result
    }
}
