/** Returns SVG path data. Concatenated results draw many rectangles with a single native view. */
export function buildRoundedRectPath({ x, y, width, height, radius }) {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius} ${radius} 0 0 1`;

  return (
    `M${x + radius} ${y}` +
    `H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}` +
    `V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}
