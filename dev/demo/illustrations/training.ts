const FONT = 'font-family="Inter, Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle"';

function createScene(background: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 600 400">
    <rect width="600" height="400" fill="${background}"/>${content}</svg>`;
}

function drawBubbles(): string {
  return `<g fill="#fff" fill-opacity=".1" stroke="#fff" stroke-opacity=".25" stroke-width="2">
    <circle cx="560" cy="30" r="90"/><circle cx="50" cy="70" r="26"/><circle cx="100" cy="30" r="12"/></g>`;
}

function drawHazardDiamond(x: number, y: number, symbol: string): string {
  return `<g transform="translate(${x} ${y})">
    <rect x="-42" y="-42" width="84" height="84" rx="6" transform="rotate(45)" fill="#fff" stroke="#D9252E" stroke-width="9"/>
    ${symbol}</g>`;
}

export const CONVEYOR_SVG = createScene(
  '#0A5CE0',
  `${drawBubbles()}
  <path d="M150 330V120a40 40 0 0 1 40-40h220a40 40 0 0 1 40 40v210" fill="#0B2350" stroke="#4FE0E6" stroke-width="12"/>
  <rect y="320" width="600" height="80" fill="#33445F"/>
  <path d="M352 320h44l44 80h-70z" fill="#141E2F" stroke="#FFC83D" stroke-width="6"/>
  <rect x="206" y="280" width="38" height="50" rx="10" fill="#0A111D"/>
  <rect x="356" y="280" width="38" height="50" rx="10" fill="#0A111D"/>
  <path d="M218 222l20-56q5-12 18-12h88q13 0 18 12l20 56z" fill="#F1F5FB"/>
  <path d="M234 216l16-46h100l16 46z" fill="#74ABFF"/>
  <rect x="184" y="204" width="28" height="16" rx="7" fill="#F1F5FB"/>
  <rect x="388" y="204" width="28" height="16" rx="7" fill="#F1F5FB"/>
  <rect x="198" y="216" width="204" height="86" rx="24" fill="#fff"/>
  <rect x="212" y="238" width="42" height="18" rx="9" fill="#FFC83D"/>
  <rect x="346" y="238" width="42" height="18" rx="9" fill="#FFC83D"/>
  <rect x="264" y="264" width="72" height="20" rx="8" fill="#33445F"/>
  <path d="M398 388l-10-34m-16 20l16-22 24 14" fill="none" stroke="#4FE0E6" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`,
);

export const LOCKOUT_SVG = createScene(
  '#33445F',
  `${drawBubbles()}
  <rect x="190" y="0" width="22" height="60" fill="#9DACC4"/>
  <rect x="130" y="50" width="230" height="300" rx="18" fill="#D5DCE8"/>
  <rect x="160" y="78" width="170" height="170" rx="14" fill="#FFC83D"/>
  <circle cx="245" cy="163" r="58" fill="#C0262D"/>
  <rect x="180" y="148" width="150" height="30" rx="14" fill="#8E171D"/>
  <text x="245" y="102" font-size="18" fill="#0B1B33" ${FONT}>OFF</text>
  <path d="M316 166q60 0 104 40" fill="none" stroke="#fff" stroke-width="3"/>
  <path d="M288 236v-48a24 24 0 0 1 48 0v48" fill="none" stroke="#F1F5FB" stroke-width="11"/>
  <rect x="272" y="226" width="80" height="88" rx="14" fill="#E5383F"/>
  <circle cx="312" cy="262" r="9" fill="#5A0D11"/><rect x="308" y="264" width="8" height="24" rx="3" fill="#5A0D11"/>
  <g transform="rotate(-8 430 200)"><path d="M396 190h68l20 22v140H376V212z" fill="#fff"/>
    <circle cx="426" cy="206" r="6" fill="#33445F"/><rect x="384" y="226" width="92" height="34" rx="17" fill="#C0262D"/>
    <text x="430" y="249" font-size="16" fill="#fff" ${FONT}>DANGER</text>
    <text x="430" y="292" font-size="17" fill="#0B1B33" ${FONT}>DO NOT</text>
    <text x="430" y="316" font-size="17" fill="#0B1B33" ${FONT}>OPERATE</text></g>`,
);

export const CHEMICAL_SVG = createScene(
  '#0A7549',
  `${drawBubbles()}
  <rect y="336" width="600" height="64" fill="#075636"/>
  <rect x="196" y="62" width="46" height="34" rx="6" fill="#C0262D"/>
  <path d="M186 92h150q40 0 40 44v192q0 18-18 18H186q-18 0-18-18V110q0-18 18-18z" fill="#F1F5FB"/>
  <rect x="276" y="110" width="76" height="22" rx="11" fill="#0A7549"/>
  <rect x="186" y="152" width="172" height="174" rx="10" fill="#E1E7F0"/>
  ${drawHazardDiamond(272, 224, '<rect x="-7" y="-32" width="14" height="42" rx="7"/><circle cy="26" r="8"/>')}
  <text x="272" y="314" font-size="17" fill="#0B1B33" ${FONT}>WHEEL CLEANER</text>
  <path d="M392 312h140" stroke="#0B2350" stroke-width="14" stroke-linecap="round"/>
  <path d="M420 280h84q18 0 18 20v22q0 20-20 20h-20q-10 0-20-18-10 18-20 18h-20q-20 0-20-20v-22q0-20 18-20z" fill="#BDF3F5" stroke="#fff" stroke-width="7"/>
  <path d="M84 344v-58l-24-38q-4-12 8-12l20 22v-62q8-10 15 0v-10q8-10 16 0v8q8-9 15 0v12q8-8 14 2v78l-6 12v58z" fill="#FFC83D"/>`,
);

export const MIRROR_SVG = createScene(
  '#8F5200',
  `${drawBubbles()}
  <path d="M0 400V210l130-150h470v340z" fill="#C0262D"/><path d="M46 206L146 86h454v120z" fill="#BFDBFF"/>
  <path d="M380 86v314" stroke="#7E1419" stroke-width="10"/><rect x="290" y="252" width="64" height="14" rx="7" fill="#7E1419"/>
  <path d="M120 210l30-20" stroke="#141E2F" stroke-width="18" stroke-linecap="round"/>
  <rect x="140" y="140" width="124" height="76" rx="30" fill="#141E2F"/><rect x="152" y="151" width="100" height="54" rx="22" fill="#E4EEFF"/>
  <path d="M186 152l14 24-12 28m12-28l34-10m-34 10l26 26" fill="none" stroke="#52627A" stroke-width="2.5"/>
  <path d="M96 140v-36h36m144 0h36v36m0 84v36h-36m-144 0H96v-36" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`,
);
