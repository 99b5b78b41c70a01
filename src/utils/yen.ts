export function withCommas(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** An amount as a field shows it: no sign, and blank for none. */
export function amountText(amount: number | null): string {
  return amount === null ? '' : withCommas(amount);
}

export function yen(amount: number | null): string {
  return amount === null ? '' : `¥${withCommas(amount)}`;
}
