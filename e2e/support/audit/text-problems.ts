/** Runs in the page, so it cannot use anything outside its own body. */
export function findTextProblems(elements: HTMLElement[]): string[] {
  const HORIZONTAL_TOLERANCE_PX = 1.5;
  const ROUNDING_TOLERANCE_PX = 0.05;
  /** A glyph box is taller than a tight line by up to this fraction of the font size. */
  const VERTICAL_TOLERANCE_RATIO = 0.2;
  /** A word wider than this fraction of the window may break across lines. */
  const MAX_UNBROKEN_WORD_RATIO = 0.65;
  const TRANSPARENT = 'rgba(0, 0, 0, 0)';
  const AXES = {
    overflowX: ['left', 'right'],
    overflowY: ['top', 'bottom'],
  } as const;

  /** One rectangle per line of each word. A line's trailing space may hang outside its element. */
  function getWordRects(textNode: Text): DOMRect[][] {
    const words = [...textNode.data.matchAll(/[^\s\-–/]+/g)];
    return words.map(({0: word, index}) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return [...range.getClientRects()];
    });
  }

  function isNeedlesslyBroken(wordRects: DOMRect[]): boolean {
    const wordWidth = wordRects.reduce((sum, {width}) => sum + width, 0);
    return (
      new Set(wordRects.map(({top}) => top)).size > 1 &&
      wordWidth < window.innerWidth * MAX_UNBROKEN_WORD_RATIO
    );
  }

  /** Compares `rects` with each clipping or filled ancestor, up to one that scrolls along `axis`. */
  function isOverflowing(
    element: HTMLElement | null,
    rects: DOMRect[],
    axis: keyof typeof AXES,
    tolerancePx: number,
  ): boolean {
    if (element === null) {
      return false;
    }
    const {[axis]: overflow, backgroundColor} = getComputedStyle(element);
    if (overflow === 'auto' || overflow === 'scroll') {
      return false;
    }
    const [start, end] = AXES[axis];
    const bounds = element.getBoundingClientRect();
    const hasEdge = overflow !== 'visible' || backgroundColor !== TRANSPARENT;
    const isOutside = rects.some(
      rect =>
        rect[start] < bounds[start] - tolerancePx ||
        rect[end] > bounds[end] + tolerancePx,
    );
    return (
      (hasEdge && isOutside) ||
      isOverflowing(element.parentElement, rects, axis, tolerancePx)
    );
  }

  function findTextProblem(element: HTMLElement): string | null {
    const rectsByWord = [...element.childNodes]
      .filter(node => node instanceof Text)
      .flatMap(getWordRects);
    const rects = rectsByWord.flat();
    if (rects.length === 0) {
      return null;
    }
    const {fontSize, textOverflow} = getComputedStyle(element);
    // An ellipsis replaces several letters after the smallest overflow.
    const horizontalTolerancePx =
      textOverflow === 'ellipsis'
        ? ROUNDING_TOLERANCE_PX
        : HORIZONTAL_TOLERANCE_PX;
    const verticalTolerancePx = parseFloat(fontSize) * VERTICAL_TOLERANCE_RATIO;
    if (
      isOverflowing(element, rects, 'overflowX', horizontalTolerancePx) ||
      isOverflowing(element, rects, 'overflowY', verticalTolerancePx)
    ) {
      return `Clipped or overflowing text: "${element.textContent}"`;
    }
    return rectsByWord.some(isNeedlesslyBroken)
      ? `Word broken across lines: "${element.textContent}"`
      : null;
  }

  function findInputProblem(input: HTMLInputElement): string | null {
    const style = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.font = `${style.fontSize} ${style.fontFamily}`;
    const availableWidth =
      input.clientWidth -
      parseFloat(style.paddingLeft) -
      parseFloat(style.paddingRight);
    return input.value === '' &&
      context.measureText(input.placeholder).width > availableWidth
      ? `Clipped placeholder: "${input.placeholder}"`
      : null;
  }

  return elements
    .map(element =>
      element instanceof HTMLInputElement
        ? findInputProblem(element)
        : findTextProblem(element),
    )
    .filter(problem => problem !== null);
}
