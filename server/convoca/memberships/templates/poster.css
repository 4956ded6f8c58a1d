@page { @bottom-center { content: none; } }

.poster { text-align: center; text-wrap: balance; }
.poster p { margin: 0; }
.wordmark { display: flex; align-items: center; justify-content: center; gap: 6pt; color: var(--brand); font-size: 15pt; font-weight: 700; }
.wordmark .logo { width: 22pt; }
.poster h1 { margin: 10pt 0 14pt; color: var(--brand); font-size: 36pt; }
.poster h1.long { font-size: 22pt; }
.qr-code { display: block; width: 92mm; margin: auto; border: 3pt solid var(--brand); border-radius: 20pt; }
.code { color: var(--brand); font-size: 32pt; font-weight: 700; letter-spacing: 0.08em; }
.link { padding-bottom: 10pt; font-size: 12pt; }
.poster section { padding: 10pt 0; border-top: 0.75pt solid var(--outline); font-size: 13pt; break-inside: avoid; }
.poster section:only-of-type { padding-top: 28pt; font-size: 18pt; }
.poster section h2 { margin: 0 0 2pt; font-size: 1.5em; }
.poster section .caption { font-size: 0.85em; }

/* Five languages must fit on one page. */
.compact .qr-code { width: 62mm; }
.compact .code { font-size: 26pt; }
.compact section { padding: 6pt 0; font-size: 10.5pt; line-height: 1.3; }
