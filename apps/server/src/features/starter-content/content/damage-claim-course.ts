import type { StarterCourse } from './types';

export const DAMAGE_CLAIM_COURSE: StarterCourse = {
  key: 'damage_claim_course',
  businessTypes: ['express_tunnel', 'detail_shop'],
  title: { en: 'Handling a damage claim', es: 'Cómo atender un reclamo por daños' },
  description: {
    en: 'What to say and what to record when a customer reports damage.',
    es: 'Qué decir y qué registrar cuando un cliente reporta un daño.',
  },
  lessons: [
    {
      title: { en: 'At the car', es: 'Junto al auto' },
      paragraphs: [
        {
          en: 'First ask whether anyone is hurt. If so, get help, and call 911 for anything serious. Then have the car moved out of traffic.',
          es: 'Primero pregunta si alguien está herido. Si es así, pide ayuda y llama al 911 si es grave. Después pide que muevan el auto fuera del paso.',
        },
        {
          en: 'If the equipment may have caused the damage, stop it and tell a manager before the next car.',
          es: 'Si el equipo pudo causar el daño, detenlo y avisa a un gerente antes del siguiente auto.',
        },
        {
          en: 'Let the customer finish without interrupting, and ask them to show you the damage.',
          es: 'Deja que el cliente hable sin interrumpirlo y pídele que te muestre el daño.',
        },
      ],
    },
    {
      title: { en: 'What to say', es: 'Qué decir' },
      paragraphs: [
        {
          en: 'Be kind, and leave the cause open. Don’t admit fault, blame the customer or promise a payment. A manager decides after checking the cameras and the equipment.',
          es: 'Sé amable y no opines sobre la causa. No admitas culpa, no culpes al cliente ni prometas un pago. Un gerente decide después de revisar las cámaras y el equipo.',
        },
        {
          en: 'You can say: “I understand that this is upsetting. I’ll record everything now, and a manager will call you.” Tell them when to expect the call.',
          es: 'Puedes decir: “Entiendo su molestia. Voy a registrar todo ahora y un gerente le llamará”. Dile cuándo recibirá la llamada.',
        },
        {
          en: 'If anyone threatens you, step away and get a manager.',
          es: 'Si alguien te amenaza, aléjate y busca a un gerente.',
        },
      ],
    },
    {
      title: { en: 'Record it', es: 'Regístralo' },
      paragraphs: [
        {
          en: 'Start a damage claim from Home before the car leaves. It works with no signal. Scan the VIN, at the base of the windshield or on the driver’s door jamb.',
          es: 'Inicia un reclamo desde Inicio antes de que el auto se vaya. Funciona sin señal. Escanea el VIN, en la base del parabrisas o en el marco de la puerta del conductor.',
        },
        {
          en: 'Take at least two photos: a wide one that shows the car, and a close one of the damage. Mirrors, wipers and antennas are the usual parts. Also photograph rust, tape or earlier damage.',
          es: 'Toma al menos dos fotos: una amplia que muestre el auto y una de cerca del daño. Lo más común son espejos, limpiaparabrisas y antenas. Fotografía también óxido, cinta o daños anteriores.',
        },
        {
          en: 'Enter the customer’s name and phone, the time of the wash, and what they told you. Write facts, not guesses.',
          es: 'Anota el nombre y el teléfono del cliente, la hora del lavado y lo que te contó. Escribe hechos, no suposiciones.',
        },
      ],
    },
  ],
  quiz: [
    {
      question: {
        en: 'A customer reports damage. What comes first?',
        es: 'Un cliente reporta un daño. ¿Qué va primero?',
      },
      options: [
        { en: 'Taking photos', es: 'Tomar fotos' },
        { en: 'Checking that nobody is hurt', es: 'Confirmar que nadie está herido' },
        { en: 'Asking for the receipt', es: 'Pedir el recibo' },
      ],
      correctOptionIndex: 1,
    },
    {
      question: { en: 'Which is the right thing to say?', es: '¿Qué es lo correcto decir?' },
      options: [
        { en: '“Our equipment did it, so we’ll pay.”', es: '“Fue nuestro equipo, así que pagaremos”.' },
        { en: '“That was already there.”', es: '“Eso ya estaba así”.' },
        { en: '“I’ll record it, and a manager will call you.”', es: '“Voy a registrarlo y un gerente le llamará”.' },
      ],
      correctOptionIndex: 2,
    },
    {
      question: { en: 'Which photos does a claim need?', es: '¿Qué fotos necesita un reclamo?' },
      options: [
        { en: 'A wide one and a close one', es: 'Una amplia y una de cerca' },
        { en: 'Only the license plate', es: 'Solo la placa' },
        { en: 'None, if the damage is small', es: 'Ninguna, si el daño es pequeño' },
      ],
      correctOptionIndex: 0,
    },
    {
      question: { en: 'When do you record the claim?', es: '¿Cuándo registras el reclamo?' },
      options: [
        { en: 'Before the car leaves', es: 'Antes de que el auto se vaya' },
        { en: 'At the end of the shift', es: 'Al final del turno' },
        { en: 'When the customer calls back', es: 'Cuando el cliente vuelva a llamar' },
      ],
      correctOptionIndex: 0,
    },
    {
      question: { en: 'Who decides what caused the damage?', es: '¿Quién decide qué causó el daño?' },
      options: [
        { en: 'Whoever saw the car first', es: 'Quien vio el auto primero' },
        { en: 'A manager, after a review', es: 'Un gerente, después de revisar' },
        { en: 'The customer', es: 'El cliente' },
      ],
      correctOptionIndex: 1,
    },
  ],
};
