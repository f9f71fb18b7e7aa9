export function scheduleReminder(_at: Date): Promise<boolean> {
  return Promise.resolve(false);
}
