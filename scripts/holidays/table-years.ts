export function yearsFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

export const TABLE_YEARS = yearsFrom(2000, 2050);
