import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/assets';
const HERO_COLOR = '#0B2350';
const ACCENT_COLOR = '#4FE0E6';

// A water drop with a highlight and three bubbles, centred in a 100-unit square.
function drawMark(color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-52 -50)" fill="none" stroke="${color}" stroke-linecap="round">
    <path fill="${color}" stroke="none" fill-rule="evenodd" d="M46 14C55 29 71 41 71 61A25 25 0 0 1 21 61C21 41 37 29 46 14Z
      M29 61A17 17 0 0 0 46 78A2.6 2.6 0 0 0 46 72.8A11.8 11.8 0 0 1 34.2 61A2.6 2.6 0 0 0 29 61Z"/>
    <circle cx="75" cy="29" r="8" stroke-width="3.4"/><circle cx="62" cy="16" r="3.2" stroke-width="2.6"/><circle cx="81" cy="46" r="2.6" stroke-width="2.4"/>
  </g>`;
}

const BACKGROUND = `<rect width="100" height="100" fill="${HERO_COLOR}"/>
  <g fill="${ACCENT_COLOR}" fill-opacity="0.08"><circle cx="96" cy="98" r="30"/><circle cx="6" cy="8" r="18"/></g>`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, content: BACKGROUND + drawMark(ACCENT_COLOR, 0.85), isOpaque: true },
  // Android masks all but the central two thirds of an adaptive icon.
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(ACCENT_COLOR, 0.6) },
  { fileName: 'monochrome-icon.png', size: 1024, content: drawMark('#FFFFFF', 0.6) },
  { fileName: 'splash-icon.png', size: 512, content: drawMark(ACCENT_COLOR, 1.1) },
  { fileName: 'notification-icon.png', size: 96, content: drawMark('#FFFFFF', 1.2) },
];

for (const { fileName, size, content, isOpaque } of ICONS) {
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`,
    ),
  );
  await (isOpaque ? image.removeAlpha() : image).toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}
