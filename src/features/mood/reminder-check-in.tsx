// UNBUILT
export function ReminderCheckIn(): null {
  return null;
}
