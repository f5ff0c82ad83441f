import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { styled } from 'styled-components/native'
import { z } from 'zod'

import { hasErrorStatus } from '../../api/errors'
import { Button } from '../../components/Button'
import { emailSchema } from '../../components/form/accountSchemas'
import { EMAIL_INPUT_PROPS } from '../../components/form/keyboards'
import { SubmitButton } from '../../components/form/SubmitButton'
import { PasswordField, TextField } from '../../components/form/TextField'
import { useFormSubmission } from '../../components/form/useFormSubmission'
import { useValidatedForm } from '../../components/form/useValidatedForm'
import { Column } from '../../components/layout'
import { ScrollContent } from '../../components/ScrollContent'
import { SecondaryText } from '../../components/typography'
import { signIn } from '../../services/session/authentication'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectExpiredUser } from '../../store/session'
import { AppLogo } from './AppLogo'
import { ExpiredSessionNotice } from './ExpiredSessionNotice'

const signInSchema = z.object({
    email: emailSchema,
    password: z.string().min(1),
})

export default function SignInScreen() {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const expiredUser = useAppSelector(selectExpiredUser)
    const form = useValidatedForm(signInSchema, {
        email: expiredUser?.email ?? '',
        password: '',
    })

    const submission = useFormSubmission(form, (credentials) =>
        dispatch(signIn(credentials)).catch((error: unknown) => {
            if (!hasErrorStatus(error, 401)) {
                throw error
            }
            form.setError('root', { message: t('signIn.unknownAccount') })
        }),
    )

    return (
        <Container>
            <ScrollContent>
                <Introduction $gap="sm">
                    <AppLogo />
                    <Text role="heading" variant="headlineLarge">
                        {t('signIn.appName')}
                    </Text>
                    <Tagline variant="bodyLarge">{t('signIn.tagline')}</Tagline>
                </Introduction>
                {expiredUser && <ExpiredSessionNotice />}
                <TextField
                    control={form.control}
                    name="email"
                    label={t('signIn.email')}
                    {...EMAIL_INPUT_PROPS}
                    autoComplete="email"

                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField
                    control={form.control}
                    name="password"
                    label={t('signIn.password')}
                    autoComplete="current-password"
                    returnKeyType="go"
                    onSubmitEditing={submission.submit}
                />
                <SubmitButton
                    label={t('signIn.submit')}
                    submission={submission}
                />
                <Button onPress={() => router.navigate('/reset-password')}>
                    {t('signIn.resetPassword')}
                </Button>
            </ScrollContent>
        </Container>
    )
}

const Container = styled(SafeAreaView)`
    flex: 1;
    background-color: ${({ theme }) => theme.colors.background};
`

const Introduction = styled(Column)`
    flex-grow: 1;
    align-items: center;
    justify-content: center;
    padding: ${({ theme }) => theme.spacing.xl}px 0px;
`

const Tagline = styled(SecondaryText)`
    text-align: center;
`
