// The part of `expo-notifications` that the daily reminder uses.
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

/** `promptAnswer` is what the user chooses if the system shows its prompt. */
export const permission = { status: 'undetermined', promptAnswer: 'granted' };

const requestsById = new Map();

export function resetNotifications() {
  Object.assign(permission, { status: 'undetermined', promptAnswer: 'granted' });
  requestsById.clear();
}

export function listScheduledNotifications() {
  return [...requestsById.values()];
}

export const setNotificationChannelAsync = jest.fn(async () => null);

export async function getPermissionsAsync() {
  return { status: permission.status };
}

export const requestPermissionsAsync = jest.fn(async () => {
  if (permission.status === 'undetermined') permission.status = permission.promptAnswer;
  return { status: permission.status };
});

export async function scheduleNotificationAsync(request) {
  requestsById.set(request.identifier ?? crypto.randomUUID(), request);
}

export async function cancelScheduledNotificationAsync(identifier) {
  requestsById.delete(identifier);
}
