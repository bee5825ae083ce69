import type { StarterAsset, StarterPmPlan } from './types';

const TUNNEL = { en: 'Tunnel', es: 'Túnel' };
const EQUIPMENT_ROOM = { en: 'Equipment room', es: 'Cuarto de máquinas' };

const GREASE_ROTATING_BEARINGS: StarterPmPlan = {
  title: { en: 'Grease the rotating bearings', es: 'Engrasar los rodamientos giratorios' },
  instructions: {
    en: 'Lock out first. Wipe each fitting, and add waterproof grease slowly so that the seal holds. Report play or noise.',
    es: 'Primero bloquea el equipo. Limpia cada grasera y aplica grasa resistente al agua despacio, sin botar el sello. Reporta juego o ruido.',
  },
  everyDays: 7,
};

const GREASE_PIVOT_BEARINGS: StarterPmPlan = {
  title: { en: 'Grease the pivot bearings', es: 'Engrasar los rodamientos de pivote' },
  instructions: {
    en: 'Lock out first, and secure arms that can swing or drop. Grease each pivot, and replace torn cloth or foam.',
    es: 'Primero bloquea el equipo y asegura los brazos que puedan girar o caer. Engrasa cada pivote y cambia el paño o la espuma rotos.',
  },
  everyDays: 30,
};

