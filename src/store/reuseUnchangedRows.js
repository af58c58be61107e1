import { shallow } from "zustand/vanilla/shallow";

/** Keeps the identity of each row that a reload did not change, so that memoized list rows skip rendering. */
export function reuseUnchangedRows(previousRows, nextRows) {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const rows = nextRows.map((row) => {
    const previousRow = previousRowsById.get(row.id);
    return previousRow && Object.keys(row).every((key) => row[key] === previousRow[key]) ? previousRow : row;
  });
  return shallow(rows, previousRows) ? previousRows : rows;
}
