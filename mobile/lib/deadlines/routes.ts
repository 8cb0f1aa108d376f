/** Without a year, the tab shows that of the most urgent deadline. */
export function getDeadlinesPath(year?: number): string {
  return year ? `/deadlines?year=${year}` : "/deadlines";
}
