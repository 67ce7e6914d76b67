/**
 * Runs in the page. Playwright clicks faster than a person, so the app would take two clicks at one
 * position for a double tap. This stamps them a second apart, and those of `dblclick` 150 ms apart.
 */
export function installClickTimes() {
  let timeStamp = 0;

  function stampClick(event) {
    timeStamp += event.detail > 1 ? 150 : 1000;
    Object.defineProperty(event, 'timeStamp', { value: timeStamp });
  }

  window.addEventListener('click', stampClick, { capture: true });
}
