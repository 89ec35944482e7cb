/**
 * Runs in the page under `LAG=1`, to bring out races in the tests: replies come late, and so does the next screen.
 * A gesture that lands on a screen which an earlier tap is about to leave is logged as an error.
 */
export function addLag() {
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  const { fetch, requestAnimationFrame } = window;
  window.fetch = (...request) => pause(200).then(() => fetch(...request));
  // The app opens a screen only after the next paint.
  window.requestAnimationFrame = (draw) => requestAnimationFrame((time) => setTimeout(draw, 150, time));

  const gestures = [];
  let replays = Promise.resolve();
  async function replay(target, earlier) {
    const [address, tooSoon] = [location.href, gestures.slice(earlier)];
    target.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
    if (tooSoon.length === 0) return;
    await pause(300);
    if (location.href === address) return;
    for (const element of tooSoon.filter((each) => !each.checkVisibility())) {
      console.error(`Used while leaving ${address}: ${element.ariaLabel ?? element.textContent}`);
    }
  }

  addEventListener('input', ({ target }) => gestures.push(target), true);
  addEventListener(
    'click',
    (event) => {
      if (!event.isTrusted) return;
      const earlier = gestures.push(event.target);
      const target = event.target.closest('#root a[href^="/"], [aria-label=Back]');
      if (!target) return;
      event.preventDefault();
      event.stopImmediatePropagation();
      replays = Promise.all([replays, pause(300)]).then(() => replay(target, earlier));
    },
    true,
  );
}
