import type { StarterInspection } from './types';

const COMMON_SAFETY_ITEMS = [
  { en: 'Every chemical container is labeled and closed', es: 'Cada envase de químicos está etiquetado y cerrado' },
  {
    en: 'Safety data sheets are within reach of the crew',
    es: 'Las hojas de datos de seguridad están al alcance del personal',
  },
  { en: 'The eyewash is unblocked and runs clean', es: 'El lavaojos está despejado y el agua sale limpia' },
  { en: 'Gloves and goggles are stocked and worn', es: 'Hay guantes y gafas de seguridad, y se usan' },
  { en: 'Floors are free of spills, hoses and ice', es: 'El piso está libre de derrames, mangueras y hielo' },
  {
    en: 'Electrical panels are closed, dry and unblocked',
    es: 'Los tableros eléctricos están cerrados, secos y despejados',
  },
  { en: 'Exits are clear and extinguishers are charged', es: 'Las salidas están libres y los extintores, cargados' },
  { en: 'The first aid kit is stocked', es: 'El botiquín está completo' },
  { en: 'Drinking water and shade are available', es: 'Hay agua potable y sombra' },
];

export const STARTER_INSPECTIONS: StarterInspection[] = [
  {
    key: 'tunnel_safety_inspection',
    businessTypes: ['express_tunnel'],
    title: { en: 'Tunnel safety inspection', es: 'Inspección de seguridad del túnel' },
    items: [
      { en: 'Every emergency stop halts the conveyor', es: 'Cada paro de emergencia detiene el transportador' },
      {
        en: 'The start-up horn sounds before anything moves',
        es: 'La alarma de arranque suena antes de que algo se mueva',
      },
      {
        en: 'Guards, grates and pit covers are in place',
        es: 'Las guardas, rejillas y tapas de la fosa están en su lugar',
      },
      {
        en: 'Lockout locks and tags are at their station',
        es: 'Los candados y las etiquetas de bloqueo están en su estación',
      },
      {
        en: 'Hydraulic and air hoses have no leaks or bulges',
        es: 'Las mangueras hidráulicas y de aire no tienen fugas ni bultos',
      },
      { en: 'Hearing protection is worn near the blowers', es: 'Se usa protección auditiva cerca de los secadores' },
      ...COMMON_SAFETY_ITEMS,
    ],
  },
  {
    key: 'tunnel_quality_inspection',
    businessTypes: ['express_tunnel'],
    title: { en: 'Wash quality inspection', es: 'Inspección de calidad del lavado' },
    items: [
      { en: 'The loader greets and guides each driver', es: 'El guía saluda y dirige a cada conductor' },
      { en: 'Presoak and foam cover the whole car', es: 'El prelavado y la espuma cubren todo el auto' },
      { en: 'The grille and the windshield are free of bugs', es: 'La parrilla y el parabrisas quedan sin insectos' },
      {
        en: 'Lower panels and the rear have no road film',
        es: 'La parte baja y la trasera quedan sin película de suciedad',
      },
      { en: 'Wheels are clean, and tire shine is even', es: 'Los rines quedan limpios y el abrillantador, parejo' },
      { en: 'No soap is left on mirrors or trim', es: 'No queda jabón en espejos ni molduras' },
      { en: 'The car comes out dry, and the glass has no spots', es: 'El auto sale seco y los vidrios, sin manchas' },
      { en: 'Every vacuum has strong suction', es: 'Todas las aspiradoras succionan bien' },
      {
        en: 'The lot, signs and pay stations are clean',
        es: 'El lote, los letreros y las estaciones de pago están limpios',
      },
    ],
  },
  {
    key: 'detail_safety_inspection',
    businessTypes: ['detail_shop'],
    title: { en: 'Detail shop safety inspection', es: 'Inspección de seguridad del taller' },
    items: [
      {
        en: 'Ventilation runs, and no engine idles indoors',
        es: 'La ventilación funciona y no hay motores encendidos adentro',
      },
      {
        en: 'Cords are undamaged and use GFCI outlets',
        es: 'Los cables están sin daños y conectados a contactos GFCI',
      },
      {
        en: 'Solvents are stored away from heat and sparks',
        es: 'Los solventes se guardan lejos del calor y las chispas',
      },
      { en: 'Oily rags are in a closed metal can', es: 'Los trapos con aceite están en un bote metálico cerrado' },
      { en: 'Steam and pressure hoses have no cracks', es: 'Las mangueras de vapor y de presión no tienen grietas' },
      ...COMMON_SAFETY_ITEMS,
    ],
  },
  {
    key: 'detail_quality_inspection',
    businessTypes: ['detail_shop'],
    title: { en: 'Detail quality inspection', es: 'Inspección de calidad del detallado' },
    items: [
      {
        en: 'The paint has no swirls, haze or missed spots',
        es: 'La pintura no tiene remolinos, opacidad ni zonas sin pulir',
      },
      { en: 'Trim, badges and seams have no wax residue', es: 'Molduras, emblemas y uniones no tienen restos de cera' },
      { en: 'The glass has no streaks, inside or out', es: 'Los vidrios no tienen marcas por dentro ni por fuera' },
      { en: 'Wheels, tires and wheel wells are clean', es: 'Rines, llantas y guardafangos están limpios' },
      { en: 'Door and trunk jambs are clean and dry', es: 'Los marcos de puertas y cajuela están limpios y secos' },
      { en: 'Seats and carpets are clean and dry', es: 'Asientos y alfombras están limpios y secos' },
      { en: 'Vents, the console and cup holders have no dust', es: 'Rejillas, consola y portavasos están sin polvo' },
      { en: 'Pedals and the steering wheel have no dressing', es: 'Los pedales y el volante no tienen abrillantador' },
      {
        en: 'The driver’s mat is secured clear of the pedals',
        es: 'El tapete del conductor está fijo y no estorba los pedales',
      },
      {
        en: 'Seats, mirrors and belongings are as they arrived',
        es: 'Asientos, espejos y pertenencias quedan como llegaron',
      },
    ],
  },
];
