// These run inside the page, so each is complete in itself.

/**
 * Draws every text at this scale, as a phone's text size does. The web build drops the limits that
 * a phone honours, so they are read from the React elements above each text.
 */
export function scaleText(scale: number) {
  for (const animation of document.getAnimations()) if (animation.id === 'text') animation.cancel();
  const limitOf = (element: Element) => {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  };
  const scaled = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const by = Math.min(scale, limitOf(element));
      const times = (size: string) => (size.endsWith('px') ? `${parseFloat(size) * by}px` : size);
      return { element, sizes: { fontSize: times(fontSize), lineHeight: times(lineHeight) } };
    },
  );
  // An animation overrides the styles without touching what React wrote.
  for (const { element, sizes } of scaled) element.animate(sizes, { id: 'text', fill: 'forwards' });
}

/** What is cut off, covered or too small to press, on the screen or its topmost sheet. */
export function layoutProblems() {
  const TARGET = 44;
  const SLACK = 1.5;
  const CONTROL = `button, a, input, textarea, ${['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`)}`;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', scrolled: 'scrollLeft' },
    { start: 'top', end: 'bottom', overflow: 'overflowY', scrolled: 'scrollTop' },
  ] as const;

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]') &&
    element.getBoundingClientRect().width > 1;

  function isCutOff(element: Element, { start, end, overflow, scrolled }: (typeof AXES)[number]) {
    let box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const frame = parent.getBoundingClientRect();
      const style = getComputedStyle(parent)[overflow];
      if (style === 'auto' || style === 'scroll') {
        const scrollsBackwards = getComputedStyle(parent).flexDirection === 'column-reverse';
        if (!scrollsBackwards && box[start] + parent[scrolled] < frame[start] - SLACK) return true;
        // A window lower than two controls is no way to read what scrolls through it.
        if (frame[end] - frame[start] < Math.min(2 * TARGET, parent.scrollHeight) - SLACK)
          return true;
        box = frame;
      } else if (style !== 'visible' || parent.matches(`html, ${CONTROL}`)) {
        if (box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK) return true;
      }
    }
    return false;
  }

  function isCovered(element: Element) {
    return (['center', 'start', 'end'] as const).every((block) => {
      element.scrollIntoView({ block, inline: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      const above = document.elementFromPoint(x + width / 2, y + height / 2);
      if (element.matches(CONTROL)) return !element.contains(above);
      const other = above?.closest('[dir=auto], [role=navigation]');
      return Boolean(other && !other.contains(element) && !element.contains(other));
    });
  }

  function problemOf(element: HTMLElement) {
    if (AXES.some((axis) => isCutOff(element, axis))) return 'cut off';
    const shortest = Math.min(element.offsetWidth, element.offsetHeight);
    if (element.matches(CONTROL) && shortest < TARGET) return `only ${shortest} points`;
    const canBePressed = getComputedStyle(element).pointerEvents !== 'none';
    return canBePressed && isCovered(element) ? 'covered' : undefined;
  }

  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const positions = [...scope.querySelectorAll('div')].map(
    (div) => [div, div.scrollLeft, div.scrollTop] as const,
  );
  const problems = [...scope.querySelectorAll<HTMLElement>(`[dir=auto], ${CONTROL}`)]
    .filter(isShown)
    .flatMap((element) => {
      const problem = problemOf(element);
      return problem ? `${problem}: ${(element.ariaLabel ?? element.innerText).slice(0, 60)}` : [];
    });
  for (const [div, left, top] of positions)
    Object.assign(div, { scrollLeft: left, scrollTop: top });
  if (document.documentElement.scrollWidth > innerWidth) problems.push('the page scrolls sideways');
  return [...new Set(problems)];
}
