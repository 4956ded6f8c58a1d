h1 { margin: 28pt 0 16pt; font-size: 32pt; }
.notice-body { margin-bottom: 20pt; font-size: 15pt; }
.notice-images { display: flex; gap: 6pt; margin-bottom: 14pt; break-inside: avoid; }
.notice-images img { flex: 1; width: 0; max-height: 70mm; object-fit: contain; }
.notice-link { display: grid; grid-template-columns: 36mm minmax(0, 1fr); align-items: center; gap: 10pt; padding: 6pt; }
.notice-link h2 { margin-top: 0; }
