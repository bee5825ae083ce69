function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Draws `subject` on a 640 × 480 canvas, in front of a tiled wall and a concrete floor. */
function drawScene(wallColor: string, subject: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="${wallColor}"/>
    ${repeatShape(8, (index) => `<path d="M${index * 80 + 40} 0V340M0 ${index * 48}H640" stroke="#fff" stroke-opacity=".3" stroke-width="3"/>`)}
    <rect y="340" width="640" height="140" fill="#8793a3"/><rect y="334" width="640" height="10" fill="#667284"/>
    ${subject}
  </svg>`;
}

function drawRoller(x: number, color: string, angle = 0): string {
  return `<g transform="translate(${x} 268) rotate(${angle})">
    <rect x="-14" y="0" width="28" height="92" rx="8" fill="#39455a"/>
    <circle r="66" fill="${color}"/><circle r="50" fill="none" stroke="#000" stroke-opacity=".15" stroke-width="6"/>
    <circle r="20" fill="#dfe5ee"/><circle r="8" fill="#39455a"/></g>`;
}

const CHAIN = `<rect y="352" width="640" height="64" fill="#232c3d"/>${repeatShape(
  11,
  (index) =>
    `<rect x="${index * 60 - 6}" y="368" width="68" height="30" rx="15" fill="none" stroke="#b6c0ce" stroke-width="8"/>`,
)}`;

export const EQUIPMENT_ILLUSTRATIONS = {
  jammedRoller: drawScene(
    '#b9d3e6',
    `${CHAIN}${drawRoller(70, '#f2b632')}${drawRoller(570, '#f2b632')}${drawRoller(320, '#e2572e', 24)}
    <path d="M300 204l16 30-18 14 20 20" fill="none" stroke="#5d1c0b" stroke-width="7"/>
    <path d="M222 338q40-36 76-8t96-6l22 34q-90 30-194 6z" fill="#3c7be0"/>`,
  ),
  newRoller: drawScene('#b9d3e6', CHAIN + repeatShape(3, (index) => drawRoller(70 + index * 250, '#f2b632'))),
  looseRail: drawScene(
    '#c5ddd8',
    `<path d="M130 400V270h30v130zM470 400V300h30v100z" fill="#4a566b"/>
    <path d="M96 396h98v18H96zM436 396h98v18h-98z" fill="#39455a"/>
    <path d="M-20 232L660 312" stroke="#f2b632" stroke-width="52"/><path d="M-20 218L660 298" stroke="#ffdd87" stroke-width="8"/>
    <circle cx="145" cy="254" r="13" fill="#dfe5ee"/><circle cx="485" cy="294" r="13" fill="#232c3d"/>
    <g transform="translate(330 420) rotate(-18)"><rect width="70" height="16" fill="#dfe5ee"/><rect x="-20" y="-9" width="24" height="34" rx="4" fill="#b6c0ce"/></g>`,
  ),
  oilLeak: drawScene(
    '#d3dcec',
    `${repeatShape(9, (index) => `<rect x="${120 + index * 22}" y="110" width="24" height="${250 + (index % 3) * 12}" rx="12" fill="${index % 2 ? '#1f66d6' : '#4c8df0'}"/>`)}
    <rect x="170" y="40" width="250" height="74" rx="12" fill="#39455a"/>
    <path d="M420 76q80 0 70 110" fill="none" stroke="#151b27" stroke-width="22"/><rect x="470" y="176" width="40" height="44" rx="6" fill="#c99a3c"/>
    ${repeatShape(3, (index) => `<path d="M490 ${232 + index * 54}q20 32 0 34t0-34z" fill="#9a5a12"/>`)}
    <ellipse cx="480" cy="418" rx="104" ry="26" fill="#70410d"/><ellipse cx="456" cy="411" rx="36" ry="6" fill="#c98a35"/>`,
  ),
  tornHose: drawScene(
    '#cfe6f5',
    `<rect x="150" y="90" width="130" height="300" rx="30" fill="#c8372d"/><rect x="150" y="150" width="130" height="34" fill="#f4f6fa"/>
    <path d="M280 250q150-120 170 10t-70 150" fill="none" stroke="#232c3d" stroke-width="36"/>
    <path d="M280 250q150-120 170 10t-70 150" fill="none" stroke="#4a566b" stroke-width="36" stroke-dasharray="4 12"/>
    <path d="M426 262l18 10 12-12 18 14-4 18-16-8-12 10-16-12z" fill="#f4f6fa"/><path d="M392 392l14 32-96 30-12-44z" fill="#f2b632"/>`,
  ),
  compressor: drawScene(
    '#d3dcec',
    `<path d="M170 360h36v50h-36zM430 360h36v50h-36z" fill="#232c3d"/><rect x="110" y="230" width="420" height="150" rx="75" fill="#c8372d"/>
    <rect x="160" y="252" width="300" height="12" rx="6" fill="#ef7d72"/><rect x="330" y="150" width="120" height="80" rx="16" fill="#39455a"/>
    ${repeatShape(5, (index) => `<rect x="190" y="${132 + index * 20}" width="100" height="15" rx="5" fill="#4a566b"/>`)}
    <circle cx="490" cy="196" r="32" fill="#fff" stroke="#39455a" stroke-width="8"/><path d="M490 196l14-18" stroke="#c8372d" stroke-width="6"/>`,
  ),
  filterTanks: drawScene(
    '#c5ddd8',
    `<path d="M90 110H560V340" fill="none" stroke="#f4f6fa" stroke-width="18"/>
    ${repeatShape(3, (index) => `<g transform="translate(${150 + index * 120})"><rect y="150" width="96" height="250" rx="42" fill="#1f66d6"/><rect x="16" y="190" width="12" height="170" rx="6" fill="#79abf7"/><rect x="20" y="96" width="56" height="62" rx="10" fill="#232c3d"/></g>`)}`,
  ),
};

export type EquipmentIllustration = keyof typeof EQUIPMENT_ILLUSTRATIONS;
