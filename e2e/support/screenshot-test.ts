import { test } from './demo-test';
import { captureScreen } from './screen-capture';
import { addMissingVariants, listVariantNames } from './screenshot-variants';

/**
 * Declares the screenshots of a feature, as `screenshots/<featureName>/<name>.png`. Each also checks for text that
 * overflows, is clipped or wraps inside a word, for console errors, and for serious accessibility problems. A shot has:
 * - `name`, and `route`: the route's pattern, such as `/tasks/[taskId]`.
 * - `member`: a demo person's key, or `(demo) => member`. Omit it for a signed-out phone.
 * - `url`: a string or `(demo, member) => string`, when it differs from `route`.
 * - `state`: `loading`, `error` or `offline`. `settings` changes the simulated phone.
 * - `act`: `(phone, demo) => Promise`, which runs before the capture.
 * - `language: 'es'` also uses a 320 pt screen. `height` shows a long screen whole.
 * - `hasLongText` appends long text to the names, titles and paragraphs of every API response.
 * - `hasDark`, `hasLargeText` (200%) and `hasOffline` each add an image from the same page load: `<name>-dark`,
 *   `<name>.large-text` and `<name>.offline-dark`.
 *
 * Each route gets the variants that its shots lack: `.spanish`, `.long`, `.large-text`, `.offline-dark`, and with a
 * `member`, `.loading` and `.error`. They derive from its first shot without `act`, `state`, `language` or
 * `hasLongText`. If it has none, they derive from its first shot without those options, which adds `.initial`.
 * `hasVariants: false` excludes a shot as the source, for a route that another feature covers. A sheet, a tab or a
 * later step gets no variants by itself: set `hasLargeText` on its shot, and repeat the shot with `hasLongText`.
 */
export function defineScreenshots(featureName, shots) {
  for (const shot of addMissingVariants(shots)) {
    const annotation = [
      { type: 'route', description: shot.route },
      { type: 'access', description: shot.member ? 'member' : 'public' },
      ...listVariantNames(shot).map((description) => ({ type: 'variant', description })),
    ];
    test(`${featureName}/${shot.name}`, { annotation }, ({ browser, previewUrl, demo }) =>
      captureScreen({ browser, previewUrl, demo }, `screenshots/${featureName}/${shot.name}`, shot),
    );
  }
}
