import type { Translations } from '../en'

export const profile: Translations['profile'] = {
    title: 'Perfil',
    photo: {
        title: 'Foto de perfil',
        help: 'Todos en tu empresa pueden verla.',
        add: 'Añadir foto',
        change: 'Cambiar foto',
        choose: 'Elegir una foto',
        remove: 'Quitar foto',
        saved: 'Foto guardada',
        removed: 'Se quitó la foto',
    },
    password: {
        title: 'Cambiar contraseña',
        instructions:
            'Tu sesión sigue abierta aquí y se cierra en cualquier otro teléfono.',
        current: 'Contraseña actual',
        new: 'Contraseña nueva',
        help: 'Al menos 8 caracteres, y no solo números.',
        saved: 'Contraseña guardada',
    },
    email: {
        title: 'Cambiar correo',
        instructions:
            'Enviaremos un código a la nueva dirección. Cuando lo confirmes, iniciarás sesión con ella.',
        new: 'Correo nuevo',
        codeSent: 'Revisa el correo que enviamos a {{address}}.',
        saved: 'Correo cambiado',
    },
    mobile: {
        title: 'Cambiar móvil',
        notSet: 'Aún sin añadir',
        instructions: 'Enviaremos un código por SMS al nuevo número.',
        new: 'Móvil nuevo',
        codeSent: 'Escribe el código que enviamos al {{address}}.',
        saved: 'Móvil cambiado',
        unavailableTitle: 'Los SMS no están configurados',
        unavailableDescription:
            'No se puede enviar un código a un número nuevo. Un administrador puede cambiarlo en Empleados.',
    },
    code: {
        label: 'Código de 6 dígitos',
        help: 'El código vale durante 10 minutos.',
        invalid: 'Escribe los 6 dígitos del mensaje.',
        send: 'Enviar código',
        confirm: 'Confirmar',
        resend: 'Enviar otro código',
        resent: 'Código nuevo solicitado. Usa el más reciente.',
    },
    reset: {
        instructions:
            '¿Es tu primera vez u olvidaste tu contraseña? Escribe el correo que tiene tu empresa y te enviaremos un código.',
        codeSent: 'Si {{email}} tiene una cuenta, recibirá un código.',
        submit: 'Guardar e iniciar sesión',
    },
}
