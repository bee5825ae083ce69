function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 400 400">${content}</svg>`;
}

function drawClothStrips(centerX: number): string {
  return Array.from({ length: 15 }, (_, index) => {
    const y = 96 + index * 14;
    const halfWidth = 74 + Math.sin(index * 0.9) * 9;
    const color = index % 5 === 2 ? '#e23b3b' : index % 2 === 0 ? '#1667d9' : '#2f86f0';
    return `<path d="M${centerX - halfWidth} ${y + 16} Q${centerX} ${y - 16} ${centerX + halfWidth} ${y + 16}"
      stroke="${color}" stroke-width="17" stroke-linecap="round" fill="none"/>`;
  })
    .reverse()
    .join('');
}

export const WRAP_BRUSH_SVG = wrapSvg(`
  <rect width="400" height="400" fill="#c9d8e6"/>
  <path d="M0 80H400M0 160H400M0 240H400M70 0V320M330 0V320" stroke="#b3c5d7" stroke-width="3"/>
  <rect y="320" width="400" height="80" fill="#6d7c8c"/>
  <path d="M0 372H400" stroke="#f2c230" stroke-width="10"/>
  <rect y="14" width="400" height="24" fill="#8896a6"/>
  <rect x="193" y="70" width="14" height="256" fill="#55616f"/>
  ${drawClothStrips(200)}
  <rect x="168" y="32" width="64" height="48" rx="8" fill="#27313d"/>
  <path d="M232 48C290 44 300 20 360 26M232 64C300 70 320 44 400 50" stroke="#11161c" stroke-width="7" fill="none"/>
  <ellipse cx="216" cy="346" rx="58" ry="11" fill="#4a3212"/>
  <ellipse cx="204" cy="343" rx="22" ry="3" fill="#b98427"/>`);

export const LEAKING_FITTING_SVG = wrapSvg(`
  <rect width="400" height="400" fill="#9fb2c4"/>
  <path d="M0 330Q120 290 230 340T400 320V400H0Z" fill="#2f86f0"/>
  <path d="M0 366Q120 330 230 374T400 356V400H0Z" fill="#1667d9"/>
  <rect x="-20" y="50" width="170" height="210" rx="22" fill="#27313d"/>
  <path d="M0 92H128M0 122H128M0 152H128M0 182H128M0 212H128" stroke="#3b4757" stroke-width="9"/>
  <path d="M260 150C330 150 350 110 420 96" stroke="#11161c" stroke-width="42" fill="none"/>
  <rect x="150" y="128" width="120" height="44" fill="#b9c2cc"/>
  <rect x="172" y="112" width="50" height="76" rx="6" fill="#d9b24c"/>
  <path d="M172 136H222M172 164H222" stroke="#a98524" stroke-width="3"/>
  <rect x="240" y="122" width="40" height="56" rx="5" fill="#dfe5eb"/>
  <path d="M180 186H216Q204 198 202 214Q198 222 194 214Q192 198 180 186Z" fill="#8a5a12"/>
  <path d="M198 236Q216 266 198 274Q180 266 198 236ZM198 290Q210 310 198 316Q186 310 198 290Z" fill="#a66d16"/>`);

export const DETAILED_CAR_SVG = wrapSvg(`
  <rect width="400" height="400" fill="#bfe3fb"/>
  <circle cx="330" cy="70" r="34" fill="#ffe08a"/>
  <rect y="270" width="400" height="130" fill="#7c8898"/>
  <ellipse cx="200" cy="304" rx="178" ry="14" fill="#556070"/>
  <path d="M26 274V232Q28 212 60 208L98 202L138 152Q146 142 162 142H280Q296 142 306 156L338 204Q376 210 376 240V274Z"
    fill="#c62833"/>
  <path d="M118 202L150 160H212V202ZM224 160H288L316 202H224Z" fill="#d8efff"/>
  <path d="M50 226H352" stroke="#f27b82" stroke-width="5" stroke-linecap="round"/>
  <path d="M218 208V266" stroke="#8f1a23" stroke-width="3"/>
  <g fill="#1b2129"><circle cx="104" cy="274" r="34"/><circle cx="300" cy="274" r="34"/></g>
  <g fill="#dfe5eb"><circle cx="104" cy="274" r="18"/><circle cx="300" cy="274" r="18"/></g>
  <path d="M84 150l6 16 16 6-16 6-6 16-6-16-16-6 16-6ZM250 100l4 12 12 4-12 4-4 12-4-12-12-4 12-4Z" fill="#fff"/>`);
