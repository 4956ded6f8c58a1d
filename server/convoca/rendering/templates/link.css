@font-face { font-family: Rubik; font-weight: 400; font-display: swap; src: url(/fonts/rubik-400.woff2); }
@font-face { font-family: Rubik; font-weight: 600; font-display: swap; src: url(/fonts/rubik-600.woff2); }

:root {
  color-scheme: light dark;
  --brand: #1f1670;
  --on-brand: #fff;
  --background: #f6f5fb;
  --surface: #fff;
  --text: #17152e;
  --neutral: #625f7a;
  --outline: #e5e3f0;
  --primary: #4030c8;
  --on-primary: #fff;
  --primary-container: #eceafd;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #100f1e;
    --surface: #1b1a2e;
    --text: #f1f0fa;
    --neutral: #a7a4c0;
    --outline: #2e2c47;
    --primary: #b3aaff;
    --on-primary: #1a1260;
    --primary-container: #2b2660;
  }
}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  max-width: 30rem;
  margin: auto;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Rubik, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header { overflow: hidden; background: var(--brand); color: var(--on-brand); }
header svg { display: block; }
.brand { display: flex; align-items: center; gap: 12px; padding: 20px; font-size: 1.375rem; font-weight: 600; }
.logo { width: 36px; }

@media (min-width: 32rem) {
  header { margin: 32px 20px 0; border-radius: 24px; }
}

main, article, form, .card { display: grid; gap: 12px; }
main { flex: 1; align-content: start; padding: 20px 20px 8px; }
/* With 200% text, a larger heading would break inside its words. */
h1 { font-size: min(1.75rem, 11vw); font-weight: 600; line-height: 1.2; }
h2, h3, strong { font-size: 1rem; font-weight: 600; }
h1 + p { margin-top: -6px; color: var(--neutral); }
article h2 { margin: 8px 0 -6px; font-size: 1.125rem; }
article ul, article ol { padding-inline-start: 1.4em; }
a { color: var(--primary); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }

.caption { color: var(--neutral); font-size: 0.875rem; }
.centered { text-align: center; }
.card { padding: 16px; border: 1px solid var(--outline); border-radius: 18px; background: var(--surface); }
.code { color: var(--primary); font-size: min(1.875rem, 11vw); font-weight: 600; letter-spacing: 0.08em; text-align: center; -webkit-user-select: all; user-select: all; }

.button {
  display: grid;
  flex: 1 1 7rem;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.tonal { min-height: 48px; background: var(--primary-container); color: var(--primary); }
.button-row { display: flex; flex-wrap: wrap; gap: 8px; }

.steps { counter-reset: step; }
.step { display: grid; grid-template-columns: 2rem 1fr; align-items: center; gap: 12px; counter-increment: step; }
.step::before { content: counter(step); border-radius: 50%; background: var(--primary-container); color: var(--primary); font-size: 0.875rem; font-weight: 600; line-height: 2rem; text-align: center; }

footer { padding: 0 8px 24px; font-size: 0.875rem; }
footer nav { display: flex; flex-wrap: wrap; justify-content: center; }
footer a { padding: 12px 7px; color: var(--neutral); text-decoration: none; }
footer a:hover { text-decoration: underline; }
footer [aria-current] { color: var(--text); font-weight: 600; }
