function drawScene(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#DCE4EE"/><rect y="90" width="800" height="36" fill="#0A5CE0"/>
    <path d="M0 200H800M0 270H800M130 126V340M330 126V340M530 126V340M730 126V340" stroke="#C5D0DE" stroke-width="3"/>
    <rect y="340" width="800" height="260" fill="#8D97A5"/>${content}
  </svg>`;
}

export const WET_FLOOR_SVG = drawScene(`
  <path d="M90 490q20-70 170-60t210 30 20 80-240 20-160-70z" fill="#B9E3F5"/>
  <g fill="#fff" fill-opacity=".8"><circle cx="200" cy="480" r="24"/><circle cx="238" cy="494" r="15"/>
    <circle cx="350" cy="510" r="20"/><circle cx="382" cy="492" r="11"/></g>
  <path d="M580 210h80l70 300h-60z" fill="#C99A12"/><path d="M540 210h90l40 320H480z" fill="#F8CB35"/>
  <path d="M580 320l52 96H526z" fill="none" stroke="#1B2330" stroke-width="9" stroke-linejoin="round"/>
  <path d="M579 354v28m0 16v1" stroke="#1B2330" stroke-width="9" stroke-linecap="round"/>`);

export const BENT_GATE_SVG = drawScene(`
  <ellipse cx="190" cy="520" rx="110" ry="16" opacity=".25"/>
  <rect x="130" y="250" width="120" height="270" rx="14" fill="#F29A2E"/>
  <path d="M190 300H470L690 450" fill="none" stroke="#fff" stroke-width="30"/>
  <path d="M190 300H470L690 450" fill="none" stroke="#D23030" stroke-width="30" stroke-dasharray="55"/>
  <circle cx="190" cy="300" r="28" fill="#2B3B55"/>`);
