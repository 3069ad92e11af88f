// The runtime reads the device's locale, and the fake adapters include one native component.
jest.mock('expo-localization', () => require('./localization'));
jest.mock('../../dev/adapters/FakeDateTimePicker', () => ({}));
