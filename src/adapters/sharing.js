import * as Sharing from 'expo-sharing';
import { Linking, Share } from 'react-native';

async function shareFile({ uri, mimeType, title }) {
  await Sharing.shareAsync(uri, { mimeType, dialogTitle: title });
}

async function shareText(text) {
  await Share.share({ message: text });
}

/**
 * Opens WhatsApp with `text` as a draft, or the share sheet when WhatsApp is not installed.
 * `phone` includes its country code. Without it, WhatsApp asks for the recipient.
 */
async function openWhatsAppDraft({ phone, text }) {
  const phoneParameter = phone ? `&phone=${phone.replace(/\D/g, '')}` : '';
  try {
    await Linking.openURL(`whatsapp://send?text=${encodeURIComponent(text)}${phoneParameter}`);
  } catch {
    await shareText(text);
  }
}

async function openUrl(url) {
  await Linking.openURL(url);
}

export const sharing = { openUrl, shareFile, shareText, openWhatsAppDraft };
