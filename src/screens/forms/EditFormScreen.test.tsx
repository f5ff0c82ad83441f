import { describe, expect, it } from '@jest/globals'
import { screen, userEvent, within } from '@testing-library/react-native'

import type { FormField } from '../../api/generated'
import { buildAdmin } from '../../test/builders/accounts'
import { buildForm } from '../../test/builders/sites'
import { FakeApi } from '../../test/fakeApi'
import {
    fillInput,
    pressControl,
    waitForRequest,
} from '../../test/interactions'
import { renderScreen } from '../../test/renderScreen'
import EditFormScreen from './EditFormScreen'

const FIELDS: FormField[] = [
    {
        key: 'fit',
        label: 'Fit for work?',
        type: 'yes_no',
        required: true,
        choices: [],
    },
    {
        key: 'area',
        label: 'Area',
        type: 'choice',
        required: false,
        choices: ['North', 'South'],
    },
]

function renderBuilder() {
    const clockForm = buildForm({ fields: FIELDS, site_ids: ['site-1'] })
    const api = new FakeApi()
        .on('GET /forms/form-1', clockForm)
        .on('PATCH /forms/form-1', clockForm)
    return renderScreen(<EditFormScreen />, {
        api,
        user: buildAdmin(),
        params: { id: 'form-1' },
    })
}

async function saveFields(api: FakeApi) {
    await pressControl('Save')
    await screen.findByText('Form saved')
    return api.getRequests('PATCH /forms/form-1')[0]?.body.fields
}

async function archiveForm() {
    await pressControl('Archive')
    const dialog = within(await screen.findByLabelText('Archive Site check?'))
    await userEvent.press(dialog.getByRole('button', { name: 'Archive' }))
}

describe('EditFormScreen', () => {
    it('reorders questions and keeps their keys', async () => {
        const { api } = await renderBuilder()

        await pressControl('Move Question 2 up')

        expect(await saveFields(api)).toEqual([FIELDS[1], FIELDS[0]])
    })

    it('sends only the changed fields', async () => {
        const { api } = await renderBuilder()

        await fillInput('Form name', 'Gate check')
        await pressControl('Save')

        const { body } = await waitForRequest(api, 'PATCH /forms/form-1')
        expect(body).toEqual({ name: 'Gate check' })
    })

    it('attaches the sites again when archiving is undone', async () => {
        const { api } = await renderBuilder()
        await screen.findByLabelText('Form name')
        api.on('GET /forms/form-1', buildForm({ active: false }))
        await archiveForm()

        await pressControl('Restore')
        await screen.findByText('Site check restored')

        const { body } = await waitForRequest(api, 'PATCH /forms/form-1')
        expect(body).toEqual({ active: true, site_ids: ['site-1'] })
    })

    it('removes a question', async () => {
        const { api } = await renderBuilder()

        await pressControl('Remove Question 1')

        expect(await saveFields(api)).toEqual([FIELDS[1]])
    })

    it('saves one option for each distinct line', async () => {
        const { api } = await renderBuilder()

        await fillInput('Options', ' East \n\nWest\nEast')

        expect(await saveFields(api)).toMatchObject([
            {},
            { choices: ['East', 'West'] },
        ])
    })

    it('refuses a choice with one option', async () => {
        await renderBuilder()
        await fillInput('Options', 'East')

        await pressControl('Save')

        expect(
            await screen.findByText(/Add 2 to 50 different options/),
        ).toBeOnTheScreen()
    })

    it('requires an answer in the preview', async () => {
        await renderBuilder()
        await pressControl('Preview')

        await pressControl('Check answers')

        expect(await screen.findByText('This is required.')).toBeOnTheScreen()
    })

    it('accepts No as a required answer in the preview', async () => {
        await renderBuilder()
        await pressControl('Preview')

        await pressControl('No', 'radio')
        await pressControl('Check answers')

        expect(
            await screen.findByText('These answers would be accepted'),
        ).toBeOnTheScreen()
    })
})
