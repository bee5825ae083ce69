import type { StarterCourse } from './types';

export const CHEMICAL_SAFETY_COURSE: StarterCourse = {
  key: 'chemical_safety_course',
  businessTypes: ['express_tunnel', 'detail_shop'],
  title: { en: 'Chemical safety', es: 'Seguridad con químicos' },
  description: {
    en: 'Read a label, protect yourself, and act fast after a splash.',
    es: 'Lee la etiqueta, protégete y actúa rápido si te salpicas.',
  },
  lessons: [
    {
      title: { en: 'Know what you are using', es: 'Conoce lo que usas' },
      paragraphs: [
        {
          en: 'Read the label before you use a product. “Danger” marks the more severe hazards, and “Warning” the less severe ones. Never use a bottle that has no label.',
          es: 'Lee la etiqueta antes de usar un producto. “Peligro” indica los riesgos más graves y “Atención”, los menos graves. Nunca uses un envase sin etiqueta.',
        },
        {
          en: 'Each hazardous product has a safety data sheet (SDS). Section 2 lists the hazards, section 4 the first aid, and section 8 the protective gear. Find out today where your site keeps the sheets.',
          es: 'Cada producto peligroso tiene una hoja de datos de seguridad (SDS). La sección 2 indica los peligros; la 4, los primeros auxilios; y la 8, el equipo de protección. Averigua hoy dónde están las hojas en tu sucursal.',
        },
      ],
    },
    {
      title: { en: 'Handle it safely', es: 'Manéjalo con cuidado' },
      paragraphs: [
        {
          en: 'Wear splash goggles and chemical-resistant gloves to pour, dilute or change a drum. Add a face shield and an apron when the SDS asks for them.',
          es: 'Usa gafas contra salpicaduras y guantes resistentes a químicos para verter, diluir o cambiar un tambor. Agrega careta y delantal si la SDS lo pide.',
        },
        {
          en: 'Put the water in first, then add the concentrate. Never mix products: bleach with an acid or with ammonia makes a toxic gas.',
          es: 'Pon primero el agua y después el concentrado. Nunca mezcles productos: el cloro con ácido o con amoníaco produce un gas tóxico.',
        },
        {
          en: 'Label every bottle that you fill, and never use a drink container. After a spill, keep people away and tell a manager.',
          es: 'Etiqueta cada envase que llenes y nunca uses uno de bebida. Si hay un derrame, aleja a la gente y avisa a un gerente.',
        },
      ],
    },
    {
      title: { en: 'Acid wheel cleaners', es: 'Limpiadores ácidos de rines' },
      paragraphs: [
        {
          en: 'Some wheel cleaners contain hydrofluoric acid or ammonium bifluoride. They pass through skin and can harm your bones and heart. The burn may not hurt or show for hours.',
          es: 'Algunos limpiadores de rines contienen ácido fluorhídrico o bifluoruro de amonio. Atraviesan la piel y pueden dañar los huesos y el corazón. La quemadura puede tardar horas en doler o verse.',
        },
        {
          en: 'Treat any contact as an emergency, even without pain. Rinse at once while a coworker calls 911. If your site has calcium gluconate gel, use it on skin as the SDS says. Never put it in the eyes.',
          es: 'Trata cualquier contacto como una emergencia, aunque no duela. Enjuaga de inmediato mientras un compañero llama al 911. Si hay gel de gluconato de calcio, úsalo en la piel como indica la SDS. Nunca lo pongas en los ojos.',
        },
      ],
    },
    {
      title: { en: 'After a splash', es: 'Si te salpicas' },
      paragraphs: [
        {
          en: 'Eyes: go straight to the eyewash. Hold your eyelids open and rinse for at least 15 minutes. Take out contact lenses while you rinse. Then get medical care.',
          es: 'Ojos: ve directo al lavaojos. Mantén los párpados abiertos y enjuaga por lo menos 15 minutos. Quítate los lentes de contacto mientras enjuagas. Después busca atención médica.',
        },
        {
          en: 'Skin: take off the wet clothing and rinse for at least 15 minutes. Fumes: get to fresh air, and call 911 if it is hard to breathe.',
          es: 'Piel: quítate la ropa mojada y enjuaga por lo menos 15 minutos. Vapores: sal al aire libre y llama al 911 si te cuesta respirar.',
        },
        {
          en: 'Give the SDS to the doctor. Tell a manager, and report the incident in this app.',
          es: 'Entrega la SDS al médico. Avisa a un gerente y reporta el incidente en esta app.',
        },
      ],
    },
  ],
  quiz: [
    {
      question: {
        en: 'Where do you find the first aid for a product?',
        es: '¿Dónde encuentras los primeros auxilios de un producto?',
      },
      options: [
        { en: 'On the delivery invoice', es: 'En la factura de entrega' },
        { en: 'In its safety data sheet', es: 'En su hoja de datos de seguridad' },
        { en: 'In the equipment manual', es: 'En el manual del equipo' },
      ],
      correctOptionIndex: 1,
    },
    {
      question: {
        en: 'A chemical splashes in your eye. How long do you rinse?',
        es: 'Te cae un químico en el ojo. ¿Cuánto tiempo enjuagas?',
      },
      options: [
        { en: 'Until it stops stinging', es: 'Hasta que deje de arder' },
        { en: 'About 2 minutes', es: 'Unos 2 minutos' },
        { en: 'At least 15 minutes', es: 'Por lo menos 15 minutos' },
      ],
      correctOptionIndex: 2,
    },
    {
      question: {
        en: 'Acid wheel cleaner gets on your hand, but it doesn’t hurt. What do you do?',
        es: 'Te cae limpiador ácido de rines en la mano, pero no duele. ¿Qué haces?',
      },
      options: [
        { en: 'Rinse at once and get emergency care', es: 'Enjuago de inmediato y pido atención de emergencia' },
        { en: 'Wipe it off and put on gloves', es: 'Me limpio y me pongo guantes' },
        { en: 'Rinse, then wait to see if it turns red', es: 'Enjuago y espero a ver si se pone roja' },
      ],
      correctOptionIndex: 0,
    },
    {
      question: { en: 'How do you dilute a concentrate?', es: '¿Cómo diluyes un concentrado?' },
      options: [
        { en: 'Concentrate first, then water', es: 'Primero el concentrado y luego el agua' },
        { en: 'Water first, then concentrate', es: 'Primero el agua y luego el concentrado' },
        { en: 'The order doesn’t matter', es: 'El orden no importa' },
      ],
      correctOptionIndex: 1,
    },
    {
      question: {
        en: 'You find a spray bottle with no label. What do you do?',
        es: 'Encuentras un atomizador sin etiqueta. ¿Qué haces?',
      },
      options: [
        { en: 'Smell it to tell what it is', es: 'Lo huelo para saber qué es' },
        { en: 'Try it on a small area', es: 'Lo pruebo en un área pequeña' },
        { en: 'Leave it unused and tell a manager', es: 'No lo uso y aviso a un gerente' },
      ],
      correctOptionIndex: 2,
    },
  ],
};
