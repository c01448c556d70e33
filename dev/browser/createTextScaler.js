import { Dimensions } from 'react-native';

const TEXT_SELECTOR = 'div[dir="auto"], h1[dir], input, textarea';

const SCALED_TEXT_STYLE = `
  [data-is-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height, normal) !important;
  }`;

// react-native-web drops these props, so they are read from the component above the element.
function getMaxScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey]?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleElement(element, fontScale) {
  const scale = Math.min(fontScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.setProperty('--scaled-font-size', `${parseFloat(fontSize) * scale}px`);
  if (lineHeight !== 'normal') {
    element.style.setProperty('--scaled-line-height', `${parseFloat(lineHeight) * scale}px`);
  }
  element.dataset.isScaled = '';
}

/** Returns `setFontScale(scale)`, which imitates the phone's text size setting. */
export function createTextScaler() {
  let fontScale = 1;
  const style = Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_STYLE });
  document.head.append(style);

  function scaleNewElements() {
    for (const element of document.querySelectorAll(
      `:is(${TEXT_SELECTOR}):not([data-is-scaled])`,
    )) {
      scaleElement(element, fontScale);
    }
  }

  // This listener precedes those of the app, which then read the changed value.
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));
  const observer = new MutationObserver(scaleNewElements);

  return function setFontScale(scale) {
    fontScale = scale;
    observer.disconnect();
    for (const element of document.querySelectorAll('[data-is-scaled]')) {
      delete element.dataset.isScaled;
    }
    if (scale !== 1) {
      scaleNewElements();
      observer.observe(document.body, { childList: true, subtree: true });
    }
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
