export class FakeSharing {
  shares = [];

  async shareFile({ uri, mimeType, title }) {
    this.shares.push({ type: 'file', uri, mimeType, title });
  }

  async openUrl(url) {
    this.shares.push({ type: 'url', text: url });
  }

  async shareText(text) {
    this.shares.push({ type: 'text', text });
  }

  async openWhatsAppDraft({ phone, text }) {
    this.shares.push({ type: 'whatsapp', phone, text });
  }
}
