h1 { margin: 28pt 0 16pt; font-size: 32pt; }
.notice-body { margin-bottom: 20pt; font-size: 15pt; }
.notice-images { display: grid; grid-template-columns: repeat(auto-fit, minmax(70mm, 1fr)); gap: 6pt; margin-bottom: 14pt; break-inside: avoid; }
.notice-images img { width: 100%; height: 60mm; object-fit: contain; }
.notice-link { display: grid; grid-template-columns: 36mm minmax(0, 1fr); align-items: center; gap: 10pt; padding: 6pt; }
.notice-link h2 { margin-top: 0; }
