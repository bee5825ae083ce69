import type { DamageArea } from './contract';

// A top view with the front at the left, so the car's left side is at the bottom.

export const CAR_DIAGRAM_WIDTH = 340;
export const CAR_DIAGRAM_HEIGHT = 208;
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
    path: 'M35,-61 C14,-54 6,-32 6,0 C6,32 14,54 35,61 L40,47 C28,39 24,21 24,0 C24,-21 28,-39 40,-47 Z',
    xRange: [0, 38],
    offsetRange: [-70, 70],
  },
  hood: {
    material: 'panel',
    path: 'M43,-44 C32,-36 28,-20 28,0 C28,20 32,36 43,44 L110,42 C104,28 102,14 102,0 C102,-14 104,-28 110,-42 Z',
    xRange: [38, 104],
    offsetRange: [-36, 36],
  },
  windshield: {
    material: 'glass',
    path: 'M114,-42 C108,-28 106,-14 106,0 C106,14 108,28 114,42 L147,34 C144,22 143,11 143,0 C143,-11 144,-22 147,-34 Z',
    xRange: [104, 148],
    offsetRange: [-36, 36],
  },
  roof: {
    material: 'panel',
    path: 'M151,-34 C148,-22 147,-11 147,0 C147,11 148,22 151,34 L236,34 C238,22 239,11 239,0 C239,-11 238,-22 236,-34 Z',
    xRange: [148, 234],
    offsetRange: [-36, 36],
  },
  rear_window: {
    material: 'glass',
    path: 'M240,-34 C242,-22 243,-11 243,0 C243,11 242,22 240,34 L264,41 C269,28 271,14 271,0 C271,-14 269,-28 264,-41 Z',
    xRange: [234, 272],
    offsetRange: [-36, 36],
  },
  trunk: {
    material: 'panel',
    path: 'M268,-42 C273,-28 275,-14 275,0 C275,14 273,28 268,42 L301,44 C310,36 313,20 313,0 C313,-20 310,-36 301,-44 Z',
    xRange: [272, 308],
    offsetRange: [-36, 36],
  },
  rear_bumper: {
    material: 'panel',
    path: 'M309,-61 C328,-55 334,-32 334,0 C334,32 328,55 309,61 L304,47 C314,39 317,21 317,0 C317,-21 314,-39 304,-47 Z',
    xRange: [308, 340],
    offsetRange: [-70, 70],
  },
} satisfies Partial<Record<DamageArea, Outline>>;

const SIDE_OUTLINES = {
  front_wheel: {
    material: 'tire',
    path: 'M58,71 L104,73 L104,76 Q104,82 98,82 L64,82 Q58,82 58,76 Z',
    xRange: [50, 108],
    offsetRange: [72, 104],
  },
  rear_wheel: {
    material: 'tire',
    path: 'M240,73 L286,71 L286,76 Q286,82 280,82 L246,82 Q240,82 240,76 Z',
    xRange: [232, 294],
    offsetRange: [72, 104],
  },
  mirror: {
    material: 'panel',
    path: 'M120,74 L133,74 L138,89 Q139,94 134,94 Q123,92 120,74 Z',
    xRange: [108, 164],
    offsetRange: [72, 104],
  },
  front_fender: {
    material: 'panel',
    path: 'M39,62 L44,48 L111,46 L114,70 C86,70 58,68 39,62 Z',
    xRange: [38, 114],
    offsetRange: [36, 72],
  },
  front_door: {
    material: 'panel',
    path: 'M115,46 L149,38 L190,38 L190,70 L118,70 Z',
    xRange: [114, 192],
    offsetRange: [36, 72],
  },
  rear_door: {
    material: 'panel',
    path: 'M194,38 L238,38 L253,42 L248,70 L194,70 Z',
    xRange: [192, 252],
    offsetRange: [36, 72],
  },
  rear_quarter: {
    material: 'panel',
    path: 'M257,43 L266,46 L300,48 L305,62 C291,67 272,70 252,70 Z',
    xRange: [252, 308],
    offsetRange: [36, 72],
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
