const DRAG_THRESHOLD_PX = 12;

/** On a phone, a gesture cancels the press under it. A browser still sends the click, so the preview drops it. */
export function cancelClickAfterDrag() {
  let pressPosition = { x: 0, y: 0 };

  function handlePointerDown({ x, y }) {
    pressPosition = { x, y };
  }

  function handleClick(event) {
    const isPointerClick = event.detail > 0;
    const distancePx = Math.hypot(event.x - pressPosition.x, event.y - pressPosition.y);
    if (isPointerClick && distancePx > DRAG_THRESHOLD_PX) event.stopPropagation();
  }

  window.addEventListener("pointerdown", handlePointerDown, { capture: true });
  window.addEventListener("click", handleClick, { capture: true });
}
