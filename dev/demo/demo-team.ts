import type { Language, Role } from '@car-wash/domain';

export type DemoSiteKey = 'riverside' | 'oakStreet';

export interface DemoPerson {
  name: string;
  role: Role;
  siteKeys: DemoSiteKey[];
  isTechnician?: boolean;
  language?: Language;
}

// All people, sites and records in the demo data are fictional.

export const DEMO_TIMEZONE = 'America/Chicago';

export const DEMO_SITES = {
  riverside: { name: 'Riverside', lat: 30.2405, lng: -97.7277 },
  oakStreet: { name: 'Oak Street', lat: 30.3072, lng: -97.756 },
};

export const DEMO_PEOPLE = {
  olivia: { name: 'Olivia Grant', role: 'owner', siteKeys: [] },
  dana: { name: 'Dana Moss', role: 'manager', siteKeys: ['riverside'] },
  marcus: { name: 'Marcus Lee', role: 'manager', siteKeys: ['oakStreet'] },
  ana: { name: 'Ana Ruiz', role: 'staff', siteKeys: ['riverside', 'oakStreet'] },
  luis: { name: 'Luis Ortega', role: 'staff', siteKeys: ['riverside'] },
  kim: { name: 'Kim Walsh', role: 'staff', siteKeys: ['riverside'] },
  theo: { name: 'Theo Banks', role: 'staff', siteKeys: ['riverside', 'oakStreet'], isTechnician: true },
  jo: { name: 'Jo Park', role: 'staff', siteKeys: ['riverside'] },
  maria: { name: 'María Fernanda Peña-Villalobos', role: 'staff', siteKeys: ['riverside'], language: 'es' },
  priya: { name: 'Priya Shah', role: 'staff', siteKeys: ['oakStreet'] },
  devon: { name: 'Devon Carter', role: 'staff', siteKeys: ['oakStreet'] },
  sam: { name: 'Sam Nguyen', role: 'staff', siteKeys: ['oakStreet'] },
  elena: { name: 'Elena Torres', role: 'staff', siteKeys: ['oakStreet'] },
} satisfies Record<string, DemoPerson>;

export type DemoPersonKey = keyof typeof DEMO_PEOPLE;

export const DEMO_PASSWORD = 'demo-password';
export const NO_MEMBERSHIP_EMAIL = 'nobody@example.com';

export function getDemoEmail(personKey: string): string {
  return `${personKey}@example.com`;
}

/** The accounts that `npm run dev` prints and the preview lists. */
export const FEATURED_DEMO_ACCOUNTS = [
  { email: getDemoEmail('ana'), description: 'Washer' },
  { email: getDemoEmail('maria'), description: 'Washer, in Spanish' },
  { email: getDemoEmail('theo'), description: 'Technician' },
  { email: getDemoEmail('dana'), description: 'Manager' },
  { email: getDemoEmail('olivia'), description: 'Owner' },
  { email: NO_MEMBERSHIP_EMAIL, description: 'No membership' },
];
