import { useState } from 'react'

import { isInsideFrame } from '../frame'
import { DemoLogins } from './DemoLogins'
import { PermissionControls, PhoneControls } from './PhoneControls'
import { PhoneNotifications, SharedItems } from './PhoneOutput'
import { ServerMessages } from './ServerMessages'

export function Panel() {
    const [isOpen, setIsOpen] = useState(isInsideFrame)

    if (!isOpen) {
        return (
            <button
                className="panel-handle"
                aria-label="Open preview panel"
                onClick={() => setIsOpen(true)}
            />
        )
    }

    return (
        <aside
            className={isInsideFrame ? 'panel' : 'panel overlay'}
            aria-label="Preview panel"
        >
            <header>
                <div>
                    <h1>Shiftpin preview</h1>
                    <small>
                        Choose a person to start. The camera, location, map and
                        notifications are stand-ins. This panel is not part of
                        the app.
                    </small>
                </div>
                {!isInsideFrame && (
                    <button onClick={() => setIsOpen(false)}>
                        Close panel
                    </button>
                )}
            </header>
            <div className="column">
                <DemoLogins />
                <PhoneControls />
                <SharedItems />
            </div>
            <div className="column">
                <PermissionControls />
                <PhoneNotifications />
                <ServerMessages />
            </div>
        </aside>
    )
}
