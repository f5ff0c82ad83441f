import { expect, it, jest } from '@jest/globals'
import { fireEvent, screen } from '@testing-library/react-native'

import { renderScreen } from '../test/renderScreen'
import { CardList } from './CardList'
import { ListCellView } from './ListCellView'

async function reportCellLayout(index: number) {
    const onLayout = jest.fn()
    await renderScreen(
        <CardList
            items={['only row']}
            getKey={String}
            renderItem={() => (
                <ListCellView testID="cell" index={index} onLayout={onLayout} />
            )}
        />,
    )
    await fireEvent(screen.getByTestId('cell'), 'layout', {})
    return onLayout
}

it('forwards the layout of a row that is in the list', async () => {
    expect(await reportCellLayout(0)).toHaveBeenCalledTimes(1)
})

it('ignores the layout of a row that was removed', async () => {
    expect(await reportCellLayout(1)).not.toHaveBeenCalled()
})
