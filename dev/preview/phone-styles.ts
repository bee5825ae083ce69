/** Gives the page a phone's safe areas, and removes the browser's focus ring and scroll bars. */
export function applyPhoneStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    div[style*="safe-area-inset"] { padding: 47px 0 24px !important; }
    @media (max-height: 700px) { div[style*="safe-area-inset"] { padding: 20px 0 0 !important; } }
    input, textarea, [tabindex] { outline: none; }
    * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }`;
  document.head.append(style);
}
