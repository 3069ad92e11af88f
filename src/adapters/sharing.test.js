import ExpoSharing from 'expo-sharing/build/SharingNativeModule';
import { Linking, Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
});

test('opens the share sheet with a file', async () => {
  await sharing.shareFile({
    uri: 'file:///cache/a.pdf',
    mimeType: 'application/pdf',
    title: 'Receipt',
  });

  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///cache/a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Receipt',
  });
});

test('addresses a WhatsApp draft by the digits of the phone', async () => {
  await sharing.openWhatsAppDraft({ phone: '+6281200000001', text: 'Halo' });

  expect(Linking.openURL).toHaveBeenLastCalledWith('whatsapp://send?text=Halo&phone=6281200000001');
});

test('keeps URL syntax in a draft as text', async () => {
  await sharing.openWhatsAppDraft({ text: 'A&phone=1#\n' });

  expect(Linking.openURL).toHaveBeenLastCalledWith('whatsapp://send?text=A%26phone%3D1%23%0A');
});

test('opens the share sheet when WhatsApp is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await sharing.openWhatsAppDraft({ phone: '+6281200000001', text: 'Halo' });

  expect(Share.share).toHaveBeenCalledWith({ message: 'Halo' });
});
