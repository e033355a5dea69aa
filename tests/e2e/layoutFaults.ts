/** Runs in the page. Lists text that is cut off or overlaps other text, and controls under 44 points. */
export function layoutFaults() {
  const isLive = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[inert], [role=status]');
  const scrollerOf = (element) => {
    while (element && !/auto|scroll/.test(getComputedStyle(element).overflowY))
      element = element.parentElement;
    return element;
  };
  const faults = [];

  const lines = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!/[\w—]/.test(node.data) || !isLive(element) || element.tagName === 'TEXTAREA') continue;
    const range = document.createRange();
    range.setStart(node, node.data.search(/\S/));
    range.setEnd(node, node.data.trimEnd().length);
    const frame = element
      .closest(
        '[role=button], [role=radio], [role=tab], [role=dialog], [data-testid$=-pane], [role=main], body',
      )
      .getBoundingClientRect();
    const scroller = scrollerOf(element);
    // A long name in a header, or a long note in a row, is shortened on purpose.
    const isClamped = getComputedStyle(element).webkitLineClamp !== 'none';
    for (const box of range.getClientRects()) {
      if (isClamped && box.bottom > element.getBoundingClientRect().bottom + 2) continue;
      const spillsSideways =
        box.left < Math.max(0, frame.left) - 1 ||
        box.left + Math.min(box.width, element.getBoundingClientRect().width + 4) >
          Math.min(innerWidth, frame.right) + 4;
      if (spillsSideways || (!scroller && (box.top < 0 || box.bottom > innerHeight + 1)))
        faults.push(`cut off: ${node.data}`);
      lines.push({ node, box, scroller });
    }
  }

  for (const [place, a] of lines.entries()) {
    for (const b of lines.slice(place + 1)) {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.node !== b.node && a.scroller === b.scroller && across > 1 && down > 4)
        faults.push(`overlap: ${a.node.data} / ${b.node.data}`);
    }
  }

  const controls = document.querySelectorAll(
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=menuitem]',
  );
  for (const control of [...controls].filter(isLive)) {
    const { right, left } = control.getBoundingClientRect();
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`small target: ${control.ariaLabel}`);
    if (left < -1 || right > innerWidth + 1) faults.push(`off screen: ${control.ariaLabel}`);
    if (!control.ariaLabel) faults.push(`no label: ${control.textContent}`);
  }
  return [...new Set(faults)];
}
