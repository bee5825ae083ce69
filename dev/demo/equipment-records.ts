import type { WorkOrderPriority, WorkOrderStatus } from '@car-wash/domain';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';
import type { EquipmentIllustration } from './illustrations/equipment';

export type DemoAsset = [
  siteKey: DemoSiteKey,
  name: string,
  type: string,
  serial: string,
  photo?: EquipmentIllustration,
];

export const DEMO_ASSETS = {
  conveyor: ['riverside', 'Over-under conveyor', 'Tunnel', 'CV-120-4471'],
  wraps: ['riverside', 'Wrap brushes', 'Tunnel', 'WR-2208'],
  blowers: ['riverside', 'Blowers', 'Tunnel', 'BL-15-9034'],
  compressor: ['riverside', 'Air compressor', 'Equipment room', 'AC-80-1162', 'compressor'],
  reverseOsmosis: ['riverside', 'Reverse osmosis unit', 'Equipment room', 'RO-4400-27', 'filterTanks'],
  payStation: ['riverside', 'Pay station 1', 'Lot', 'PS-77310'],
  vacuum: ['riverside', 'Vacuum bay 4', 'Lot', ''],
  oakConveyor: ['oakStreet', 'Belt conveyor', 'Tunnel', 'BC-90-2210'],
  oakPump: ['oakStreet', 'High-pressure pump', 'Equipment room', 'HP-3535-08'],
  extractor: ['oakStreet', 'Carpet extractor', 'Detail shop', 'EX-600-51'],
} satisfies Record<string, DemoAsset>;

export type DemoAssetKey = keyof typeof DEMO_ASSETS;

type DemoPmPlan = [assetKey: DemoAssetKey, title: string, everyDays: number, dueInDays: number, instructions: string];

export const DEMO_PM_PLANS: DemoPmPlan[] = [
  ['conveyor', 'Check chain tension', 30, 2, 'Lock out the conveyor. Measure the sag and adjust the take-up.'],
  ['conveyor', 'Grease the bearings', 7, 6, 'One pump of waterproof grease in each bearing. Wipe off the excess.'],
  ['conveyor', 'Change gearbox oil', 180, 110, 'Drain while warm, then refill to the sight glass.'],
  ['wraps', 'Grease pivot bearings', 30, 12, 'Swing each arm through its full travel afterwards.'],
  ['compressor', 'Change compressor oil', 45, 21, 'Release the pressure first. Drain the tank too.'],
  [
    'reverseOsmosis',
    'Change RO prefilters',
    30,
    -2,
    'Close the feed valve, swap both cartridges, then record the TDS.',
  ],
  ['oakConveyor', 'Inspect belt and sprockets', 30, 9, 'Lock out the conveyor. Look for cracked modules.'],
  ['oakPump', 'Change pump oil', 45, 17, 'Milky oil means a leaking seal: open a work order.'],
];

interface DemoStep {
  actorKey: DemoPersonKey;
  assigneeKey?: DemoPersonKey;
  status?: WorkOrderStatus;
  note?: string;
  photo?: EquipmentIllustration;
}

export interface DemoWorkOrder {
  assetKey: DemoAssetKey;
  reporterKey: DemoPersonKey;
  hoursAgo: number;
  priority: WorkOrderPriority;
  title: string;
  description: string;
  photo?: EquipmentIllustration;
  /** A step is an assignment, a status change, or else a comment. */
  steps: DemoStep[];
}

export const DEMO_WORK_ORDERS: DemoWorkOrder[] = [
  {
    assetKey: 'conveyor',
    reporterKey: 'kim',
    hoursAgo: 1580,
    priority: 'urgent',
    title: 'Chain came off the sprocket',
    description: 'The tunnel is stopped. No car was inside.',
    steps: [
      { actorKey: 'theo', status: 'done', note: 'Took out two links and reset the take-up. Down for 50 minutes.' },
    ],
  },
  {
    assetKey: 'conveyor',
    reporterKey: 'ana',
    hoursAgo: 1105,
    priority: 'low',
    title: 'Correlator squeals',
    description: 'It is loudest when the rollers are dry.',
    steps: [{ actorKey: 'theo', status: 'done', note: 'Cleaned out the sand and greased the slides.' }],
  },
  {
    assetKey: 'conveyor',
    reporterKey: 'luis',
    hoursAgo: 620,
    priority: 'high',
    title: 'Two rollers have flat spots',
    description: 'Cars thump all the way down the tunnel.',
    steps: [
      { actorKey: 'theo', status: 'in_progress' },
      { actorKey: 'theo', status: 'done', note: 'Replaced both rollers and ran a test car.', photo: 'newRoller' },
    ],
  },
  {
    assetKey: 'payStation',
    reporterKey: 'kim',
    hoursAgo: 190,
    priority: 'normal',
    title: 'Receipt printer jams',
    description: 'About one receipt in five comes out folded.',
    steps: [
      { actorKey: 'dana', assigneeKey: 'theo' },
      { actorKey: 'theo', status: 'done', note: 'The paper was damp. New roll, and resealed the door.' },
    ],
  },
  {
    assetKey: 'conveyor',
    reporterKey: 'luis',
    hoursAgo: 75,
    priority: 'normal',
    title: 'Guide rail is loose',
    description: 'The driver-side rail moves when a tire touches it. One anchor bolt is on the floor.',
    photo: 'looseRail',
    steps: [
      { actorKey: 'dana', assigneeKey: 'theo' },
      { actorKey: 'theo', status: 'on_hold', note: 'Clamped for now. Stainless anchors are on order.' },
    ],
  },
  {
    assetKey: 'extractor',
    reporterKey: 'priya',
    hoursAgo: 49,
    priority: 'normal',
    title: 'Water does not heat',
    description: 'The heater light comes on, but the water stays cold.',
    steps: [{ actorKey: 'marcus', assigneeKey: 'theo' }],
  },
  {
    assetKey: 'vacuum',
    reporterKey: 'jo',
    hoursAgo: 27,
    priority: 'low',
    title: 'Hose is split',
    description: 'Weak suction on the left side. I taped it.',
    photo: 'tornHose',
    steps: [],
  },
  {
    assetKey: 'wraps',
    reporterKey: 'luis',
    hoursAgo: 4,
    priority: 'high',
    title: 'Driver-side wrap is dripping oil',
    description: 'It comes from the hose fitting at the motor. The wrap is retracted and a cone is out.',
    photo: 'oilLeak',
    steps: [],
  },
  {
    assetKey: 'conveyor',
    reporterKey: 'ana',
    hoursAgo: 2,
    priority: 'urgent',
    title: 'Roller jams at the entrance',
    description: 'A roller sticks as it comes up, about every tenth car. I had to stop the line twice.',
    photo: 'jammedRoller',
    steps: [
      { actorKey: 'dana', assigneeKey: 'theo' },
      { actorKey: 'theo', status: 'in_progress' },
      { actorKey: 'theo', note: 'A towel is wrapped in the chain and the roller is cracked. We have a spare.' },
    ],
  },
];
