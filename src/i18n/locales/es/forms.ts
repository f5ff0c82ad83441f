import type { Translations } from '../en'

export const forms: Translations['forms'] = {
    title: 'Formularios',
    add: 'Nuevo formulario',
    editTitle: 'Editar formulario',
    saved: 'Formulario guardado',
    empty: {
        title: 'Aún no hay formularios',
        description:
            'Un formulario hace tus preguntas cuando alguien ficha la entrada en un sitio.',
    },
    questionCount_one: '{{count}} pregunta',
    questionCount_other: '{{count}} preguntas',
    noSites: 'No se usa en ningún sitio',
    name: 'Nombre del formulario',
    sites: 'Sitios',
    sitesHelp:
        'El formulario se pide al fichar la entrada. Cada sitio tiene uno.',
    replacesForm: 'Sustituye a {{name}}',
    questions: 'Preguntas',
    questionNumber: 'Pregunta {{number}}',
    question: 'Pregunta',
    addQuestion: 'Añadir pregunta',
    needsQuestion: 'Añade al menos una pregunta.',
    answerType: 'Respuesta',
    types: {
        text: 'Texto',
        number: 'Número',
        yes_no: 'Sí o no',
        choice: 'Selección',
        photo: 'Foto',
    },
    choices: 'Opciones',
    choicesHelp: 'Escribe cada opción en una línea.',
    invalidChoices:
        'Añade de 2 a 50 opciones distintas de hasta 200 caracteres.',
    required: 'Obligatoria',
    preview: 'Vista previa',
    previewHelp: 'Esto es lo que se ve al fichar la entrada.',
    checkAnswers: 'Comprobar respuestas',
    previewValid: 'Estas respuestas se aceptarían',
    archiveMessage:
        'Sus sitios dejarán de pedirlo. Las respuestas anteriores se conservan.',
    optionalLabel: '{{label}} (opcional)',
    yes: 'Sí',
    no: 'No',
    invalidNumber: 'Escribe un número, como 12 o 3,5.',
    rows: {
        moveUp: 'Subir {{label}}',
        moveDown: 'Bajar {{label}}',
        remove: 'Quitar {{label}}',
    },
}
