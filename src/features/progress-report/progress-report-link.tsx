// UNBUILT
export function ProgressReportLink(): null {
  return null;
}
