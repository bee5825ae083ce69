import type { StarterChecklist, StarterChecklistItem } from './types';

const AIR_PRESSURE: StarterChecklistItem = {
  en: 'Air pressure',
  es: 'Presión de aire',
  reading: { unit: 'psi', min: 90, max: 120 },
};
const SPOT_FREE_TDS: StarterChecklistItem = {
  en: 'Spot-free rinse TDS',
  es: 'TDS del enjuague sin manchas',
  reading: { unit: 'ppm', min: 0, max: 20 },
};
const CHEMICAL_LEVELS = { en: 'Check chemical levels', es: 'Revisa los niveles de químicos' };
const EYEWASH = { en: 'Check that the eyewash is clear and works', es: 'Revisa que el lavaojos esté libre y funcione' };
const ICE = {
  en: 'In cold weather, clear ice from the lot',
  es: 'Si hace frío, quita el hielo del lote',
  isOptional: true,
};
const FAULTS = { en: 'Open a work order for each fault', es: 'Abre una orden de trabajo por cada falla' };
const UTILITIES_OFF = {
  en: 'Turn off air, water and equipment power',
  es: 'Cierra el aire y el agua, y apaga el equipo',
};
const LOCK_UP = { en: 'Lock all doors and gates', es: 'Cierra con llave puertas y portones' };
const CAR_COUNT_READING = { unit: '', min: 0, max: null };

export const STARTER_CHECKLISTS: StarterChecklist[] = [
  {
    key: 'tunnel_opening_checklist',
    businessTypes: ['express_tunnel'],
    title: { en: 'Opening checklist', es: 'Lista de apertura' },
    kind: 'opening',
    isNamedByKind: true,
    items: [
      { en: 'Clear the tunnel of people, tools and debris', es: 'Despeja el túnel de personas, herramientas y basura' },
      {
        en: 'Turn on power, water and air, and look for leaks',
        es: 'Conecta la energía, el agua y el aire, y busca fugas',
      },
      { en: 'Test every emergency stop', es: 'Prueba cada paro de emergencia' },
      { en: 'Wipe and test the photo eyes', es: 'Limpia y prueba las fotoceldas' },
      AIR_PRESSURE,
      {
        en: 'Hydraulic pressure',
        es: 'Presión hidráulica',
        reading: { unit: 'psi', min: 600, max: 1200 },
        isOptional: true,
      },
      SPOT_FREE_TDS,
      { en: 'Softened water hardness', es: 'Dureza del agua suavizada', reading: { unit: 'gpg', min: 0, max: 1 } },
      CHEMICAL_LEVELS,
      { en: 'Run an empty wet-down', es: 'Corre un ciclo de mojado sin auto' },
      {
        en: 'Wash a test car and watch the nozzles, brushes and blowers',
        es: 'Lava un auto de prueba y observa boquillas, cepillos y secadores',
      },
      { en: 'Photo of the test car', es: 'Foto del auto de prueba', isPhoto: true, isOptional: true },
      { en: 'Test the pay stations, gates and vacuums', es: 'Prueba las estaciones de pago, barreras y aspiradoras' },
      EYEWASH,
      ICE,
    ],
  },
  {
    key: 'tunnel_closing_checklist',
    businessTypes: ['express_tunnel'],
    title: { en: 'Closing checklist', es: 'Lista de cierre' },
    kind: 'closing',
    isNamedByKind: true,
    items: [
      { en: 'Cars washed today', es: 'Autos lavados hoy', reading: CAR_COUNT_READING },
      FAULTS,
      { en: 'Check the softener salt', es: 'Revisa la sal del suavizador' },
      { en: 'Lock out the tunnel and wash it down', es: 'Bloquea el túnel con candado y lávalo' },
      {
        en: 'Check brushes and cloth for grit and debris',
        es: 'Revisa que cepillos y paños no tengan arena ni basura',
      },
      { en: 'Photo of the clean tunnel', es: 'Foto del túnel limpio', isPhoto: true, isOptional: true },
      { en: 'Empty the vacuums and the trash', es: 'Vacía las aspiradoras y la basura' },
      UTILITIES_OFF,
      LOCK_UP,
    ],
  },
  {
    key: 'detail_opening_checklist',
    businessTypes: ['detail_shop'],
    title: { en: 'Detail shop opening', es: 'Apertura del taller de detallado' },
    kind: 'opening',
    items: [
      { en: 'Clear the bays, and dry any wet floor', es: 'Despeja las bahías y seca el piso mojado' },
      {
        en: 'Turn on ventilation, water and air, and look for leaks',
        es: 'Conecta la ventilación, el agua y el aire, y busca fugas',
      },
      AIR_PRESSURE,
      { ...SPOT_FREE_TDS, isOptional: true },
      {
        en: 'Check cords and plugs, and test the GFCI outlets',
        es: 'Revisa cables y clavijas, y prueba los contactos GFCI',
      },
      { en: 'Fill and test the extractor and the steamer', es: 'Llena y prueba la extractora y la vaporizadora' },
      CHEMICAL_LEVELS,
      { en: 'Refill the spray bottles and check their labels', es: 'Rellena los atomizadores y revisa sus etiquetas' },
      { en: 'Set out clean towels, pads and gloves', es: 'Prepara toallas, almohadillas y guantes limpios' },
      EYEWASH,
      ICE,
    ],
  },
  {
    key: 'detail_closing_checklist',
    businessTypes: ['detail_shop'],
    title: { en: 'Detail shop closing', es: 'Cierre del taller de detallado' },
    kind: 'closing',
    items: [
      { en: 'Cars finished today', es: 'Autos terminados hoy', reading: CAR_COUNT_READING },
      FAULTS,
      { en: 'Drain and rinse the extractor tanks', es: 'Vacía y enjuaga los tanques de la extractora' },
      { en: 'Wash the pads and towels', es: 'Lava las almohadillas y las toallas' },
      {
        en: 'Put oily or solvent rags in the closed metal can',
        es: 'Pon los trapos con aceite o solvente en el bote metálico cerrado',
      },
      { en: 'Cap and store the chemicals', es: 'Tapa y guarda los químicos' },
      { en: 'Empty the vacuums and the trash', es: 'Vacía las aspiradoras y la basura' },
      { en: 'Photo of the clean bays', es: 'Foto de las bahías limpias', isPhoto: true, isOptional: true },
      {
        en: 'Lock customers’ cars and lock away their keys',
        es: 'Cierra los autos de los clientes y guarda sus llaves bajo llave',
      },
      UTILITIES_OFF,
      LOCK_UP,
    ],
  },
];
