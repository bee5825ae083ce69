import type { DamageArea } from './contract';

// A top view with the front at the left, so the car's left side is at the bottom.
// The proportions differ from a real car's, so that every touch box is at least 48 units in both directions.

export const CAR_DIAGRAM_WIDTH = 352;
export const CAR_DIAGRAM_HEIGHT = 256;
export const CAR_FRONT_LABEL_CENTER = { x: 70, y: CAR_DIAGRAM_HEIGHT / 2 };

export interface CarShape {
  area: DamageArea;
  material: 'panel' | 'glass' | 'tire';
  /** SVG path data. */
  path: string;
  /** The rectangle that selects the area. It is larger than a small part, and overlaps no other. */
  touchBox: { x: number; y: number; width: number; height: number };
}

/** In an outline, `path` and `offsetRange` measure y from the car's center line. `path` holds only `x,y` pairs. */
interface Outline {
  material: CarShape['material'];
  path: string;
  xRange: [number, number];
  offsetRange: [number, number];
}

const CENTER_OUTLINES = {
  front_bumper: {
    material: 'panel',
    path: 'M47,-62 C25,-51 16,-25 16,0 C16,25 25,51 47,62 L52,41 C42,32 38,17 38,0 C38,-17 42,-32 52,-41 Z',
    xRange: [0, 48],
    offsetRange: [-78, 78],
  },
  hood: {
    material: 'panel',
    path: 'M55,-38 C46,-29 42,-16 42,0 C42,16 46,29 55,38 L107,36 C101,22 99,11 99,0 C99,-11 101,-22 107,-36 Z',
    xRange: [48, 100],
    offsetRange: [-28, 28],
  },
  windshield: {
    material: 'glass',
    path: 'M111,-36 C105,-22 103,-11 103,0 C103,11 105,22 111,36 L145,27 C142,17 141,9 141,0 C141,-9 142,-17 145,-27 Z',
    xRange: [100, 148],
    offsetRange: [-28, 28],
  },
  roof: {
    material: 'panel',
    path: 'M149,-27 C146,-17 145,-9 145,0 C145,9 146,17 149,27 L211,27 C213,17 214,9 214,0 C214,-9 213,-17 211,-27 Z',
    xRange: [148, 208],
    offsetRange: [-28, 28],
  },
  rear_window: {
    material: 'glass',
    path: 'M215,-27 C217,-17 218,-9 218,0 C218,9 217,17 215,27 L246,34 C251,22 253,11 253,0 C253,-11 251,-22 246,-34 Z',
    xRange: [208, 256],
    offsetRange: [-28, 28],
  },
  trunk: {
    material: 'panel',
    path: 'M250,-36 C255,-22 257,-11 257,0 C257,11 255,22 250,36 L297,38 C306,29 310,16 310,0 C310,-16 306,-29 297,-38 Z',
    xRange: [256, 304],
    offsetRange: [-28, 28],
  },
  rear_bumper: {
    material: 'panel',
    path: 'M305,-62 C327,-53 336,-25 336,0 C336,25 327,53 305,62 L300,41 C310,32 314,17 314,0 C314,-17 310,-32 300,-41 Z',
    xRange: [304, 352],
    offsetRange: [-78, 78],
  },
} satisfies Partial<Record<DamageArea, Outline>>;

const SIDE_OUTLINES = {
  front_wheel: {
    material: 'tire',
    path: 'M61,76 L105,79 L105,84 Q105,96 99,96 L67,96 Q61,96 61,84 Z',
    xRange: [52, 110],
    offsetRange: [78, 128],
  },
  rear_wheel: {
    material: 'tire',
    path: 'M241,79 L285,76 L285,84 Q285,96 279,96 L247,96 Q241,96 241,84 Z',
    xRange: [234, 292],
    offsetRange: [78, 128],
  },
  mirror: {
    material: 'panel',
    path: 'M119,80 L134,80 L141,97 Q143,104 136,104 Q121,101 119,80 Z',
    xRange: [110, 164],
    offsetRange: [78, 128],
  },
  front_fender: {
    material: 'panel',
    path: 'M51,64 L56,42 L108,40 L111,76 C88,76 66,72 51,64 Z',
    xRange: [48, 112],
    offsetRange: [28, 78],
  },
  front_door: {
    material: 'panel',
    path: 'M112,40 L147,31 L177,31 L177,76 L115,76 Z',
    xRange: [112, 179],
    offsetRange: [28, 78],
  },
  rear_door: {
    material: 'panel',
    path: 'M181,31 L213,31 L241,37 L237,76 L181,76 Z',
    xRange: [179, 241],
    offsetRange: [28, 78],
  },
  rear_quarter: {
    material: 'panel',
    path: 'M245,38 L249,40 L296,42 L301,64 C286,72 264,76 241,76 Z',
    xRange: [241, 304],
    offsetRange: [28, 78],
  },
} satisfies Record<string, Outline>;

/** `direction` is 1 to draw offsets downward, and -1 to mirror them upward. */
function createShape(area: DamageArea, outline: Outline, direction: 1 | -1): CarShape {
  const getY = (offset: number): number => CAR_DIAGRAM_HEIGHT / 2 + direction * offset;
  const [startX, endX] = outline.xRange;
  const [startOffset, endOffset] = outline.offsetRange;
  return {
    area,
    material: outline.material,
    path: outline.path.replace(/,(-?\d+)/g, (_match, offset: string) => `,${getY(Number(offset))}`),
    touchBox: {
      x: startX,
      y: Math.min(getY(startOffset), getY(endOffset)),
      width: endX - startX,
      height: endOffset - startOffset,
    },
  };
}

/** Wipers, the antenna and the interior have no shape; they are chosen from the list. */
export const CAR_SHAPES: CarShape[] = [
  ...Object.entries(CENTER_OUTLINES).map(([area, outline]) => createShape(area as DamageArea, outline, 1)),
  ...Object.entries(SIDE_OUTLINES).flatMap(([part, outline]) => [
    createShape(`left_${part}` as DamageArea, outline, 1),
    createShape(`right_${part}` as DamageArea, outline, -1),
  ]),
];
