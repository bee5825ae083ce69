import type { StarterAsset } from './types';

const DETAIL_TOOLS = { en: 'Detail tools', es: 'Equipo de detallado' };
const AIR_AND_VACUUM = { en: 'Air and vacuum', es: 'Aire y aspirado' };

export const SHOP_ASSETS: StarterAsset[] = [
  {
    key: 'extractor',
    businessTypes: ['detail_shop'],
    title: { en: 'Carpet extractor', es: 'Extractora de alfombras' },
    type: DETAIL_TOOLS,
    pmPlans: [
      {
        title: { en: 'Clean the filters and jets', es: 'Limpiar los filtros y las boquillas' },
        instructions: {
          en: 'Flush the lines with clean water, then unplug. Rinse the filters, the float and the jets.',
          es: 'Pasa agua limpia por las líneas y desconecta. Enjuaga los filtros, el flotador y las boquillas.',
        },
        everyDays: 7,
      },
    ],
  },
  {
    key: 'steamer',
    businessTypes: ['detail_shop'],
    title: { en: 'Steamer', es: 'Vaporizadora' },
    type: DETAIL_TOOLS,
    pmPlans: [
      {
        title: { en: 'Drain and descale the boiler', es: 'Vaciar y desincrustar la caldera' },
        instructions: {
          en: 'Unplug, and let it cool fully before you open the cap. Descale as the manual says, and check the hose and seals.',
          es: 'Desconecta y deja enfriar por completo antes de abrir el tapón. Desincrusta según el manual y revisa la manguera y los sellos.',
        },
        everyDays: 30,
      },
    ],
  },
  {
    key: 'polishers',
    businessTypes: ['detail_shop'],
    title: { en: 'Polishers', es: 'Pulidoras' },
    type: DETAIL_TOOLS,
    pmPlans: [
      {
        title: { en: 'Check the cords and backing plates', es: 'Revisar los cables y los platos' },
        instructions: {
          en: 'Unplug first. Clear the vents, and replace a worn backing plate. Take a tool with a damaged cord out of use.',
          es: 'Primero desconecta. Limpia las ventilas y cambia el plato gastado. Retira de uso la herramienta con el cable dañado.',
        },
        everyDays: 30,
      },
    ],
  },
  {
    key: 'pressure_washer',
    businessTypes: ['detail_shop'],
    title: { en: 'Pressure washer', es: 'Hidrolavadora' },
    type: DETAIL_TOOLS,
    pmPlans: [
      {
        title: { en: 'Change the pump oil', es: 'Cambiar el aceite de la bomba' },
        instructions: {
          en: 'Due about every 500 running hours. Unplug and release the pressure first. Clean the inlet screen and check the hose.',
          es: 'Toca cada 500 horas de uso, aproximadamente. Primero desconecta y libera la presión. Limpia el filtro de entrada y revisa la manguera.',
        },
        everyDays: 90,
      },
    ],
  },
  {
    key: 'air_compressor',
    businessTypes: ['express_tunnel', 'detail_shop'],
    title: { en: 'Air compressor', es: 'Compresor de aire' },
    type: AIR_AND_VACUUM,
    pmPlans: [
      {
        title: { en: 'Check the tank drain and oil level', es: 'Revisar la purga del tanque y el aceite' },
        instructions: {
          en: 'Wear eye protection. Drain the water from the tank, check the oil level with the motor off, and listen for leaks.',
          es: 'Usa gafas de seguridad. Purga el agua del tanque, revisa el aceite con el motor apagado y escucha si hay fugas.',
        },
        everyDays: 7,
      },
      {
        title: { en: 'Change the compressor oil', es: 'Cambiar el aceite del compresor' },
        instructions: {
          en: 'Due about every 500 running hours. Lock out and bleed the tank first: a compressor starts by itself. Check the belt and air filter.',
          es: 'Toca cada 500 horas de uso, aproximadamente. Primero bloquea y vacía el aire: el compresor arranca solo. Revisa la banda y el filtro.',
        },
        everyDays: 45,
      },
    ],
  },
  {
    key: 'vacuums',
    businessTypes: ['express_tunnel', 'detail_shop'],
    title: { en: 'Vacuums', es: 'Aspiradoras' },
    type: AIR_AND_VACUUM,
    pmPlans: [
      {
        title: { en: 'Clean the filters', es: 'Limpiar los filtros' },
        instructions: {
          en: 'Lock out or unplug first. Wear gloves and a dust mask, and watch for sharp objects. Replace torn filters and split hoses.',
          es: 'Primero bloquea o desconecta. Usa guantes y mascarilla, y cuidado con objetos punzantes. Cambia filtros y mangueras rotos.',
        },
        everyDays: 7,
      },
    ],
  },
];
