import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { tokenRejected } from '../api/actions'
import { generatedApi, type Company, type Profile } from '../api/generated'

export interface Account {
    readonly user: Profile
    readonly company: Company
}

export interface Session {
    readonly account: Account
    /** Null after the server has rejected it. */
    readonly token: string | null
}

interface SessionState {
    /** Outlives the session, because signed-in screens render once more before they unmount. */
    account: Account | null
    token: string | null
    /** True when the server ended the session, rather than the user. */
    isExpired: boolean
    /** While true, the server may revoke `token` before its replacement arrives. */
    isChangingPassword: boolean
}

const initialState: SessionState = {
    account: null,
    token: null,
    isExpired: false,
    isChangingPassword: false,
}

function getAccount({ account }: SessionState): Account {
    if (account === null) {
        throw new Error('session.account is null before the first sign-in')
    }
    return account
}

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionLoaded: (_state, { payload }: PayloadAction<Session>) => ({
            ...payload,
            isExpired: payload.token === null,
            isChangingPassword: false,
        }),
        signedOut: (state) => {
            state.token = null
            state.isExpired = false
        },
    },
    extraReducers: (builder) => {
        const { changePassword, getMe, getCompany } = generatedApi.endpoints
        builder
            .addCase(tokenRejected, (state, { payload: token }) => {
                if (state.token === token && !state.isChangingPassword) {
                    state.token = null
                    state.isExpired = true
                }
            })
            .addMatcher(changePassword.matchPending, (state) => {
                state.isChangingPassword = true
            })
            .addMatcher(changePassword.matchRejected, (state) => {
                state.isChangingPassword = false
            })
            .addMatcher(changePassword.matchFulfilled, (state, { payload }) => {
                state.isChangingPassword = false
                state.token &&= payload.token
            })
            .addMatcher(getMe.matchFulfilled, (state, { payload }) => {
                if (state.account?.user.id === payload.id) {
                    state.account.user = payload
                }
            })
            .addMatcher(getCompany.matchFulfilled, (state, { payload }) => {
                if (state.account?.company.id === payload.id) {
                    state.account.company = payload
                }
            })
    },
    selectors: {
        selectToken: (state) => state.token,
        selectIsSignedIn: (state) => state.token !== null,
        selectExpiredUser: (state) =>
            state.isExpired ? state.account?.user : undefined,
        selectIsAdmin: (state) => state.account?.user.role === 'admin',
        selectCurrentUser: (state) => getAccount(state).user,
        selectCompany: (state) => getAccount(state).company,
    },
})

export const { sessionLoaded, signedOut } = sessionSlice.actions

export const {
    selectToken,
    selectIsSignedIn,
    selectExpiredUser,
    selectIsAdmin,
    selectCurrentUser,
    selectCompany,
} = sessionSlice.selectors