const TUNNEL_ASSET_FIELDS: Omit<StarterAsset, 'businessTypes'>[] = [
  {
    key: 'conveyor',
    title: { en: 'Conveyor', es: 'Transportador' },
    type: TUNNEL,
    pmPlans: [
      GREASE_ROTATING_BEARINGS,
      {
        title: { en: 'Check the chain tension', es: 'Revisar la tensión de la cadena' },
        instructions: {
          en: 'Lock out first. Set the take-up as the manual says, and look for worn rollers and loose guide rails.',
          es: 'Primero bloquea el equipo. Ajusta el tensor según el manual y busca rodillos gastados y rieles flojos.',
        },
        everyDays: 30,
      },
      {
        title: { en: 'Pull and inspect the chain', es: 'Sacar e inspeccionar la cadena' },
        instructions: {
          en: 'Lock out first and release the tension. Measure the wear of links, pins and sprockets against the manual.',
          es: 'Primero bloquea el equipo y libera la tensión. Compara el desgaste de eslabones, pernos y catarinas con el manual.',
        },
        everyDays: 365,
      },
    ],
  },
  {
    key: 'wraps',
    title: { en: 'Wraps and side brushes', es: 'Cepillos envolventes y laterales' },
    type: TUNNEL,
    pmPlans: [GREASE_ROTATING_BEARINGS, GREASE_PIVOT_BEARINGS],
  },
  {
    key: 'top_brush',
    title: { en: 'Top brush and mitter', es: 'Cepillo superior y cortina' },
    type: TUNNEL,
    pmPlans: [GREASE_ROTATING_BEARINGS, GREASE_PIVOT_BEARINGS],
  },
  {
    key: 'tire_brushes',
    title: { en: 'Tire brushes and shiner', es: 'Cepillos de llantas y abrillantador' },
    type: TUNNEL,
    pmPlans: [GREASE_ROTATING_BEARINGS, GREASE_PIVOT_BEARINGS],
  },
  {
    key: 'blowers',
    title: { en: 'Blowers', es: 'Secadores' },
    type: TUNNEL,
    pmPlans: [
      {
        title: { en: 'Clean the intake screens', es: 'Limpiar las rejillas de entrada' },
        instructions: {
          en: 'Lock out first, and wait until the impellers stop. Clear the screens, and look for cracks and loose mounts.',
          es: 'Primero bloquea el equipo y espera a que las turbinas se detengan. Limpia las rejillas y busca grietas y soportes flojos.',
        },
        everyDays: 30,
      },
    ],
  },
  {
    key: 'high_pressure_pumps',
    title: { en: 'High-pressure pumps', es: 'Bombas de alta presión' },
    type: EQUIPMENT_ROOM,
    pmPlans: [
      {
        title: { en: 'Change the pump oil', es: 'Cambiar el aceite de las bombas' },
        instructions: {
          en: 'Due about every 500 running hours. Lock out and release the pressure first. Milky oil means that water is getting in.',
          es: 'Toca cada 500 horas de uso, aproximadamente. Primero bloquea el equipo y libera la presión. El aceite lechoso indica que entra agua.',
        },
        everyDays: 45,
      },
    ],
  },
  {
    key: 'hydraulic_power_pack',
    title: { en: 'Hydraulic power pack', es: 'Unidad hidráulica' },
    type: EQUIPMENT_ROOM,
    pmPlans: [
      {
        title: { en: 'Change the oil and filter', es: 'Cambiar el aceite y el filtro' },
        instructions: {
          en: 'Lock out and release the pressure first. Never feel for a leak with your hand: oil under pressure pierces skin.',
          es: 'Primero bloquea el equipo y libera la presión. Nunca busques una fuga con la mano: el aceite a presión atraviesa la piel.',
        },
        everyDays: 180,
      },
    ],
  },
  {
    key: 'water_softener',
    title: { en: 'Water softener', es: 'Suavizador de agua' },
    type: EQUIPMENT_ROOM,
    pmPlans: [
      {
        title: { en: 'Check the brine tank', es: 'Revisar el tanque de salmuera' },
        instructions: {
          en: 'Break up any salt crust and refill. The softened water should test at 0 to 1 grain per gallon.',
          es: 'Rompe la costra de sal y rellena. El agua suavizada debe medir de 0 a 1 grano por galón.',
        },
        everyDays: 30,
      },
    ],
  },
  {
    key: 'reverse_osmosis',
    title: { en: 'Reverse osmosis system', es: 'Sistema de ósmosis inversa' },
    type: EQUIPMENT_ROOM,
    pmPlans: [
      {
        title: { en: 'Change the prefilters', es: 'Cambiar los prefiltros' },
        instructions: {
          en: 'Lock out, close the supply and release the pressure first. Afterwards, the rinse water should test under 20 ppm TDS.',
          es: 'Primero bloquea el equipo, cierra el suministro y libera la presión. Después, el agua debe medir menos de 20 ppm de TDS.',
        },
        everyDays: 30,
      },
    ],
  },
  {
    key: 'reclaim_pit',
    title: { en: 'Reclaim system and pit', es: 'Sistema de reciclaje y fosa' },
    type: EQUIPMENT_ROOM,
    pmPlans: [
      {
        title: { en: 'Have the pit pumped out', es: 'Mandar vaciar la fosa' },
        instructions: {
          en: 'Book a licensed hauler and keep the receipt. Never climb into a pit or a tank: its air can kill.',
          es: 'Contrata a un transportista autorizado y guarda el comprobante. Nunca entres en una fosa o un tanque: su aire puede matar.',
        },
        everyDays: 90,
      },
    ],
  },
  {
    key: 'pay_stations',
    title: { en: 'Pay stations and gates', es: 'Estaciones de pago y barreras' },
    type: { en: 'Entrance', es: 'Entrada' },
    pmPlans: [
      {
        title: { en: 'Clean the readers and test the gates', es: 'Limpiar los lectores y probar las barreras' },
        instructions: {
          en: 'Clean the card readers and look for tampering. Check that no gate closes while a car is under it.',
          es: 'Limpia los lectores de tarjetas y busca alteraciones. Verifica que ninguna barrera baje con un auto debajo.',
        },
        everyDays: 30,
      },
    ],
  },
];

export const TUNNEL_ASSETS = TUNNEL_ASSET_FIELDS.map((asset): StarterAsset => ({
  ...asset,
  businessTypes: ['express_tunnel'],
}));
