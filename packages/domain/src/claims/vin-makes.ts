// The assignments follow NHTSA's vPIC database, which lists Scion under Toyota.

/** World manufacturer identifiers (VIN positions 1–3) that belong to one make. */
const PREFIXES_BY_MAKE: Record<string, string> = {
  Acura: '19U 19V 2HH 2HN 4W5 5FR 5J8 5KC JAE JH4',
  'Alfa Romeo': 'ZAR ZAS',
  'Aston Martin': 'SCF SD7',
  Audi: 'TRU WA1 WAU WU1 WUA',
  Bentley: 'SCB SJA',
  BMW: '3MF 3MW 4US 5UM 5UX 5YM WB5 WBA WBS WBX WBY',
  Buick: '1G4 2G4 3G4 3G5 5GA KL4 LRB W04',
  BYD: 'LGX',
  Cadillac: '1G6 1GY 2G6 3GY LRE W06',
  Chevrolet: '1G1 1GA 1GB 1GC 1GN 2G1 2GB 2GC 2GN 3G1 3GB 3GC 3GN 4G1 6G1 6G3 KL1 KL7 KL8',
  Chrysler: '1A4 1A8 1C8 2A3 2A4 2A8 2C8 3A4 3A8 3C8 4C3',
  Daewoo: 'KLA',
  Dodge: '1B3 1B4 1B6 1B7 1B8 1D3 1D4 1D7 1D8 2B3 2B4 2B5 2B6 2B7 2B8 2D3 2D4 2D7 2D8 3B4 3B6 3B7 3D3 3D4 3D6 3D7 4B3',
  Eagle: '2E3 4E3 JE3',
  Ferrari: 'ZFF ZSG',
  Fiat: 'ZFA',
  Fisker: 'VCF YH4',
  Ford: '1FA 1FB 1FC 1FD 1FM 1FT 1ZV 2FA 2FD 2FM 2FT 3FA 3FD 3FM 3FT KNJ MAJ NM0 WF0',
  Genesis: 'KMT KMU',
  GMC: '1GD 1GJ 1GK 1GT 2CT 2GK 2GT 3GD 3GK 3GT',
  Honda: '19X 1HG 2HG 2HJ 2HK 3CZ 3GP 3HG 4S6 5FN 5FP 5J6 5KB 7FA JHL JHM SHH SHS',
  Hummer: '137 5GN 5GR 5GT ADM',
  Hyundai: '5NP 5NT 7YA KM8',
  INEOS: 'SC6',
  Infiniti: '3PC 5N3 JNK JNR',
  Isuzu: '1GG 4NU 4S1 4S2 JAA JAC',
  Jaguar: 'SAD SAJ',
  Jeep: '1J4 1J7 1J8',
  Karma: '50G',
  Kia: '5XX KNA',
  Lamborghini: 'ZHW ZPB',
  'Land Rover': 'SAL',
  Lexus: '2T2 58A JT6 JT8 JTH JTJ',
  Lincoln: '1L1 1LN 2LM 2LN 3LN 5L1 5LM 5LT',
  Lotus: 'LJU SCC',
  Lucid: '50E 7UU',
  Maserati: 'ZAM ZN6',
  Mazda: '1YV 3MD 3MV 3MZ 4F2 4F4 7MM JM1 JM3',
  McLaren: 'SBM',
  'Mercedes-Benz': '4JG 55S W1K W1N W1W W1Y WD3 WDC WDD',
  Mercury: '1ME 1ZW 2ME 2MR 3MA 3ME 4M2',
  MINI: 'WMW WMZ',
  Mitsubishi: '4A3 4A4 6MM JA3 JA7 ML3',
  Nissan: '1N4 1N6 3N1 3N8 4N2 KNM',
  Oldsmobile: '1G3 1GH 2G3',
  Plymouth: '1P3 1P4 2P4 3P3',
  Polestar: '7SY LPS YSM YSR',
  Pontiac: '1G2 1GM 2G2 3G2 3G7 4G2 5Y2 6G2 KL2',
  Porsche: 'WP0 WP1',
  Ram: '3C7',
  Rivian: '7FC 7PD',
  'Rolls-Royce': 'SCA SLA',
  Saab: '3G0 5S3 JF4 YS3',
  Saturn: '1G8 3GS 5GZ W08',
  smart: 'WME',
  Subaru: '4S3 4S4 JF2',
  Suzuki: '2S2 2S3 5Z6 JS2 JS3 KL5',
  Tesla: '5YJ 7G2 7SA LRW SFZ XP7',
  Toyota:
    '1NX 2T1 2T3 3MY 3TM 3TY 4T1 4T3 4T4 4TA 5TB 5TE 5TF 5YF 7MU 7SV JT2 JT3 JT4 JT5 JTD JTE JTK JTL JTN NMT SB1 VNK WZ1',
  VinFast: 'RLL',
  Volkswagen: '1V2 1VW 2V4 2V8 3VV 3VW 9BW WV2 WVG WVW',
  Volvo: '7JD 7JR LVY LYV YV1 YV4',
};

