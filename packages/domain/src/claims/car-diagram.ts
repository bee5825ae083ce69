import type { DamageArea } from './contract';

// A top view with the front at the left, so the car's left side is at the bottom.
// The sides are drawn wider than a real car's, so that a finger can select them.

export const CAR_DIAGRAM_WIDTH = 340;
export const CAR_DIAGRAM_HEIGHT = 256;
export const CAR_FRONT_LABEL_CENTER = { x: 65, y: CAR_DIAGRAM_HEIGHT / 2 };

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
    path: 'M35,-62 C14,-51 6,-25 6,0 C6,25 14,51 35,62 L40,41 C28,32 24,17 24,0 C24,-17 28,-32 40,-41 Z',
    xRange: [0, 38],
    offsetRange: [-78, 78],
  },
  hood: {
    material: 'panel',
    path: 'M43,-38 C32,-29 28,-16 28,0 C28,16 32,29 43,38 L110,36 C104,22 102,11 102,0 C102,-11 104,-22 110,-36 Z',
    xRange: [38, 104],
    offsetRange: [-28, 28],
  },
  windshield: {
    material: 'glass',
    path: 'M114,-36 C108,-22 106,-11 106,0 C106,11 108,22 114,36 L147,27 C144,17 143,9 143,0 C143,-9 144,-17 147,-27 Z',
    xRange: [104, 148],
    offsetRange: [-28, 28],
  },
  roof: {
    material: 'panel',
    path: 'M151,-27 C148,-17 147,-9 147,0 C147,9 148,17 151,27 L236,27 C238,17 239,9 239,0 C239,-9 238,-17 236,-27 Z',
    xRange: [148, 234],
    offsetRange: [-28, 28],
  },
  rear_window: {
    material: 'glass',
    path: 'M240,-27 C242,-17 243,-9 243,0 C243,9 242,17 240,27 L264,34 C269,22 271,11 271,0 C271,-11 269,-22 264,-34 Z',
    xRange: [234, 272],
    offsetRange: [-28, 28],
  },
  trunk: {
    material: 'panel',
    path: 'M268,-36 C273,-22 275,-11 275,0 C275,11 273,22 268,36 L301,38 C310,29 313,16 313,0 C313,-16 310,-29 301,-38 Z',
    xRange: [272, 308],
    offsetRange: [-28, 28],
  },
  rear_bumper: {
    material: 'panel',
    path: 'M309,-62 C328,-53 334,-25 334,0 C334,25 328,53 309,62 L304,41 C314,32 317,17 317,0 C317,-17 314,-32 304,-41 Z',
    xRange: [308, 340],
    offsetRange: [-78, 78],
  },
} satisfies Partial<Record<DamageArea, Outline>>;

const SIDE_OUTLINES = {
  front_wheel: {
    material: 'tire',
    path: 'M58,77 L104,79 L104,84 Q104,96 98,96 L64,96 Q58,96 58,84 Z',
    xRange: [50, 108],
    offsetRange: [78, 128],
  },
  rear_wheel: {
    material: 'tire',
    path: 'M240,79 L286,77 L286,84 Q286,96 280,96 L246,96 Q240,96 240,84 Z',
    xRange: [232, 294],
    offsetRange: [78, 128],
  },
  mirror: {
    material: 'panel',
    path: 'M119,80 L134,80 L141,97 Q143,104 136,104 Q121,101 119,80 Z',
    xRange: [108, 164],
    offsetRange: [78, 128],
  },
  front_fender: {
    material: 'panel',
    path: 'M39,64 L44,42 L111,40 L114,76 C86,76 58,73 39,64 Z',
    xRange: [38, 114],
    offsetRange: [28, 78],
  },
  front_door: {
    material: 'panel',
    path: 'M115,40 L149,31 L190,31 L190,76 L118,76 Z',
    xRange: [114, 192],
    offsetRange: [28, 78],
  },
  rear_door: {
    material: 'panel',
    path: 'M194,31 L238,31 L253,36 L248,76 L194,76 Z',
    xRange: [192, 252],
    offsetRange: [28, 78],
  },
  rear_quarter: {
    material: 'panel',
    path: 'M257,37 L266,40 L300,42 L305,64 C291,71 272,76 252,76 Z',
    xRange: [252, 308],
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
