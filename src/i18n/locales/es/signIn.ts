import type { Translations } from '../en'

export const signIn: Translations['signIn'] = {
    appName: 'Shiftpin',
    tagline: 'Ficha en tu sitio de trabajo, con o sin señal.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    submit: 'Iniciar sesión',
    resetPassword: 'Crear o restablecer la contraseña',
    unknownAccount:
        'No reconocemos el correo o la contraseña. Pide una cuenta a tu administrador.',
    sessionExpired: 'Se cerró tu sesión. Vuelve a iniciarla para continuar.',
    unsentItems_one:
        'Queda {{count}} elemento guardado en este teléfono. Inicia sesión para enviarlo o compártelo con tu responsable.',
    unsentItems_other:
        'Quedan {{count}} elementos guardados en este teléfono. Inicia sesión para enviarlos o compártelos con tu responsable.',
    startupError: {
        title: 'Shiftpin no pudo iniciarse',
        description:
            'No pudo leer lo guardado en este teléfono. No se borró nada. Desbloquea el teléfono e inténtalo de nuevo.',
    },
    signOut: {
        action: 'Cerrar sesión',
        title: '¿Cerrar sesión?',
        message:
            'Necesitarás señal y tu contraseña para volver a iniciar sesión.',
        clockedIn:
            'Tu jornada sigue abierta. Cerrar sesión no ficha la salida.',
        unsentItems_one:
            'Hay {{count}} elemento sin enviar. Se queda en este teléfono hasta que vuelvas a iniciar sesión aquí.',
        unsentItems_other:
            'Hay {{count}} elementos sin enviar. Se quedan en este teléfono hasta que vuelvas a iniciar sesión aquí.',
    },
}
