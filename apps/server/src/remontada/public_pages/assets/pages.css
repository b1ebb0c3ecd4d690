/* The colours are the app's theme tokens. */
@font-face {
  font-family: Montserrat;
  font-weight: 100 900;
  font-display: swap;
  src: url("montserrat.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #f6f5f1;
  --surface: #ffffff;
  --border: #e2dfd7;
  --text: #1c1a15;
  --muted: #676151;
  --primary: #1650d8;
  --on-primary: #ffffff;
  --hero: #0f2a63;
  --on-hero: #ffffff;
  --on-hero-muted: #bccbee;
  --accent: #d9f24a;
  --on-accent: #17200a;
  --success: #12703a;
  --success-soft: #e0f4e6;
  --danger: #b82e28;
  --danger-soft: #fce9e7;
  --gold: #ffd45c;
  --silver: #d5dae3;
  --bronze: #eaa877;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f0e0b;
    --surface: #1c1a16;
    --border: #34312a;
    --text: #f7f6f3;
    --muted: #aba594;
    --primary: #8ab0ff;
    --on-primary: #0a1a3d;
    --hero: #14306e;
    --success: #62d68e;
    --success-soft: #13301e;
    --danger: #ff8f87;
    --danger-soft: #3a1a18;
  }
}

* { box-sizing: border-box; }
body {
  max-width: 600px;
  margin: 0 auto;
  padding: 8px 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.55 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1, h2, p, ul, ol { margin: 0; }
h1 { font-size: 1.625rem; font-weight: 800; line-height: 1.2; }
h2 { font-size: 1.0625rem; font-weight: 700; line-height: 1.3; }
ul, ol { padding-left: 22px; }
li + li { margin-top: 8px; }
a { color: var(--primary); font-weight: 600; }
strong { font-weight: 700; }

header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 8px; }
header a, footer a { display: inline-flex; align-items: center; min-height: 44px; text-decoration: none; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.0625rem; font-weight: 800; }
.brand img { padding: 6px; border-radius: 10px; background: var(--hero); }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; margin-top: 16px; }
footer a { color: var(--muted); font-size: 0.8125rem; }

.hero, .card { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; padding: 20px; }
.hero {
  gap: 8px;
  padding-block: 32px;
  border-radius: 24px;
  background: url("court.svg") center / 100% 100% no-repeat var(--hero);
  color: var(--on-hero);
  text-align: center;
}
.hero p { color: var(--on-hero-muted); }
.hero .code {
  margin-bottom: 8px;
  color: var(--accent);
  font-size: clamp(1.5rem, 9vw, 2.5rem);
  font-weight: 800;
  letter-spacing: 0.12em;
  user-select: all;
}
.hero .code-label { margin-top: 16px; font-size: 0.8125rem; }
.card { border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.muted { color: var(--muted); }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 20px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active { opacity: 0.8; }
.button.accent { background: var(--accent); color: var(--on-accent); }
.stores { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 8px; }

.card.standings { padding: 0; overflow: hidden; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 10px 6px; text-align: right; white-space: nowrap; }
thead th { color: var(--muted); font-size: 0.75rem; font-weight: 500; }
abbr { text-decoration: none; }
tbody tr { border-top: 1px solid var(--border); }
td { color: var(--muted); }
tr > :first-child { padding-left: 12px; text-align: center; }
tr > :last-child { padding-right: 14px; }
.player { width: 100%; font-weight: 600; line-height: 1.3; text-align: left; white-space: normal; }
.rating { color: var(--text); font-size: 1rem; font-weight: 800; }
.rank { display: inline-grid; place-items: center; min-width: 28px; height: 28px; border-radius: 14px; font-weight: 700; }
.rank-1, .rank-2, .rank-3 { color: var(--on-accent); }
.rank-1 { background: var(--gold); }
.rank-2 { background: var(--silver); }
.rank-3 { background: var(--bronze); }
.form { display: flex; gap: 3px; margin-top: 4px; }
.form abbr { width: 18px; border-radius: 5px; font-size: 0.625rem; font-weight: 700; line-height: 18px; text-align: center; }
.win { background: var(--success-soft); color: var(--success); }
.loss { background: var(--danger-soft); color: var(--danger); }
.document h2:not(:first-child) { margin-top: 12px; }
