import type { StarterCourse } from './types';

export const LOCKOUT_COURSE: StarterCourse = {
  key: 'lockout_course',
  businessTypes: ['express_tunnel', 'detail_shop'],
  title: { en: 'Lockout/tagout awareness', es: 'Introducción al bloqueo y etiquetado' },
  description: {
    en: 'What a lock and a tag mean. This course does not authorize you to lock out or service equipment.',
    es: 'Qué significan un candado y una etiqueta. Este curso no te autoriza a bloquear ni a reparar equipo.',
  },
  lessons: [
    {
      title: { en: 'Stopped is not safe', es: 'Detenido no significa seguro' },
      paragraphs: [
        {
          en: 'Wash equipment can start without warning, from a sensor, a timer or a coworker who can’t see you. Conveyors and brushes can catch clothing and hoses and pull you in.',
          es: 'El equipo de lavado puede arrancar sin aviso por un sensor, un temporizador o un compañero que no te ve. El transportador y los cepillos pueden atrapar ropa y mangueras, y arrastrarte.',
        },
        {
          en: 'Energy also stays in a machine that is off: air, hydraulic and water pressure, springs, heat, and raised parts that can fall.',
          es: 'Una máquina apagada también guarda energía: presión de aire, de aceite y de agua, resortes, calor y piezas elevadas que pueden caer.',
        },
        {
          en: 'An emergency stop or an off switch is not a lockout, because someone else can reset it.',
          es: 'Un paro de emergencia o un botón de apagado no es un bloqueo, porque otra persona puede restablecerlo.',
        },
      ],
    },
    {
      title: { en: 'How a lockout works', es: 'Cómo funciona un bloqueo' },
      paragraphs: [
        {
          en: 'Equipment is locked out before anyone repairs it, clears a jam, or cleans where it could move. Only people whom your employer has trained and authorized may do it.',
          es: 'El equipo se bloquea antes de repararlo, desatascarlo o limpiar donde pueda moverse. Solo puede hacerlo quien tu empleador haya capacitado y autorizado.',
        },
        {
          en: 'They tell the crew, shut the machine down, and disconnect every source of energy. They attach their own lock and tag, and release the stored energy. Last, with everyone clear, they try to start it, to prove that it can’t.',
          es: 'Esa persona avisa al personal, apaga la máquina y desconecta cada fuente de energía. Pone su propio candado y etiqueta, y libera la energía acumulada. Al final, con todos alejados, intenta arrancarla para comprobar que no arranca.',
        },
        {
          en: 'Each person who works on the machine attaches their own lock and keeps its key.',
          es: 'Cada persona que trabaja en la máquina pone su propio candado y se queda con la llave.',
        },
      ],
    },
    {
      title: { en: 'Your part', es: 'Lo que te toca' },
      paragraphs: [
        {
          en: 'A lock or a tag means that someone’s life depends on that machine staying off. Never remove it, bypass it or try to start the machine, even with cars waiting.',
          es: 'Un candado o una etiqueta significa que una vida depende de que esa máquina siga apagada. Nunca los quites, los evadas ni intentes arrancarla, aunque haya autos esperando.',
        },
        {
          en: 'Only the person who attached a lock removes it. If they have left, tell a manager.',
          es: 'Solo quien puso el candado lo quita. Si ya se fue, avisa a un gerente.',
        },
        {
          en: 'If something jams, stop the machine, keep people away and call a manager. Never reach in. Then open a work order in this app.',
          es: 'Si algo se atasca, detén la máquina, aleja a la gente y llama a un gerente. Nunca metas la mano. Después abre una orden de trabajo en esta app.',
        },
      ],
    },
  ],
  quiz: [
    {
      question: {
        en: 'The emergency stop is pressed. Is it safe to reach into the machine?',
        es: 'El paro de emergencia está activado. ¿Es seguro meter la mano en la máquina?',
      },
      options: [
        { en: 'Yes, it cuts all the energy', es: 'Sí, corta toda la energía' },
        { en: 'Yes, if a coworker watches', es: 'Sí, si un compañero vigila' },
        { en: 'No, it must be locked out first', es: 'No, primero hay que bloquearla' },
      ],
      correctOptionIndex: 2,
    },
    {
      question: { en: 'Who removes a lock?', es: '¿Quién quita un candado?' },
      options: [
        { en: 'The person who attached it', es: 'La persona que lo puso' },
        { en: 'Whoever opens the next day', es: 'Quien abre al día siguiente' },
        { en: 'Anyone, once the work looks done', es: 'Cualquiera, si el trabajo parece terminado' },
      ],
      correctOptionIndex: 0,
    },
    {
      question: {
        en: 'The power is off. What can still hurt you?',
        es: 'La electricidad está cortada. ¿Qué puede lastimarte todavía?',
      },
      options: [
        { en: 'Nothing', es: 'Nada' },
        { en: 'Stored pressure and raised parts', es: 'La presión acumulada y las piezas elevadas' },
        { en: 'Only the wet floor', es: 'Solo el piso mojado' },
      ],
      correctOptionIndex: 1,
    },
    {
      question: {
        en: 'Cars are waiting, and a switch has a tag on it. What do you do?',
        es: 'Hay autos esperando y un interruptor tiene una etiqueta. ¿Qué haces?',
      },
      options: [
        { en: 'Call out a warning, then start it', es: 'Grito un aviso y lo enciendo' },
        { en: 'Leave it off and tell a manager', es: 'Lo dejo apagado y aviso a un gerente' },
        { en: 'Run one car, then put the tag back', es: 'Paso un auto y vuelvo a poner la etiqueta' },
      ],
      correctOptionIndex: 1,
    },
    {
      question: {
        en: 'Does this course authorize you to lock out equipment?',
        es: '¿Este curso te autoriza a bloquear equipo?',
      },
      options: [
        { en: 'No, that takes more training from my employer', es: 'No, necesito más capacitación de mi empleador' },
        { en: 'Yes, once I pass', es: 'Sí, en cuanto apruebe' },
        { en: 'Yes, for small jobs', es: 'Sí, para trabajos pequeños' },
      ],
      correctOptionIndex: 0,
    },
  ],
};
