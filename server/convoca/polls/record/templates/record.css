.verdict { margin: 8pt 0; padding: 8pt 12pt; border: 1.5pt solid var(--brand); border-radius: 10pt; font-size: 13pt; font-weight: 700; break-inside: avoid; break-after: avoid; }
.verdict p { margin: 0; }
.counts tbody th { font-weight: inherit; }
.counts th, .counts td { padding-block: 3pt; }
.counts .winner { font-weight: 700; }
.rounds { font-size: 9.5pt; break-inside: avoid; }
.round-notes { font-size: 10pt; }
.round-notes li { break-inside: avoid; }
.lot-value { font: 8.5pt ui-monospace, monospace; overflow-wrap: anywhere; }
.fact-columns { display: grid; grid-template-columns: 2fr 3fr; gap: 18pt; align-items: start; font-size: 10pt; break-inside: avoid; }
.fact-columns .facts { grid-template-columns: fit-content(60%) 1fr; }
