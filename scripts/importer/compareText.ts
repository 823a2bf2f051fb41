/** Orders text alphabetically, and digit sequences by value: `C-2` precedes `C-10`. */
export const compareText = new Intl.Collator('es', { numeric: true }).compare;
