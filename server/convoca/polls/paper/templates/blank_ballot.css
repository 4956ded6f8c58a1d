.marks td { padding: 7pt 6pt; }
.marks strong { font-size: 14pt; font-weight: 600; }
.mark { width: 1%; text-align: center; white-space: nowrap; }
.mark .checkbox { width: 24pt; height: 24pt; border-width: 1.5pt; }
.mark .checkbox.wide { width: 72pt; }
.compact td { padding-block: 2pt; }
.compact strong { font-size: 12pt; }
.compact .checkbox { height: 18pt; }
.option-description { break-inside: avoid; }
.writing-line { height: 30pt; border-bottom: 0.75pt solid var(--neutral); }

/* A text has one <bdi> per language. Sentences are stacked, and labels share a line. */
:is(h1, h2, p, th) > bdi { display: block; }
h1 > bdi:not(:only-child) { margin-bottom: 4pt; font-size: 15pt; }
h2 > bdi:not(:only-child) { margin-bottom: 2pt; font-size: 11pt; }
.masthead span, .marks strong, .option-description strong { display: flex; flex-wrap: wrap; column-gap: 1.2em; }
.masthead span > bdi:not(:only-child) { align-self: center; font-size: 10pt; }
strong > bdi + bdi { font-weight: 400; }
.descriptions > div + div { padding-top: 0.6em; border-top: 0.5pt solid var(--outline); }
