/* The colors, type and shapes of LOOK.md. The fonts are Latin subsets. */
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('plus-jakarta-sans-400.woff2');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('plus-jakarta-sans-700.woff2');
}

:root {
  color-scheme: light dark;
  --primary: #4a58dc;
  --on-primary: #ffffff;
  --primary-soft: #edf0ff;
  --title: #222c5e;
  --text: #2b3668;
  --text-secondary: #5a6385;
  --background: #f4f6fc;
  --surface: #ffffff;
  --border: #e2e7f5;
  --success: #0f7544;
  --success-soft: #e5f6ec;
  --warning: #935400;
  --warning-soft: #fff3dd;
  --danger: #c02f36;
  --danger-soft: #fdecec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #96a3ff;
    --on-primary: #10152a;
    --primary-soft: #272e55;
    --title: #eef0ff;
    --text: #d8dcf2;
    --text-secondary: #a5acca;
    --background: #10152a;
    --surface: #191f35;
    --border: #2b3456;
    --success: #4fd697;
    --success-soft: #14301f;
    --warning: #f7b23f;
    --warning-soft: #3a2b0e;
    --danger: #ff8488;
    --danger-soft: #3d1b20;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: 'Plus Jakarta Sans', system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
  font-weight: 700;
}

.column {
  max-width: 720px;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding-block: 16px 52px;
  background: linear-gradient(120deg, #3b45b8, #4a58dc, #1f78c1);
  color: #ffffff;
}

/* A shop's logo is drawn for paper, so it gets a white tile in both color schemes. */
.logo {
  --size: 52px;
  box-sizing: border-box;
  flex: none;
  min-width: var(--size);
  max-width: calc(var(--size) * 2.25);
  height: var(--size);
  padding: calc(var(--size) / 13);
  border-radius: calc(var(--size) / 4);
  background: #fff;
  object-fit: contain;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 700;
}

.brand a {
  margin-left: auto;
  padding: 12px 16px;
  border-radius: 24px;
  background: rgb(16 21 42 / 28%);
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
}

h1 {
  margin-top: 24px;
  font-size: 1.75rem;
  line-height: 1.2;
}

main {
  display: grid;
  gap: 12px;
  margin-top: -28px;
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

h2 {
  color: var(--title);
  font-size: 1.125rem;
  line-height: 1.3;
}

dt {
  color: var(--title);
  font-weight: 700;
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

dd {
  color: var(--text-secondary);
}

ol {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

li::marker {
  color: var(--primary);
  font-weight: 700;
}

.meta {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.notice {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--primary-soft);
  color: var(--primary);
}

.notice.success {
  background: var(--success-soft);
  color: var(--success);
}

.notice.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.notice.danger,
button.danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.field {
  display: grid;
  gap: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.field input {
  min-width: 0;
  min-height: 48px;
  padding-inline: 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: var(--title);
  font-family: inherit;
  font-size: 1rem;
}

.field input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

button.soft {
  background: var(--primary-soft);
  color: var(--primary);
}

.button {
  display: grid;
  place-items: center;
  text-decoration: none;
}

button,
.button {
  min-height: 52px;
  padding-inline: 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-block: 12px 24px;
  font-size: 0.8125rem;
}

footer a {
  padding: 12px;
  text-decoration: none;
}
