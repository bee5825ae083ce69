/**
 * Gives the page a phone's safe areas, line breaking and growing text inputs, and removes the browser's focus ring and scroll bars. It also
 * restores the `thumbColor` of an enabled `Switch`, which react-native-web replaces with teal.
 */
export function applyPhoneStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    div[style*="safe-area-inset"] { padding: 47px 0 24px !important; }
    @media (max-height: 700px) { div[style*="safe-area-inset"] { padding: 20px 0 0 !important; } }
    [dir="auto"] { overflow-wrap: anywhere !important; }
    div[style*="background-color: rgb(0, 150, 136)"] { background-color: white !important; }
    textarea { field-sizing: content; }
    input, textarea, [tabindex] { outline: none; }
    * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }`;
  document.head.append(style);
}
