/** "Lyon · 50 m²", without the parts that are missing. */
export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
