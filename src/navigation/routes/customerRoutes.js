export const tabScreens = {};

export const stackScreens = {};
