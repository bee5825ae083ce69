export type DemoDamage = 'door' | 'mirror' | 'bumper' | 'wheel';

const WIDTH = 800;
const HEIGHT = 600;
const CLOSE_UP_ZOOM = 3.4;

const DAMAGE_CENTERS: Record<DemoDamage, { x: number; y: number }> = {
  door: { x: 345, y: 368 },
  mirror: { x: 292, y: 308 },
  bumper: { x: 680, y: 385 },
  wheel: { x: 190, y: 425 },
};

function drawWheel(x: number): string {
  const spokes = [0, 72, 144, 216, 288].map(
    (angle) => `<rect x="-5" y="-33" width="10" height="30" rx="3" fill="#D5DCE5" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${x} 430)">
    <path d="M-66 4A66 66 0 1 1 66 4Z" fill="#10151D"/><circle r="54" fill="#232A35"/>
    <circle r="36" fill="#4A5566" stroke="#D5DCE5" stroke-width="5"/>${spokes.join('')}<circle r="8" fill="#97A3B4"/>
  </g>`;
}

function drawScratches({ x, y }: { x: number; y: number }): string {
  return `<path transform="translate(${x} ${y})" fill="none" stroke="#FFF7E8" stroke-width="1.8" stroke-linecap="round"
    d="M-30 -6q26 -6 58 2M-22 1q20 -4 54 3M-28 8q16 -2 36 2"/>`;
}

/** Draws a sedan at the exit of a wash, as a wide shot or as a close-up of `damage`. */
export function drawDamagedCar(paint: string, damage: DemoDamage, shot: 'wide' | 'close'): string {
  const center = DAMAGE_CENTERS[damage];
  const [viewWidth, viewHeight] = [WIDTH / CLOSE_UP_ZOOM, HEIGHT / CLOSE_UP_ZOOM];
  const viewBox =
    shot === 'wide'
      ? `0 0 ${WIDTH} ${HEIGHT}`
      : `${center.x - viewWidth / 2} ${center.y - viewHeight / 2} ${viewWidth} ${viewHeight}`;
  const body =
    'M62 412Q54 362 88 348Q150 324 240 316Q310 244 372 236L500 236Q560 244 630 306Q700 310 728 326Q746 370 738 412Q734 434 712 434L86 434Q64 432 62 412Z';

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="${viewBox}">
    <linearGradient id="gloss" x2="0" y2="1">
      <stop stop-color="#fff" stop-opacity=".4"/><stop offset=".5" stop-color="#fff" stop-opacity=".05"/>
      <stop offset="1" stop-opacity=".35"/>
    </linearGradient>
    <rect width="800" height="600" fill="#BFE0F7"/><rect y="100" width="800" height="320" fill="#E8ECF1"/>
    <rect y="86" width="800" height="44" fill="#0A5CE0"/><rect x="560" y="160" width="240" height="260" fill="#2B3B55"/>
    <rect x="600" y="172" width="52" height="240" rx="24" fill="#2FA9D8"/>
    <rect x="730" y="172" width="52" height="240" rx="24" fill="#2FA9D8"/>
    <path d="M50 170h110v90H50zM180 170h110v90H180z" fill="#9CC3E0" stroke="#7C8BA1" stroke-width="4"/>
    <rect y="410" width="800" height="190" fill="#8D97A5"/><path d="M0 548H800" stroke="#F5C542" stroke-width="9"/>
    <ellipse cx="400" cy="482" rx="350" ry="20" opacity=".3"/>
    <path d="${body}" fill="${paint}"/><path d="${body}" fill="url(#gloss)"/>
    <path d="M272 316Q322 256 376 250H420V314ZM432 250H496Q540 256 586 310L432 314Z" fill="#22354D"/>
    <path d="M258 322Q250 380 268 424H520Q530 360 584 318M426 318V424" fill="none" stroke="#000" stroke-opacity=".4" stroke-width="2"/>
    <path d="M382 340h28M530 336h28" stroke="#000" stroke-opacity=".4" stroke-width="7" stroke-linecap="round"/>
    <path d="M72 364Q90 348 132 342Q120 366 72 374Z" fill="#FFF6D6"/><path d="M690 332L731 336L736 358L700 354Z" fill="#E23B3B"/>
    <rect x="274" y="296" width="38" height="24" rx="10" fill="#1B2330" transform="rotate(${damage === 'mirror' ? 40 : 0} 278 318)"/>
    ${drawWheel(190)}${drawWheel(600)}${drawScratches(center)}
  </svg>`;
}
