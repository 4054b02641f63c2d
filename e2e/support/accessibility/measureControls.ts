export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface ControlMeasurement {
  readonly label: string;
  readonly hasRole: boolean;
  readonly bounds: Bounds;
  /** The part of `bounds` that the control's scroll container shows. */
  readonly visibleBounds: Bounds;
  readonly isInScrollContainer: boolean;
}

/** Measures each control that a user can reach. It runs in the page, so it can import nothing. */
export function measureControls(): ControlMeasurement[] {
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const roleSelector = `a[href], button, input, textarea, ${roles.map((role) => `[role=${role}]`)}`;
  const scope = [...document.querySelectorAll('#root, [aria-modal=true]')].at(-1) ?? document.body;

  function findScrollContainer({ parentElement }: Element): Element | null {
    if (parentElement === null) return null;
    const isScrollable = /auto|scroll/.test(getComputedStyle(parentElement).overflow);
    return isScrollable ? parentElement : findScrollContainer(parentElement);
  }

  function getLabel(control: HTMLElement): string {
    const labelElement = document.getElementById(control.getAttribute('aria-labelledby') ?? '');
    return (labelElement?.innerText ?? control.ariaLabel ?? control.innerText).trim();
  }

  return [...scope.querySelectorAll<HTMLElement>(`${roleSelector}, [tabindex="0"]`)]
    .filter((control) => control.offsetHeight > 0 && !control.closest('[aria-hidden=true]'))
    .map((control) => {
      const { left, top, right, bottom } = control.getBoundingClientRect();
      const scrollContainer = findScrollContainer(control);
      const clipBounds = (scrollContainer ?? control).getBoundingClientRect();
      return {
        label: getLabel(control),
        hasRole: control.matches(roleSelector),
        bounds: { left, top, right, bottom },
        visibleBounds: {
          left: Math.max(left, clipBounds.left),
          top: Math.max(top, clipBounds.top),
          right: Math.min(right, clipBounds.right),
          bottom: Math.min(bottom, clipBounds.bottom),
        },
        isInScrollContainer: scrollContainer !== null,
      };
    });
}
