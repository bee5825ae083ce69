import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  decideClaimEndpoint,
  decodeVin,
  startClaimReviewEndpoint,
  submitClaimEndpoint,
  type ClaimDecision,
  type ClaimSubmission,
} from '@car-wash/domain';
import { createUploadedPhoto } from '../../apps/server/test/support/photos';
import type { DemoContext } from './demo-context';
import type { DemoPersonKey, DemoSiteKey } from './demo-team';
import { drawDamagedCar, type DemoDamage } from './illustrations/claims';

interface DemoClaim {
  reporterKey: DemoPersonKey;
  siteKey: DemoSiteKey;
  dayOffset: number;
  time: string;
  paint: string;
  damage: DemoDamage;
  details: Pick<
    ClaimSubmission,
    'vin' | 'model' | 'plate' | 'colour' | 'areas' | 'customerName' | 'customerPhone' | 'description'
  >;
  isReviewStarted: boolean;
  decision?: Omit<ClaimDecision, 'claimId'>;
}

const RETURNING_CUSTOMER = {
  vin: '1HGCV1F38LA041126',
  model: 'Accord',
  plate: 'KDL-4821',
  colour: 'blue',
  customerName: 'Renée Castañeda',
  customerPhone: '(512) 555-0164',
} as const;

const DEMO_CLAIMS: DemoClaim[] = [
  {
    reporterKey: 'luis',
    siteKey: 'riverside',
    dayOffset: -47,
    time: '11:20',
    paint: '#2457B8',
    damage: 'bumper',
    details: { ...RETURNING_CUSTOMER, areas: ['rear_bumper'], description: 'Saw scuffs on the bumper at the vacuums.' },
    isReviewStarted: true,
    decision: {
      status: 'rejected',
      decisionNote: 'The entrance camera shows the same scuffs before the wash. Sent her the still.',
      cause: 'pre_existing',
      amountCents: null,
    },
  },
  {
    reporterKey: 'ana',
    siteKey: 'riverside',
    dayOffset: -6,
    time: '10:05',
    paint: '#B8262E',
    damage: 'mirror',
    details: {
      vin: 'JM3KFBCM3K0531902',
      model: 'CX-5',
      plate: 'RWB-2093',
      colour: 'red',
      areas: ['left_mirror'],
      customerName: 'Tom Whitaker',
      customerPhone: '(512) 555-0171',
      description: 'The driver-side wrap pushed the mirror forward and cracked its cover. Nobody was hurt.',
    },
    isReviewStarted: true,
    decision: {
      status: 'accepted',
      decisionNote: 'The wrap retracted late. Theo adjusted the air cylinder. We pay the dealer for a new cover.',
      cause: 'equipment',
      amountCents: 28_450,
    },
  },
  {
    reporterKey: 'maria',
    siteKey: 'riverside',
    dayOffset: -3,
    time: '16:40',
    paint: '#20252E',
    damage: 'wheel',
    details: {
      vin: '5YJ3E1EA1LF700931',
      model: 'Model 3',
      plate: 'VLT-3310',
      colour: 'black',
      areas: ['left_front_wheel'],
      customerName: 'Minh Nguyễn',
      customerPhone: '(737) 555-0119',
      description: 'El cliente dice que el riel guía rayó el rin al entrar al túnel.',
    },
    isReviewStarted: true,
  },
  {
    reporterKey: 'devon',
    siteKey: 'oakStreet',
    dayOffset: -2,
    time: '09:15',
    paint: '#8A94A3',
    damage: 'bumper',
    details: {
      vin: '2T3P1RFV3MC170214',
      model: 'RAV4',
      plate: 'PMH-7754',
      colour: 'silver',
      areas: ['rear_bumper', 'left_rear_quarter'],
      customerName: 'Gloria Adeyemi',
      customerPhone: '',
      description: 'Braked on the conveyor and the car behind touched her bumper.',
    },
    isReviewStarted: false,
  },
  {
    reporterKey: 'ana',
    siteKey: 'riverside',
    dayOffset: -1,
    time: '13:35',
    paint: '#2457B8',
    damage: 'door',
    details: {
      ...RETURNING_CUSTOMER,
      areas: ['left_front_fender', 'left_front_door'],
      description: 'Three light scratches from the fender onto the door. I told her a manager will call by tomorrow.',
    },
    isReviewStarted: false,
  },
];

async function seedClaim(demo: DemoContext, claim: DemoClaim): Promise<void> {
  const { server, members } = demo;
  const reporter = members[claim.reporterKey];
  const manager = claim.siteKey === 'riverside' ? members.dana : members.marcus;
  const submittedAt = demo.getInstant(claim.dayOffset, claim.time);
  const claimId = randomUUID();
  const { make, modelYear } = decodeVin(claim.details.vin);

  server.clock.setNow(submittedAt);
  const photos = await Promise.all(
    (['wide', 'close'] as const).map(async (shot, index) => ({
      key: await createUploadedPhoto(server, reporter, 'claim', drawDamagedCar(claim.paint, claim.damage, shot)),
      takenAt: addMinutes(submittedAt, index - 2),
    })),
  );
  await reporter.call(submitClaimEndpoint, {
    ...claim.details,
    claimId,
    siteId: demo.sites[claim.siteKey].id,
    make: make ?? '',
    modelYear,
    photos,
    washedAt: addMinutes(submittedAt, -12),
  });

  server.clock.setNow(addMinutes(submittedAt, 50));
  if (claim.isReviewStarted) await manager.call(startClaimReviewEndpoint, { claimId });
  server.clock.setNow(demo.getInstant(claim.dayOffset + 1, '11:30'));
  if (claim.decision) await manager.call(decideClaimEndpoint, { claimId, ...claim.decision });
}

export async function seedClaims(demo: DemoContext): Promise<void> {
  for (const claim of DEMO_CLAIMS) await seedClaim(demo, claim);
}
