import { Linking } from 'react-native';

export const systemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
