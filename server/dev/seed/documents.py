"""Builds small files that a viewer can open."""

import math
from io import BytesIO
from xml.sax.saxutils import escape
from zipfile import ZipFile, ZipInfo

from PIL import Image

OPEN_XML = "http://schemas.openxmlformats.org"
DOCX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"


def build_pdf(text: str) -> bytes:
    """Return a one-page PDF. `text` must be ASCII, without parentheses or backslashes."""
    lines = " ".join(f"({line}) Tj T*" for line in text.splitlines())
    stream = f"BT /F1 14 Tf 22 TL 72 720 Td {lines} ET"
    objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R"
        " /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream",
        "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ]
    body = "%PDF-1.4\n"
    entry_count = len(objects) + 1
    cross_references = f"xref\n0 {entry_count}\n0000000000 65535 f \n"
    for number, content in enumerate(objects, start=1):
        cross_references += f"{len(body):010d} 00000 n \n"
        body += f"{number} 0 obj\n{content}\nendobj\n"
    trailer = f"trailer\n<< /Size {entry_count} /Root 1 0 R >>\nstartxref\n{len(body)}\n%%EOF\n"
    return (body + cross_references + trailer).encode("ascii")


def build_docx(text: str) -> bytes:
    paragraphs = "".join(f"<p><r><t>{escape(line)}</t></r></p>" for line in text.splitlines())
    parts = {
        "[Content_Types].xml": (
            f'<Types xmlns="{OPEN_XML}/package/2006/content-types"><Default Extension="rels"'
            ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
            f'<Override PartName="/word/document.xml" ContentType="{DOCX_MEDIA_TYPE}.main+xml"/>'
            "</Types>"
        ),
        "_rels/.rels": (
            f'<Relationships xmlns="{OPEN_XML}/package/2006/relationships">'
            '<Relationship Id="rId1" Target="word/document.xml"'
            f' Type="{OPEN_XML}/officeDocument/2006/relationships/officeDocument"/></Relationships>'
        ),
        "word/document.xml": (
            f'<document xmlns="{OPEN_XML}/wordprocessingml/2006/main">'
            f"<body>{paragraphs}</body></document>"
        ),
    }
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for path, content in parts.items():
            archive.writestr(ZipInfo(path), content)
    return output.getvalue()


def get_stain_color(x: float, y: float) -> bytes:
    """Return the RGB color of a water-stained ceiling. `x` and `y` run from -1 to 1."""
    angle = math.atan2(y, x)
    radius = math.hypot(x, y) * (1.5 + 0.15 * math.sin(3 * angle) + 0.08 * math.cos(7 * angle + 1))
    darkness = 0.3 * (1 - radius) + 0.25 + 0.3 * (3 * radius % 1) ** 6 if radius < 1 else 0
    return bytes(round(236 - 8 * y - darkness * depth) for depth in (75, 125, 200))


def build_stain_png(width: int, height: int) -> bytes:
    pixels = b"".join(
        get_stain_color(2 * column / width - 1, 2 * row / height - 1)
        for row in range(height)
        for column in range(width)
    )
    output = BytesIO()
    Image.frombytes("RGB", (width, height), pixels).save(output, "PNG")
    return output.getvalue()
