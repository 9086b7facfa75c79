/* The values repeat the app's constants/theme.ts. */
:root {
  color-scheme: dark;
  --background: #06121e;
  --surface: #0d1c2e;
  --surface-raised: #15283f;
  --border: rgb(255 255 255 / 7%);
  --text-primary: #f0f6fc;
  --text-secondary: #a3b9cc;
  --text-muted: #829cb3;
  --primary: #19d3ae;
  --on-primary: #04201a;
  --info: #5aaeff;
  --warning: #f6b53d;
  --danger: #ff8077;
}
* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background:
    url('/static/contours.svg') top center / 1200px no-repeat,
    linear-gradient(#0a2e33, var(--background) 420px);
  color: var(--text-primary);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
}
main,
.site-header,
.site-footer {
  width: 100%;
  max-width: 720px;
  margin: 0 auto;
  padding: 16px;
}
main {
  flex: 1;
}
h1,
h2 {
  margin: 0 0 8px;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 1.125rem;
}
p,
ul {
  margin: 0 0 12px;
  color: var(--text-secondary);
}
a {
  color: var(--primary);
}
.site-header {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 800;
}
.site-footer {
  display: flex;
  justify-content: center;
  font-size: 0.8125rem;
}
.site-footer a {
  padding: 12px;
  color: var(--text-muted);
}
.overline {
  margin: 0 0 4px;
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.muted {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.hero {
  padding: 64px 0 32px;
  text-align: center;
}
.hero h1 {
  margin-top: 16px;
}
.prose h2 {
  margin-top: 24px;
}
.prose ul {
  padding-left: 20px;
}
.card {
  margin: 16px 0;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.padded {
  padding: 16px;
}
.padded > :last-child {
  margin-bottom: 0;
}
.button {
  display: block;
  max-width: 360px;
  margin: 24px auto 0;
  padding: 15px 24px;
  border-radius: 16px;
  background: linear-gradient(135deg, #2be8c1, #0fb896);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.8;
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentcolor 13%, transparent);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}
.primary {
  color: var(--primary);
}
.info {
  color: var(--info);
}
.warning {
  color: var(--warning);
}
.danger {
  color: var(--danger);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
}
thead th {
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
tbody tr {
  border-top: 1px solid var(--border);
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
