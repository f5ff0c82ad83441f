import type { Translations } from '../en'

export const employees: Translations['employees'] = {
    title: 'Empleados',
    teamTitle: 'Equipo',
    search: 'Buscar personas',
    add: 'Añadir empleado',
    edit: 'Editar empleado',
    saved: 'Se guardó a {{name}}',
    empty: {
        title: 'No se encontró a nadie',
        description:
            'Revisa cómo está escrito, o quita la búsqueda y los filtros.',
    },
    groups: {
        admins: 'Administradores',
        subcontractors: 'Subcontratistas',
        deactivated: 'Desactivados',
    },
    roles: {
        employee: 'Empleado',
        admin: 'Administrador',
    },
    roleHelp: {
        employee: 'Ficha y ve sus propios turnos, horas y tareas.',
        admin: 'Ve y gestiona todo en la empresa.',
    },
    fields: {
        name: 'Nombre',
        email: 'Correo electrónico',
        mobile: 'Móvil',
        role: 'Rol',
        employee_number: 'Número de empleado',
        is_subcontractor: 'Subcontratista',
        subcontractor_company: 'Empresa subcontratista',
    },
    subcontractorHelp:
        'Sus informes diarios se incluyen en el informe combinado del sitio.',
    password: {
        initial: 'Primera contraseña (opcional)',
        invitationHelp:
            'Déjala vacía y le explicaremos por correo cómo crear la suya.',
        noEmailHelp:
            'Tu servidor no puede enviar correo, así que tienes que darle una contraseña a esta persona.',
        new: 'Contraseña nueva (opcional)',
        newHelp: 'Si pones una, su sesión se cierra hasta que la introduzca.',
    },
    call: 'Llamar al {{mobile}}',
    sendText: 'Enviar un SMS',
    noContactApp: 'Este teléfono no tiene una app para eso.',
    deactivation: {
        open: 'Desactivar',
        title: '¿Desactivar a {{name}}?',
        message:
            'Perderá el acceso al instante. Sus horas y su historial se conservan.',
        clockedIn: 'Sigue con la entrada fichada en {{site}}',
        clockedInHelp: 'Desde {{time}}. Tendrás que cerrar este registro.',
        shiftCount_one: 'Se cancelará {{count}} turno futuro',
        shiftCount_other: 'Se cancelarán {{count}} turnos futuros',
        noShifts: 'No tiene turnos futuros',
        lastSynced: 'Última sincronización: {{time}}',
        lastSyncedHelp:
            'Lo que haya guardado desde entonces no podrá enviarse.',
        neverSynced: 'Aún no ha usado la app',
        confirm: 'Desactivar ahora',
        deactivated: 'Se desactivó a {{name}}',
        notice: 'Cuenta desactivada. Esta persona no puede iniciar sesión.',
        reactivate: 'Reactivar',
        reactivated: 'Se reactivó a {{name}}',
    },
    import: {
        open: 'Importar de una hoja de cálculo',
        title: 'Importar empleados',
        instructions:
            'Pon una persona en cada fila, bajo estos encabezados, y guarda la hoja como «CSV UTF-8». Revisarás el resultado antes de que cambie nada.',
        columns: 'Encabezados, en cualquier orden',
        template: 'Plantilla',
        columnHelp: {
            name: 'Obligatorio. También sirven Nombre y Apellidos.',
            email: 'Obligatorio. Si ya hay alguien con este correo, se actualiza.',
            mobile: 'Para los recordatorios por SMS',
            employee_number: 'Para exportar a nómina',
            role: 'Empleado o Administrador',
            subcontractor_company: 'Solo para subcontratistas',
        },
        choose: 'Elegir un archivo CSV',
        chooseAgain: 'Elegir otro archivo',
        tooLarge: 'Este archivo supera los {{limit}} MB. Divídelo en varios.',
        toAdd: 'Por añadir',
        toUpdate: 'Por actualizar',
        unchanged: 'Sin cambios',
        toFix: 'Por corregir',
        row: 'Fila {{row_number}}',
        changes: 'Cambia: {{fields}}',
        staysDeactivated: 'Su cuenta sigue desactivada',
        invalidRows_one:
            'Corrige {{count}} fila del archivo y vuelve a elegirlo. No se ha importado nada.',
        invalidRows_other:
            'Corrige {{count}} filas del archivo y vuelve a elegirlo. No se ha importado nada.',
        ignoredColumns: 'Estas columnas no se importan: {{columns}}',
        invitations:
            'Las personas nuevas recibirán un correo para crear su contraseña.',
        noInvitations:
            'Tu servidor no puede enviar correo, así que tendrás que dar una contraseña a cada persona nueva.',
        confirm_one: 'Importar {{count}} persona',
        confirm_other: 'Importar {{count}} personas',
        done: 'Añadidos: {{created_count}}. Actualizados: {{updated_count}}.',
    },
}
