/** Runs in the page, so it cannot use anything outside its own body. */
export function findControlProblems(
  controls: HTMLElement[],
  minTargetSize: number,
): string[] {
  return controls.flatMap(control => {
    const isFormElement = control.matches('input, select, textarea');
    const name = control.ariaLabel || (isFormElement ? '' : control.innerText);
    const description = name || control.outerHTML.slice(0, 120);
    // Unlike the bounding rectangle, these ignore a pressed control's scale.
    const {offsetWidth: width, offsetHeight: height} = control;
    return [
      !control.matches('[role], button, input, select, textarea') &&
        'Control without a role',
      name.trim() === '' && 'Control without a name',
      Math.min(width, height) < minTargetSize &&
        `Control of ${width} x ${height} dp`,
    ]
      .filter(problem => problem !== false)
      .map(problem => `${problem}: "${description}"`);
  });
}
