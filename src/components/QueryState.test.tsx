import { expect, it, jest } from '@jest/globals'
import { screen, userEvent } from '@testing-library/react-native'
import { Text } from 'react-native-paper'

import { UNREACHABLE_ERROR } from '../api/errors'
import { renderScreen } from '../test/renderScreen'
import { QueryState, type QueryResult } from './QueryState'

function renderQuery(query: Partial<QueryResult<string>>) {
    return renderScreen(
        <QueryState query={{ refetch: jest.fn(), ...query }}>
            {(text) => <Text>{text}</Text>}
        </QueryState>,
    )
}

it("shows a skeleton instead of the previous argument's data", async () => {
    await renderQuery({
        data: 'Last week',
        currentData: undefined,
        isFetching: true,
    })

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen()
})

it('keeps cached data after a failed refetch', async () => {
    await renderQuery({ currentData: 'This week', error: UNREACHABLE_ERROR })

    expect(screen.getByText('This week')).toBeOnTheScreen()
})

it('refetches when Retry is pressed', async () => {
    const refetch = jest.fn()
    await renderQuery({ error: UNREACHABLE_ERROR, refetch })

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }))

    expect(refetch).toHaveBeenCalledTimes(1)
})
