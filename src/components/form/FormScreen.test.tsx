import { expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'
import { z } from 'zod'

import { renderScreen } from '../../test/renderScreen'
import { FormScreen } from './FormScreen'
import { TextField } from './TextField'
import { useValidatedForm } from './useValidatedForm'

type SubmitHandler = (values: { name: string }) => Promise<void>

function NameForm({ onSubmit }: Readonly<{ onSubmit: SubmitHandler }>) {
    const form = useValidatedForm(
        z.object({ name: z.string().trim().min(1) }),
        { name: '' },
    )

    return (
        <FormScreen title="New site" form={form} onSubmit={onSubmit}>
            <TextField control={form.control} name="name" label="Name" />
        </FormScreen>
    )
}

async function renderForm(
    name: string,
    onSubmit = jest.fn<SubmitHandler>().mockResolvedValue(),
) {
    const view = await renderScreen(<NameForm onSubmit={onSubmit} />)
    await userEvent.type(screen.getByLabelText('Name'), name)
    return view
}

function pressButton(name: string) {
    return userEvent.press(screen.getByRole('button', { name }))
}

function buildRejectingHandler(attr: string | null) {
    return jest.fn<SubmitHandler>().mockRejectedValue({
        status: 400,
        errors: [{ code: 'invalid', detail: 'Already in use.', attr }],
    })
}

it('reports a blank required field', async () => {
    await renderForm('  ')

    await pressButton('Save')

    expect(await screen.findByText('This is required.')).toBeOnTheScreen()
})

it.each(['name', 'field_not_in_the_form', null])(
    'shows a server error whose attr is %s',
    async (attr) => {
        await renderForm('Depot', buildRejectingHandler(attr))

        await pressButton('Save')

        expect(await screen.findByText('Already in use.')).toBeOnTheScreen()
    },
)

it('submits the same values again after a failure', async () => {
    const onSubmit = buildRejectingHandler(null)
    await renderForm('Depot', onSubmit)
    await pressButton('Save')
    await screen.findByText('Already in use.')

    await pressButton('Save')

    expect(onSubmit.mock.calls).toEqual([
        [{ name: 'Depot' }],
        [{ name: 'Depot' }],
    ])
})

it('ignores a second tap while submitting', async () => {
    const onSubmit = jest
        .fn<SubmitHandler>()
        .mockReturnValue(new Promise(() => undefined))
    await renderForm('Depot', onSubmit)

    await pressButton('Save')
    await pressButton('Save')

    expect(onSubmit).toHaveBeenCalledTimes(1)
})

it('leaves without a prompt after a successful submission', async () => {
    const { getRoute } = await renderForm('Depot')

    await pressButton('Save')

    expect(getRoute().pathname).toBe('/')
})

it('keeps the typed text when the user declines to discard it', async () => {
    await renderForm('Depot')

    await pressButton('Back')
    await pressButton('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Depot')
})

it('leaves when the user confirms the discard', async () => {
    const { getRoute } = await renderForm('Depot')

    await pressButton('Back')
    await pressButton('Discard')

    expect(getRoute().pathname).toBe('/')
})
