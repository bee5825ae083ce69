import type { LocalizedText } from '../input';

// The app, the public page and the notice mail all show these lists.

export interface DataDescription {
  title: LocalizedText;
  detail: LocalizedText;
}

export const ERASED_DATA_DESCRIPTIONS = {
  account: {
    title: { en: 'Login and contact details', es: 'Acceso y datos de contacto' },
    detail: {
      en: 'E-mail, password, phone and profile photo. A login that another employer uses stays for them.',
      es: 'Correo, contraseña, teléfono y foto de perfil. Si otro empleador usa el mismo acceso, allí se conserva.',
    },
  },
  messages: {
    title: { en: 'Messages and notifications', es: 'Mensajes y notificaciones' },
    detail: { en: 'Every chat message sent, with its photos', es: 'Cada mensaje enviado en el chat, con sus fotos' },
  },
  locations: {
    title: { en: 'Locations', es: 'Ubicaciones' },
    detail: { en: 'Where each clock-in and clock-out happened', es: 'Dónde se marcó cada entrada y salida' },
  },
  schedule: {
    title: { en: 'Schedule and training', es: 'Horario y capacitación' },
    detail: {
      en: 'Availability, time off, upcoming shifts and course results',
      es: 'Disponibilidad, días libres, próximos turnos y resultados de cursos',
    },
  },
} satisfies Record<string, DataDescription>;

export const RETAINED_DATA_DESCRIPTIONS = {
  hours: {
    title: { en: 'Hours worked', es: 'Horas trabajadas' },
    detail: {
      en: 'Timesheets and past shifts, with the name and payroll ID',
      es: 'Hojas de horas y turnos pasados, con el nombre y el ID de nómina',
    },
  },
  reports: {
    title: { en: 'Incidents and damage claims', es: 'Incidentes y reclamos por daños' },
    detail: { en: 'The reports and their photos, with the name', es: 'Los reportes y sus fotos, con el nombre' },
  },
  work: {
    title: { en: 'Work records', es: 'Registros de trabajo' },
    detail: {
      en: 'Checklists, inspections, tasks, repairs and announcements, with the name',
      es: 'Listas, inspecciones, tareas, reparaciones y anuncios, con el nombre',
    },
  },
} satisfies Record<string, DataDescription>;
