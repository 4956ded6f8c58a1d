/* Printers drop backgrounds and many have no color, so the design uses only type and borders. */
@page {
  margin: 15mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8.5pt system-ui, sans-serif; }
}

:root { --brand: #1f1670; --text: #17152e; --neutral: #55526b; --outline: #c9c6da; }

* { box-sizing: border-box; }

body {
  margin: 0;
  background: #fff;
  color: var(--text);
  font: 11pt/1.45 system-ui, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}

@media screen {
  body { max-width: 210mm; margin: auto; padding: 15mm; }
}

h1, h2, h3 { line-height: 1.2; break-after: avoid; }
h1 { margin: 18pt 0 6pt; font-size: 22pt; text-wrap: balance; }
h2 { margin: 16pt 0 6pt; font-size: 1.25em; }
h3 { margin: 12pt 0 4pt; font-size: 1.05em; }
p, ul, ol { margin: 0 0 0.6em; }

table { width: 100%; margin: 8pt 0; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid var(--outline); text-align: start; }
thead th { border-bottom: 1pt solid var(--text); font-size: 9pt; }
.narrow { width: 25pt; }
.handwritten { width: 35%; }
.number { font-variant-numeric: tabular-nums; text-align: end; white-space: nowrap; }

.masthead { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 6pt; border-bottom: 2pt solid var(--brand); color: var(--brand); font-size: 13pt; font-weight: 700; }
.masthead bdi { min-width: 0; }
.masthead span { flex: none; font-weight: 400; }
.colophon { display: flex; align-items: center; gap: 6pt; margin-top: 18pt; color: var(--neutral); font-size: 8.5pt; break-before: avoid; break-inside: avoid; }
.logo { width: 13pt; color: var(--brand); }

.caption { color: var(--neutral); font-size: 10pt; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; }
.formatted-text :is(p, li) { unicode-bidi: plaintext; }
.formatted-text :is(ul, ol) { padding: 0; }
.formatted-text li { margin-inline-start: 1.6em; }
.card { margin: 12pt 0; padding: 12pt; border: 1pt solid var(--outline); border-radius: 10pt; break-inside: avoid; }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
.facts { display: grid; grid-template-columns: fit-content(40%) 1fr; gap: 3pt 14pt; margin: 8pt 0; }
.facts dt { color: var(--neutral); }
.facts dd { min-width: 0; margin: 0; }
.checkbox { display: inline-block; width: 13pt; height: 13pt; border: 1pt solid; border-radius: 3pt; vertical-align: middle; }
.signatures { display: flex; gap: 24pt; padding-top: 44pt; break-before: avoid; break-inside: avoid; }
.signatures > * { flex: 1; padding-top: 3pt; border-top: 0.75pt solid var(--text); color: var(--neutral); font-size: 9pt; }
.page-break { break-before: page; }
