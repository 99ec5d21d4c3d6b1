export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

export const secureItems = new Map();

export const getItemAsync = jest.fn(async (name) => secureItems.get(name) ?? null);

export const setItemAsync = jest.fn(async (name, value) => {
  secureItems.set(name, value);
});
