main > h2 { padding-top: 10pt; border-top: 0.5pt solid var(--outline); }
.vote { margin: 10pt 0 14pt; padding-inline-start: 12pt; border-inline-start: 2pt solid var(--outline); break-inside: avoid; }
.vote > h3, .vote > p { margin: 0 0 3pt; }
.vote .verdict { margin: 6pt 0; padding: 4pt 10pt; font-size: 11pt; }
.vote .counts, .vote .fact-columns { font-size: 9.5pt; }
.finalization { margin-top: 16pt; }
