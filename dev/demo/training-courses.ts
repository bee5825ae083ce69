import { CHEMICAL_SVG, CONVEYOR_SVG, LOCKOUT_SVG, MIRROR_SVG } from './illustrations/training';

export interface DemoLesson {
  title: string;
  content: string;
  svg?: string;
  /** A file in `assets/`. */
  videoFileName?: string;
}

export interface DemoCourse {
  title: string;
  description: string;
  passPercent: number;
  lessons: DemoLesson[];
  quiz: { question: string; options: string[]; correctOptionIndex: number | null }[];
}

export const LOADING_COURSE: DemoCourse = {
  title: 'Loading cars onto the conveyor',
  description: 'Guide every driver in safely, and catch the cars that should not go through.',
  passPercent: 75,
  lessons: [
    {
      title: 'Look the car over',
      content:
        'You have about ten seconds while the car rolls up. Use them the same way every time: front, roof, far side, back.\n\nLook for loose trim, bike racks, tall antennas and anything in a truck bed. If something could come off in the tunnel, stop the car and call the shift lead.\n\nPoint out any damage to the driver before the wash, kindly and in view of the camera.',
    },
    {
      title: 'Line up the front tire',
      content:
        'The driver-side front tire goes between the yellow rails.\n\nStand beside the lane, where the driver can see your hands. Never stand in front of a moving car.',
      svg: CONVEYOR_SVG,
    },
    {
      title: 'The four signals',
      content: 'Make each signal big and slow, and wait for the driver to follow it before you give the next one.',
      videoFileName: 'loading-a-car.mp4',
    },
  ],
  quiz: [
    {
      question: 'Where do you stand while a car pulls in?',
      options: ['In front of the bumper', 'Beside the lane, in the driver’s view', 'On the conveyor'],
      correctOptionIndex: 1,
    },
    {
      question: 'What must the driver do before you send the roller?',
      options: ['Shift to neutral and let go of the brake', 'Shift to park', 'Hold the brake lightly'],
      correctOptionIndex: 0,
    },
    {
      question: 'A pickup has a loose ladder in its bed. What do you do?',
      options: ['Send it through slowly', 'Skip the top brush', 'Stop it and call the shift lead'],
      correctOptionIndex: 2,
    },
    {
      question: 'Which tire goes between the yellow rails?',
      options: ['The passenger-side front tire', 'The driver-side front tire'],
      correctOptionIndex: 1,
    },
  ],
};

export const CHEMICAL_COURSE: DemoCourse = {
  title: 'Working safely with chemicals',
  description: 'Labels, protective gear, and what to do after a splash.',
  passPercent: 100,
  lessons: [
    {
      title: 'Read the label first',
      content:
        'A red diamond means that the product can hurt you. Put on goggles and gloves before you open it.\n\nThe safety data sheets are in the yellow binder in the equipment room.',
      svg: CHEMICAL_SVG,
    },
    {
      title: 'Acid wheel cleaner',
      content:
        'Some wheel cleaners contain hydrofluoric acid. It can burn deeply without hurting at first.\n\nIf any touches your skin, rinse at once, tell a manager and get medical care, even if you feel fine.',
    },
    {
      title: 'A splash in the eye',
      content: 'Go straight to the eyewash. Hold your eyelids open and rinse for 15 minutes while someone gets help.',
    },
  ],
  quiz: [
    {
      question: 'How long do you rinse after a splash in the eye?',
      options: ['1 minute', '5 minutes', '15 minutes'],
      correctOptionIndex: 2,
    },
    {
      question: 'Wheel cleaner got on your arm, but it does not hurt. What now?',
      options: ['Rinse, tell a manager and get medical care', 'Wipe it off and keep working'],
      correctOptionIndex: 0,
    },
  ],
};

export const LOCKOUT_COURSE: DemoCourse = {
  title: 'Lockout and tagout',
  description: 'Make sure that nothing can start while someone is in the tunnel.',
  passPercent: 100,
  lessons: [
    {
      title: 'One person, one lock',
      content: 'Turn the disconnect off, hang your own lock and tag, and keep the key. Only you take it off.',
      svg: LOCKOUT_SVG,
    },
    {
      title: 'Try to start it',
      content: 'Bleed off air and hydraulic pressure. Then, with everyone clear, press Start. Nothing should move.',
    },
  ],
  quiz: [
    { question: 'Who may remove your lock?', options: ['Any technician', 'Only you'], correctOptionIndex: 1 },
    {
      question: 'Is an emergency stop enough before you reach into a brush?',
      options: ['No, lock it out', 'Yes, if someone watches the button'],
      correctOptionIndex: 0,
    },
  ],
};

export const CLAIM_COURSE: DemoCourse = {
  title: 'When a customer reports damage',
  description: 'What to say, and what to record, in the first five minutes.',
  passPercent: 80,
  lessons: [
    {
      title: 'Listen first',
      content: 'Ask whether anyone is hurt. Hear the customer out, admit no fault, and say when a manager will call.',
    },
    {
      title: 'Wide, then close',
      content: 'Take one photo of the whole side, then one of the damage.',
      svg: MIRROR_SVG,
    },
  ],
  quiz: [],
};

export const HEAT_COURSE: DemoCourse = {
  title: 'Working in the heat',
  description: 'Water, shade and the warning signs.',
  passPercent: 80,
  lessons: [{ title: 'Drink before you are thirsty', content: 'Have a cup of water every 20 minutes.' }],
  quiz: [
    {
      question: 'A coworker is confused and dizzy. What now?',
      options: ['Call 911', 'Wait'],
      correctOptionIndex: null,
    },
  ],
};
