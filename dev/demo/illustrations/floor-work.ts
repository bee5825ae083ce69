// Pictures for the demo tasks, checklists and inspections.

function drawScene(wallColor: string, floorColor: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 640 480">
    <rect width="640" height="480" fill="${wallColor}"/>
    <path d="M0 120H640M0 240H640M160 0V360M320 0V360M480 0V360" stroke="#000" stroke-opacity=".06" stroke-width="3"/>
    <rect y="360" width="640" height="120" fill="${floorColor}"/>${content}</svg>`;
}

function drawDrum(x: number, color: string, fillHeight: number): string {
  return `<ellipse cx="${x + 70}" cy="408" rx="82" ry="12" opacity=".18"/>
    <rect x="${x}" y="140" width="140" height="266" rx="18" fill="#f4f7fa"/>
    <rect x="${x + 6}" y="${400 - fillHeight}" width="128" height="${fillHeight}" rx="12" fill="${color}"/>
    <path d="M${x} 220h140M${x} 330h140" stroke="#0b1b33" stroke-opacity=".14" stroke-width="7"/>
    <rect x="${x + 38}" y="248" width="64" height="54" rx="5" fill="#fff"/>
    <path d="M${x + 70} 258l17 17-17 17-17-17z" fill="none" stroke="#d1332e" stroke-width="4"/>
    <rect x="${x + 54}" y="124" width="32" height="18" rx="4" fill="#33415a"/>
    <path d="M${x + 70} 124C${x + 70} 60 ${x + 110} 70 ${x + 110} 0" fill="none" stroke="${color}" stroke-width="7"/>`;
}

function drawTowelStack(x: number, y: number, color: string): string {
  return [0, 1, 2, 3]
    .map((index) => `<rect x="${x}" y="${y - index * 21}" width="104" height="19" rx="9" fill="${color}"/>`)
    .join('');
}

export const CHEMICAL_DRUMS_SVG = drawScene(
  '#c5d3df',
  '#76879a',
  drawDrum(60, '#2f8fe8', 210) + drawDrum(250, '#ec5f9c', 150) + drawDrum(440, '#f2c037', 90),
);

export const TEST_WASH_SVG = drawScene(
  '#1d4470',
  '#12294a',
  `<path d="M50 380V50H590V380" fill="none" stroke="#4fe0e6" stroke-width="14" stroke-linejoin="round"/>
  <rect x="78" y="110" width="62" height="270" rx="30" fill="#2f8fe8"/>
  <rect x="500" y="110" width="62" height="270" rx="30" fill="#2f8fe8"/>
  <rect x="186" y="350" width="52" height="62" rx="12" fill="#0a1424"/>
  <rect x="402" y="350" width="52" height="62" rx="12" fill="#0a1424"/>
  <path d="M168 370V290q0-28 30-40l26-72q6-16 26-16h140q20 0 26 16l26 72q30 12 30 40v80z" fill="#e5484d"/>
  <path d="M222 248l22-64h152l22 64z" fill="#bfe4f7"/>
  <rect x="186" y="286" width="62" height="26" rx="13" fill="#fff6cf"/>
  <rect x="392" y="286" width="62" height="26" rx="13" fill="#fff6cf"/>
  <rect x="266" y="296" width="108" height="42" rx="10" fill="#28303f"/>
  <g fill="#fff" opacity=".85"><circle cx="250" cy="160" r="26"/><circle cx="292" cy="146" r="32"/>
  <circle cx="340" cy="156" r="24"/><circle cx="160" cy="240" r="20"/><circle cx="478" cy="220" r="24"/>
  <circle cx="420" cy="110" r="10"/><circle cx="200" cy="100" r="8"/></g>`,
);

export const TOWEL_CART_SVG = drawScene(
  '#d5e2ea',
  '#8494a5',
  `<ellipse cx="320" cy="428" rx="220" ry="14" opacity=".18"/>
  <path d="M130 90V396H510V90M130 240H510M130 372H510" fill="none" stroke="#44536b" stroke-width="12" stroke-linecap="round"/>
  <circle cx="160" cy="412" r="18" fill="#1b2536"/><circle cx="480" cy="412" r="18" fill="#1b2536"/>
  ${drawTowelStack(150, 213, '#2f8fe8')}${drawTowelStack(268, 213, '#2f8fe8')}${drawTowelStack(386, 213, '#f2c037')}
  ${drawTowelStack(150, 345, '#35b37e')}${drawTowelStack(268, 345, '#35b37e')}${drawTowelStack(386, 345, '#f2c037')}`,
);

export const BLOCKED_EYEWASH_SVG = drawScene(
  '#d9e0e6',
  '#7d8a99',
  `<rect x="250" y="36" width="140" height="100" rx="10" fill="#12824c"/>
  <path d="M320 56v60M290 86h60" stroke="#fff" stroke-width="20"/>
  <path d="M320 250V400" stroke="#8b97a6" stroke-width="20"/>
  <path d="M236 204h168q-8 60-84 60t-84-60z" fill="#f2c037"/>
  <path d="M296 204v-26M344 204v-26" stroke="#12824c" stroke-width="16" stroke-linecap="round"/>
  <rect x="140" y="290" width="190" height="140" fill="#c08a4e"/><rect x="220" y="290" width="30" height="54" fill="#e6c79a"/>
  <rect x="336" y="310" width="170" height="120" fill="#b07a40"/><rect x="406" y="310" width="30" height="48" fill="#e6c79a"/>
  <rect x="366" y="222" width="122" height="86" fill="#cf9a5c"/><rect x="414" y="222" width="26" height="38" fill="#e6c79a"/>`,
);
