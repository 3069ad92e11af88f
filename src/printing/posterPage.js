import { createQrCodeUri } from '../domain/qrCode';
import { escapeHtml } from './html';

const A4_SIZE_PT = { widthPt: 595, heightPt: 842 };

// It has no filled background, which a printer driver could omit.
const STYLES = `
  @page { margin: 0; }
  body { margin: 40px; font: 24px/1.3 -apple-system, Roboto, sans-serif; color: #222c5e; }
  main { padding: 48px 36px; border: 8px solid #4a58dc; border-radius: 36px; text-align: center; }
  h1, h2, p { margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 44px; }
  h2 { margin-top: 36px; font-size: 36px; color: #4a58dc; }
  img { display: block; width: 460px; margin: 8px auto; }
`;

/** Returns the argument of the PDF adapter's `createFile`: a poster with the QR code of `url`. */
export function buildPosterPage({ businessName, branch, headline, url }) {
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(businessName)}</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<h1>${escapeHtml(businessName)}</h1>
<p>${escapeHtml(branch.name)}</p>
<h2>${escapeHtml(headline)}</h2>
<img src="${createQrCodeUri(url)}" alt="">
<p>${escapeHtml(url)}</p>
</main>
</body>
</html>`;
  return { html, fileName: `${branch.publicSlug}-poster.pdf`, ...A4_SIZE_PT };
}
