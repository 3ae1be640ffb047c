/** A browser cannot schedule a notification. Its reminders arrive in the inbox. */
export function ServiceReminders(): null {
  return null;
}
