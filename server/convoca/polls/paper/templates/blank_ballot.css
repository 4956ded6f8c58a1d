/* Its time would single out a paper that was printed for one late voter. */
.colophon { display: none; }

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
