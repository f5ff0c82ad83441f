import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { parse } from 'yaml'

import { FakeApi } from './fakeApi'

/** The id of every top-level record, so that each reference resolves. */
export const EXAMPLE_ID = '00000000-0000-4000-8000-000000000001'

interface Schema {
    readonly $ref?: string
    readonly allOf?: Schema[]
    readonly oneOf?: Schema[]
    readonly enum?: unknown[]
    readonly type?: string
    readonly format?: string
    readonly items?: Schema
    readonly properties?: Record<string, Schema>
}

interface Operation {
    readonly responses: Record<
        string,
        { content?: Record<string, { schema: Schema }> }
    >
}

interface OpenApiDocument {
    readonly paths: Record<string, { get?: Operation }>
    readonly components: { schemas: Record<string, Schema> }
}

const { paths, components } = parse(
    readFileSync('server/openapi.yaml', 'utf8'),
) as OpenApiDocument
const now = new Date().toISOString()

const EXAMPLES_BY_FORMAT: Record<string, unknown> = {
    'date-time': now,
    date: now.slice(0, 10),
    'time-local': '07:00:00',
    uuid: EXAMPLE_ID,
}

const EXAMPLES_BY_TYPE: Record<string, unknown> = {
    boolean: true,
    integer: 1,
    number: 1,
    object: {},
    string: 'Example',
}

function buildProperty(
    name: string,
    schema: Schema,
    isNested: boolean,
): unknown {
    if (name === 'next') return null
    if (name === 'id' && isNested) return randomUUID()
    return buildExample(schema, name !== 'results')
}

function buildExample(schema: Schema, isNested = false): unknown {
    const referencedSchema =
        components.schemas[schema.$ref?.split('/').at(-1) ?? '']
    const innerSchema = referencedSchema ?? (schema.allOf ?? schema.oneOf)?.[0]
    if (innerSchema) return buildExample(innerSchema, isNested)
    if (schema.items) return [buildExample(schema.items, isNested)]
    if (schema.properties) {
        return Object.fromEntries(
            Object.entries(schema.properties).map(([name, property]) => [
                name,
                buildProperty(name, property, isNested),
            ]),
        )
    }
    return (
        schema.enum?.[0] ??
        EXAMPLES_BY_FORMAT[schema.format ?? ''] ??
        EXAMPLES_BY_TYPE[schema.type ?? 'string']
    )
}

/** Returns an API that answers every JSON GET of the OpenAPI file with one example record. */
export function createSchemaApi(): FakeApi {
    const api = new FakeApi()
    for (const [path, { get }] of Object.entries(paths)) {
        const schema =
            get?.responses['200']?.content?.['application/json']?.schema
        if (schema) {
            api.on(
                `GET /${path.slice(1).replace(/\{\w+\}/g, EXAMPLE_ID)}`,
                buildExample(schema) as object,
            )
        }
    }
    return api
}
