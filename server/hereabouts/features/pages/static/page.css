/* The colors and sizes follow the app's src/styles/tokens.ts. */

@font-face { font-family: "Plus Jakarta Sans"; font-weight: 500; font-display: swap; src: url("medium.woff2"); }
@font-face { font-family: "Plus Jakarta Sans"; font-weight: 800; font-display: swap; src: url("bold.woff2"); }

:root {
  --text: #1b1712;
  --text-secondary: #62574a;
  --surface: #ffffff;
  --surface-secondary: #f7f4ef;
  --border: #e6dbcf;
  --brand: #ff7f50;
  --accent: #c23f16;
  --accent-tint: #fff0e8;
  --violet: #6a48ee;
  --violet-tint: #f0ecff;
  --danger: #b00020;
  --ink: #1b1712;
}

@media (prefers-color-scheme: dark) {
  :root {
    --text: #f4f5f7;
    --text-secondary: #b3b9c4;
    --surface: #16181c;
    --surface-secondary: #23262c;
    --border: #2f333b;
    --brand: #ff8b5e;
    --accent: #ff8b5e;
    --accent-tint: #33231c;
    --violet: #b3a1ff;
    --violet-tint: #272242;
    --danger: #ff8a80;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }

body {
  display: flex;
  flex-direction: column;
  max-width: 32rem;
  min-height: 100vh;
  margin: auto;
  padding: 0 16px 16px;
  background: var(--surface);
  color: var(--text);
  font: 500 0.9375rem/1.4 "Plus Jakarta Sans", system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 { font-size: 2rem; font-weight: 800; line-height: 1.19; letter-spacing: -0.025em; }
h2 { font-size: 1.0625rem; font-weight: 800; }
strong, label { font-weight: 800; }
p { color: var(--text-secondary); }
a { color: inherit; }

header { display: flex; align-items: center; justify-content: space-between; gap: 8px; min-height: 68px; }
main, footer, section, form, ul, ol { display: flex; flex-direction: column; gap: 8px; list-style: none; }
main { flex: 1; gap: 16px; }
ul, ol { gap: 12px; }
footer { gap: 16px; padding-top: 32px; }
nav { display: flex; flex-wrap: wrap; justify-content: center; color: var(--text-secondary); font-size: 0.8125rem; }
nav a { padding: 13px 10px; }

.brand { display: flex; align-items: center; gap: 8px; font-size: 1.0625rem; font-weight: 800; }
.brand img { width: 30px; height: 30px; border-radius: 9px; }
.lead { color: var(--text); font-size: 1.25rem; font-weight: 800; line-height: 1.3; }
.icon { flex: none; width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }

.cover {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: min(19rem, 85vw);
  overflow: hidden;
  border-radius: 28px;
  background: var(--ink);
  color: #ffffff;
}
.photo { position: absolute; inset: 0; z-index: -1; width: 100%; height: 100%; object-fit: cover; }
/* Under the text the shade is dark enough for a white photo. */
.caption { padding: 56px 18px 16px; background: linear-gradient(transparent, rgb(14 15 17 / 62%) 56px, rgb(14 15 17 / 78%)); }
.caption p { color: inherit; }
.plain { min-height: 13rem; background: var(--accent-tint); color: var(--text); }
.plain .caption { background: none; }

.inviter {
  display: flex;
  align-items: center;
  align-self: flex-start;
  gap: 8px;
  margin: 14px 14px 0;
  padding: 4px 14px 4px 4px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 800;
}
.avatar { flex: none; width: 32px; height: 32px; border-radius: 50%; object-fit: cover; }
.avatar text { fill: #ffffff; font-size: 14px; text-anchor: middle; }

.row { display: flex; align-items: center; gap: 12px; }
.row div { flex: 1; }
.row p { font-size: 0.8125rem; }
.tile, .round { display: grid; flex: none; place-items: center; width: 44px; height: 44px; }
.tile { border-radius: 12px; background: var(--accent-tint); color: var(--accent); }
.violet { background: var(--violet-tint); color: var(--violet); }
.round { border-radius: 50%; background: var(--surface-secondary); }
.thumbnail { flex: none; width: 56px; height: 56px; border-radius: 12px; object-fit: cover; }

.card { gap: 2px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; }
.card .button { margin-top: 12px; }
.notice { padding: 12px 16px; border-radius: 16px; background: var(--accent-tint); color: var(--accent); font-weight: 800; }
.state { display: grid; justify-items: center; gap: 12px; margin: auto 0; text-align: center; }
.state h1 { font-size: 1.625rem; }

.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.actions .button { flex: 1 1 auto; }
.button, .chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--surface-secondary);
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.chip { min-height: 44px; border-radius: 22px; font-size: 0.8125rem; }
.button:active, .chip:active, .round:active { opacity: 0.7; }
.primary { background: var(--text); color: var(--surface); }
.branded { background: var(--brand); color: var(--ink); }
.danger { background: var(--danger); color: var(--surface); }

/* iOS zooms into a field whose text is under 16 px. */
input { min-height: 52px; padding: 0 16px; border: 1px solid var(--text-secondary); border-radius: 16px; background: none; color: inherit; font: inherit; font-size: 1rem; }
input[aria-invalid] { border-color: var(--danger); }
form .button { margin-top: 8px; }
.error { color: var(--danger); }
