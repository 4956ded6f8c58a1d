import segno
from markupsafe import Markup


def render_qr_code(url: str) -> Markup:
    qr_code = segno.make_qr(url, error="m")
    return Markup(qr_code.svg_inline(omitsize=True, svgclass="qr-code", title=url))
