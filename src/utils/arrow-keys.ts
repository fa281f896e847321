const ARROWS: Record<string, [right: number, down: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};

/** Props that let the arrow keys do on web what a drag does. Each step is -1, 0 or 1. */
export function onArrowKeys(step: (right: number, down: number) => void) {
  return {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      const arrow = ARROWS[event.key ?? ''];
      if (!arrow) return;
      event.preventDefault();
      step(...arrow);
    },
  };
}
