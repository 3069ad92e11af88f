const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character]);
}

/** Returns the `html` and `fileName` of a PDF. `body` must already be escaped. */
export function buildHtmlFile({ title, fileName, styles, body }) {
  const html = `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${styles}</style>
</head>
<body>
${body}
</body>
</html>`;
  // A file name can contain a person's name, and with it a path separator.
  return { html, fileName: `${fileName.replace(/[^\w-]+/g, '-')}.pdf` };
}
