// A phone draws no focus outline, and its scroll bars take no width. Other controls keep the
// outline for keyboard users. A multiline input grows with its text. A covered screen keeps its
// layout, as on the native stack; at zero size a FlashList would lose its scroll position.
// A switch that is on keeps its thumb colour.
const PAGE_STYLE = `
  input:focus, textarea:focus, select:focus { outline: none; }
  textarea { field-sizing: content; }
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  div:has(+ input[role='switch']) { background-color: white !important; }
  * { scrollbar-width: none; }`;

export function adaptPage() {
  const style = document.createElement('style');
  style.textContent = PAGE_STYLE;
  // Without an icon link the browser requests /favicon.ico and logs its absence.
  const iconLink = Object.assign(document.createElement('link'), { rel: 'icon', href: 'data:,' });
  document.head.append(style, iconLink);

  // react-native-web's TextInput lacks this method of the phone's TextInput.
  HTMLTextAreaElement.prototype.setSelection = HTMLTextAreaElement.prototype.setSelectionRange;
}
