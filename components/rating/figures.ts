/** A change with its sign, using a true minus. */
export const signed = (change: number) => (change > 0 ? `+${change}` : String(change).replace('-', '−'));

export const percent = (share: number | null) => (share === null ? '—' : `${Math.round(share * 100)}%`);
