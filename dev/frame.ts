const MIN_FRAMED_WINDOW_WIDTH = 800

export const isInsideFrame = window.frameElement?.className === 'phone-frame'

export const needsFrame =
    !isInsideFrame && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH

/** Loads this page again in a phone-sized iframe, so that the app measures a phone's window. */
export function mountFrame(): void {
    const frame = Object.assign(document.createElement('iframe'), {
        className: 'phone-frame',
        title: 'Shiftpin',
        src: location.href,
    })
    document.body.className = 'framed-page'
    document.body.replaceChildren(
        frame,
        Object.assign(document.createElement('div'), { id: 'panel' }),
    )
}

/** Returns an empty element for the panel: beside the frame if there is one, else over the app. */
export function createPanelContainer(): HTMLElement {
    const container = document.createElement('div')
    if (isInsideFrame) {
        window.parent.document
            .getElementById('panel')
            ?.replaceChildren(container)
    } else {
        document.body.append(container)
    }
    return container
}
