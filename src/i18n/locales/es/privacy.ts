import type { Translations } from '../en'

export const privacy: Translations['privacy'] = {
    summary:
        'Tus datos se guardan en un servidor de {{company}}. Shiftpin no tiene publicidad ni análisis de uso.',
    audiences: {
        managers: 'Visible para ti y los administradores de tu empresa',
        company: 'Visible para toda tu empresa',
    },
    location: {
        title: 'Tu ubicación',
        body: 'Se registra al fichar la entrada o la salida, y cada 5 minutos entre ambas, incluso con la app cerrada. No se registra durante un descanso ni tras fichar la salida. Cada dato incluye su precisión y si el teléfono indica que es simulada.',
    },
    photos: {
        title: 'Tu foto',
        body: 'Se toma cuando pulsas el disparador para fichar. No hay reconocimiento facial. De tu galería, Shiftpin solo recibe las fotos que elijas.',
    },
    records: {
        title: 'Tus datos de trabajo',
        body: 'Tus turnos, horas, descansos, respuestas, tareas marcadas, ausencias, incidentes, informes diarios y firmas, con la hora de tu teléfono. Cada cambio en tus horas guarda quién lo hizo, por qué y las horas anteriores. Los administradores pueden compartir hojas de horas, informes y hojas de firmas fuera de la app.',
    },
    contact: {
        title: 'Tus datos de contacto',
        body: 'Tu correo, tu móvil y las copias de tus licencias. El correo y el móvil se usan para iniciar sesión y enviarte códigos y recordatorios.',
    },
    profile: {
        title: 'Tu perfil',
        body: 'Tu nombre, foto de perfil y rol, y el título, número y vencimiento de cada licencia.',
    },
    phone: {
        title: 'En este teléfono',
        body: 'Tus turnos, tareas y horas recientes se guardan aquí para que la app funcione sin señal. Se borran al cerrar sesión. Lo que quede por enviar se conserva hasta que vuelvas a iniciar sesión, y otros usuarios de la app no pueden verlo.',
    },
    services: {
        title: 'Otras empresas',
        body: 'Al abrir un mapa, Google Maps recibe la zona mostrada. Los correos y SMS pasan por los proveedores que elija tu empresa.',
    },
    requests: {
        title: 'Preguntas y solicitudes',
        body: 'Shiftpin no borra los datos de trabajo por sí solo. Pregunta a tu administrador cuánto tiempo se guardan, o pídele una copia o una corrección.',
    },
}
