:root {
  color-scheme: light dark;
  --background: #ffffff;
  --divider: #eff3f4;
  --outline: #cfd9de;
  --text: #0f1419;
  --text-secondary: #536471;
  --accent: #32bcad;
  --accent-text: #08776d;
  --accent-container: #e8f8f6;
  --star: #f5a524;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f12;
    --divider: #222a31;
    --outline: #3a4650;
    --text: #e7e9ea;
    --text-secondary: #98a4ae;
    --accent-text: #5ad6c8;
    --accent-container: #10302d;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { display: flex; align-items: center; justify-content: center; gap: 8px; padding: 16px 0; font-size: 1.25rem; font-weight: 700; }
main { display: flex; flex: 1; flex-direction: column; padding-bottom: 24px; }
footer { display: grid; gap: 12px; padding: 12px 0 24px; border-top: 1px solid var(--divider); background: var(--background); text-align: center; }
h1 { font-size: 1.625rem; line-height: 1.4; }
h2 { margin: 24px 0 4px; font-size: 1.0625rem; }

.mark { display: inline-flex; align-items: center; gap: 0.15em; }
.mark i { width: 0.25em; height: 0.6em; border-radius: 1em; background: var(--accent); }
.mark i:nth-child(2) { height: 1.2em; }
.mark i:nth-child(3) { height: 0.9em; }
.mark i:nth-child(4) { height: 0.45em; }

.secondary { color: var(--text-secondary); }
.caption { color: var(--text-secondary); font-size: 0.8125rem; }
.star { color: var(--star); }
.bio { white-space: pre-line; }

.message, .card { display: grid; justify-items: center; gap: 8px; text-align: center; }
.message { margin: auto 0; }
.card { gap: 2px; padding: 24px 20px; border-radius: 24px; background: var(--accent-container); }
.circle { display: grid; place-items: center; width: 112px; height: 112px; margin-bottom: 12px; border-radius: 50%; background: var(--accent-container); color: var(--accent-text); font-size: 44px; font-weight: 700; object-fit: cover; }
.card .circle { border: 4px solid var(--background); background: var(--background); }

.price { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px; padding: 12px 0; border-bottom: 1px solid var(--divider); }
.price dd { font-weight: 700; }

.stores { display: flex; flex-wrap: wrap; gap: 12px; }
.button { display: block; flex: 1 1 7em; width: 100%; padding: 13px 16px; border: 1px solid var(--text); border-radius: 26px; background: var(--text); color: var(--background); font: inherit; font-weight: 700; text-decoration: none; cursor: pointer; }
.button.outlined { border-color: var(--outline); background: none; color: var(--text); }
.button:active { opacity: 0.7; }

/* On a short screen or with large text, fixed buttons would cover the page. */
@media (min-height: 40em) {
  footer { position: sticky; bottom: 0; }
}
