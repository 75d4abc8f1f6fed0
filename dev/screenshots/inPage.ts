// These run inside the browser, so each must stand alone.

/** Browsers have no setting like a phone's larger text. */
export function scaleText(scale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(
    '[style*="font-size"]',
  )) {
    const { style, dataset } = element;
    if (
      dataset.scaledTo !== style.fontSize &&
      !style.fontFamily.includes('Icons') &&
      !element.closest('[role=tablist]')
    ) {
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      style.lineHeight &&= `${parseFloat(style.lineHeight) * scale}px`;
      dataset.scaledTo = style.fontSize;
    }
  }
}

/** How much taller the window must be for nothing to need scrolling. */
export function hiddenHeight(): number {
  const scrollers = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(
    0,
    ...scrollers.map(
      ({ scrollHeight, clientHeight }) => scrollHeight - clientHeight,
    ),
  );
}

/** Controls with no name or too small to tap, text cut off, and raw keys. */
export function findFlaws(): string[] {
  const flaws: string[] = [];
  for (const control of document.querySelectorAll<HTMLElement>(
    '[role=button], [role=radio], [role=switch], [role=tab], input, textarea',
  )) {
    const { width, height } = control.getBoundingClientRect();
    const name =
      control.ariaLabel ?? control.innerText.replace(/[^\p{L}\p{N} ]/gu, '');
    if (width === 0 || control.closest('[aria-hidden=true]')) {
      continue;
    }
    if (!name) {
      flaws.push(`No name: ${control.outerHTML.slice(0, 80)}`);
    }
    if (Math.round(Math.min(width, height)) < 48) {
      flaws.push(`Only ${Math.round(width)} by ${Math.round(height)}: ${name}`);
    }
  }
  for (const text of document.querySelectorAll<HTMLElement>('[dir]')) {
    if (
      text.clientWidth > 0 &&
      text.scrollWidth > text.clientWidth + 1 &&
      text.tagName !== 'INPUT'
    ) {
      flaws.push(`Cut off: ${text.innerText}`);
    }
  }
  const raw =
    document.body.innerText.match(
      /\{\{\w+\}\}|undefined|NaN|^[a-z]+(\.[a-zA-Z_]+)+$/gm,
    ) ?? [];
  return [...flaws, ...raw.map(text => `Raw text: ${text}`)];
}
