/** The props of a list's row. A phone's screen reader follows the rows' positions, and needs none. */
export const rowProps = (_index: number): object | null => null;
