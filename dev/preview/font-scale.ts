import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const SCALED_ATTRIBUTE = 'data-scaled-text';
const SHRINK_STEP = 0.05;
const DEFAULT_MINIMUM_FONT_SCALE = 0.5;

let currentFontScale = 1;

/** Returns the props of the `Text` or `TextInput` that rendered `element`. react-native-web omits them from the DOM. */
function getTextProps(element: HTMLElement): TextProps {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber = hostFiber as Fiber | null | undefined;
  for (let depth = 0; fiber && depth < 5; depth++, fiber = fiber.return) {
    const props = fiber.memoizedProps ?? {};
    if ('maxFontSizeMultiplier' in props || 'allowFontScaling' in props) return props;
  }
  return {};
}

function scaleText(element: HTMLElement): void {
  const props = getTextProps(element);
  element.removeAttribute(SCALED_ATTRIBUTE);
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(currentFontScale, props.maxFontSizeMultiplier || Infinity);
  const setFontSize = (ratio: number): void =>
    element.style.setProperty('--font-size', `${parseFloat(fontSize) * scale * ratio}px`);

  setFontSize(1);
  element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`);
  element.setAttribute(SCALED_ATTRIBUTE, '');
  if (!props.adjustsFontSizeToFit) return;

  const minimumRatio = props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE;
  for (let ratio = 1; ratio > minimumRatio && element.scrollWidth > element.clientWidth; ratio -= SHRINK_STEP) {
    setFontSize(ratio - SHRINK_STEP);
  }
}

/**
 * Approximates the phone's text size setting, which react-native-web ignores: `useWindowDimensions` reports
 * `fontScale`, and the mounted text follows `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
async function applyFontScale(fontScale: number): Promise<void> {
  if (fontScale !== currentFontScale) {
    currentFontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }
  document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea').forEach(scaleText);
}

/** Exposes `window.applyFontScale` to the browser tests. It must run before the app subscribes to `Dimensions`. */
export function installFontScale(): void {
  const style = document.createElement('style');
  style.textContent = `[${SCALED_ATTRIBUTE}] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }
  [${SCALED_ATTRIBUTE}] * {
    font-size: inherit !important;
    line-height: inherit !important;
  }`;
  document.head.append(style);
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale: currentFontScale }));
  Object.assign(window, { applyFontScale });
}
