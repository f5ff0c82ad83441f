import { useState } from 'react'

import demoLogins from '../../server/dev/demo_logins.json'
import { getErrorMessage } from '../../src/api/errors'
import { signIn, signOut } from '../../src/services/session/authentication'
import { useAppDispatch, useAppSelector } from '../../src/store/hooks'
import { selectCurrentUser, selectIsSignedIn } from '../../src/store/session'

export function DemoLogins() {
    const dispatch = useAppDispatch()
    const [errorMessage, setErrorMessage] = useState('')
    const currentEmail = useAppSelector((state) =>
        selectIsSignedIn(state) ? selectCurrentUser(state).email : null,
    )

    async function switchUser(email: string, password: string) {
        setErrorMessage('')
        try {
            if (currentEmail) await dispatch(signOut())
            await dispatch(signIn({ email, password }))
        } catch (error) {
            setErrorMessage(getErrorMessage(error))
        }
    }

    return (
        <section>
            <h2>Sign in as</h2>
            {demoLogins.map(({ name, email, password, role_label }) => (
                <button
                    key={email}
                    className="item"
                    aria-pressed={email === currentEmail}
                    onClick={() => void switchUser(email, password)}
                >
                    <strong>
                        {name} · {role_label}
                    </strong>
                    <small>
                        {email} · {password}
                    </small>
                </button>
            ))}
            {errorMessage && <p role="alert">{errorMessage}</p>}
        </section>
    )
}