interface PrefixRule {
  prefixes: string;
  /** Each pattern is matched from VIN position 4. The first match decides; a null make is an ambiguous range. */
  patterns: [make: string | null, pattern: RegExp][];
  defaultMake?: string;
}

/** Identifiers that several makes share. */
const SHARED_PREFIX_RULES: PrefixRule[] = [
  {
    // From model year 2012, position 5 names the brand. Earlier, these prefixes were Chrysler's alone.
    prefixes: '1C3 2C3 3C3 1C4 2C4 3C4',
    patterns: [
      ['Chrysler', /^(.C|...\d|.{6}[AB])/],
      ['Dodge', /^.D/],
      ['Fiat', /^.F/],
      ['Jeep', /^.J/],
      ['Ram', /^.R/],
      ['Volkswagen', /^.V/],
    ],
  },
  {
    prefixes: '1C6 2C6 3C6 ZAC ZFB',
    patterns: [
      ['Dodge', /^.DF/],
      ['Fiat', /^.F/],
      ['Jeep', /^.J/],
      ['Ram', /^.R/],
    ],
  },
  // Geo became Chevrolet with model year 1998.
  { prefixes: '1Y1 2C1 2CN', patterns: [['Geo', /^...\d..[K-V]/]], defaultMake: 'Chevrolet' },
  { prefixes: 'JN1', patterns: [['Infiniti', /^.([VY]|J0)/]], defaultMake: 'Nissan' },
  { prefixes: 'JN8', patterns: [['Infiniti', /^.(S1|Z2[ABCN]|Z3)/]], defaultMake: 'Nissan' },
  { prefixes: '5N1', patterns: [['Infiniti', /^.L[01]/]], defaultMake: 'Nissan' },
  { prefixes: 'SJK', patterns: [['Infiniti', /^CH5/]] },
  { prefixes: '3N6 JN6', patterns: [['Chevrolet', /^3M/]], defaultMake: 'Nissan' },
  { prefixes: 'JA4', patterns: [['Nissan', /^T0/]], defaultMake: 'Mitsubishi' },
  {
    prefixes: 'KMH',
    patterns: [
      ['Genesis', /^(FN|G[35])/],
      [null, /^GN/],
    ],
    defaultMake: 'Hyundai',
  },
  { prefixes: '5NM', patterns: [['Genesis', /^M/]], defaultMake: 'Hyundai' },
  { prefixes: '5XY', patterns: [['Hyundai', /^[JZ]/]], defaultMake: 'Kia' },
  { prefixes: '3KP', patterns: [['Hyundai', /^C/]], defaultMake: 'Kia' },
  { prefixes: 'KND', patterns: [['Hyundai', /^MC[12]/]], defaultMake: 'Kia' },
  { prefixes: 'JF1', patterns: [['Toyota', /^ZN/]], defaultMake: 'Subaru' },
  { prefixes: 'JTM', patterns: [[null, /^(AB|B.)A/]], defaultMake: 'Toyota' },
  { prefixes: '5TD', patterns: [[null, /^A.A/]], defaultMake: 'Toyota' },
  { prefixes: 'JC1', patterns: [['Fiat', /^N/]] },
  { prefixes: 'WDB', patterns: [['Maybach', /^V[FG]7/]], defaultMake: 'Mercedes-Benz' },
  { prefixes: '2CK 3HD 3KM WD4', patterns: [] },
];

const PREFIX_LENGTH = 3;

const UNSHARED_PREFIX_RULES = Object.entries(PREFIXES_BY_MAKE).map(([make, prefixes]): PrefixRule => ({
  prefixes,
  patterns: [],
  defaultMake: make,
}));

const RULES_BY_PREFIX = new Map(
  [...UNSHARED_PREFIX_RULES, ...SHARED_PREFIX_RULES].flatMap((rule) =>
    rule.prefixes.split(' ').map((prefix) => [prefix, rule] as const),
  ),
);

export function hasKnownManufacturer(vin: string): boolean {
  return RULES_BY_PREFIX.has(vin.slice(0, PREFIX_LENGTH));
}

/** Returns null for an unknown prefix, and for a shared one whose make the VIN does not determine. */
export function findVinMake(vin: string): string | null {
  const rule = RULES_BY_PREFIX.get(vin.slice(0, PREFIX_LENGTH));
  const match = rule?.patterns.find(([, pattern]) => pattern.test(vin.slice(PREFIX_LENGTH)));
  return match ? match[0] : (rule?.defaultMake ?? null);
}
