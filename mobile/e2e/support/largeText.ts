// No layout has room for a wider word between the gutters and a card's padding or a row's chevron.
const MAX_WORD_WIDTH_RATIO = 0.75;

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'checkbox', 'link', 'radio', 'tab'].map((role) => `[role="${role}"]`),
].join();

export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => window.jangwa.setFontScale(scale), fontScale);
}

/** Matches in the top sheet or, without one, the top screen. */
function findInTopLayer(page, selector) {
  const accessibleSelector = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';
  return page
    .locator(`#root, [role="dialog"]${accessibleSelector}`)
    .last()
    .locator(`:is(${selector})${accessibleSelector}`);
}

/** Runs in the page. */
function collectSplitWords(elements, maxWidthRatio) {
  const textNodes = elements
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    // A web or e-mail address may break anywhere, and a word at its soft hyphen.
    .filter((node) => !/example\.com|\u00ad/.test(node.data));

  return textNodes.flatMap((node) =>
    // Only Latin words and amounts: Thai, Chinese and Japanese lines break without a space.
    [...node.data.matchAll(/\p{Script=Latin}+|\d[\d.,:]*/gu)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const fragments = [...range.getClientRects()];
      const lineCount = new Set(fragments.map(({ top }) => top)).size;
      const wordWidth = fragments.reduce((sum, { width }) => sum + width, 0);
      const isAvoidable = wordWidth <= window.innerWidth * maxWidthRatio;
      return lineCount > 1 && isAvoidable ? [`"${word}" in "${node.data}"`] : [];
    }),
  );
}

/** Runs in the page. */
function collectUnreachableControls(controls) {
  function getCenter(element) {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  }

  // `scrollIntoView` would also move containers that a finger cannot scroll.
  function scrollToCenter(control) {
    for (let parent = control.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, transform } = getComputedStyle(parent);
      // -1 in an inverted list.
      const scaleY = new DOMMatrix(transform).d;
      if (overflowX === 'auto') parent.scrollLeft += getCenter(control).x - getCenter(parent).x;
      if (overflowY === 'auto') {
        parent.scrollTop += scaleY * (getCenter(control).y - getCenter(parent).y);
      }
    }
  }

  function isReachable(control) {
    // Dragging the map uncovers any marker.
    if (control.dataset.testid === 'map-marker') return true;
    scrollToCenter(control);
    const { x, y } = getCenter(control);
    return control.contains(document.elementFromPoint(x, y));
  }

  return controls
    .filter((control) => getComputedStyle(control).pointerEvents !== 'none')
    .filter((control) => !isReachable(control))
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Lists the words that break across lines although the window is wide enough for them. */
export function listSplitWords(page) {
  return findInTopLayer(page, '*').evaluateAll(collectSplitWords, MAX_WORD_WIDTH_RATIO);
}

/** Lists the controls whose centre stays covered or off screen at every scroll position. */
export function listUnreachableControls(page) {
  return findInTopLayer(page, CONTROL_SELECTOR).evaluateAll(collectUnreachableControls);
}
