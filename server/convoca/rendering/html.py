"""Renders the templates, which each package keeps in its `templates` directory."""

from base64 import b64encode
from hashlib import sha256

from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup

from convoca.core.clock import get_current_time
from convoca.core.translations import PACKAGE_DIRECTORY
from convoca.rendering.localizer import LANGUAGE_NAMES, Localizer

FONT_DIRECTORY = PACKAGE_DIRECTORY / "rendering" / "fonts"


def load_assets(extension: str) -> dict[str, str]:
    return {
        path.relative_to(PACKAGE_DIRECTORY).as_posix(): path.read_text(encoding="utf-8")
        for path in sorted(PACKAGE_DIRECTORY.glob(f"**/templates/*.{extension}"))
    }


def build_hash_sources(assets: dict[str, str]) -> str:
    digests = (sha256(source.encode()).digest() for source in assets.values())
    return " ".join(f"'sha256-{b64encode(digest).decode()}'" for digest in digests)


# They are inlined, because the phone prints a page from a string that has no base URL.
STYLES = load_assets("css")
SCRIPTS = load_assets("js")
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; base-uri 'none'; form-action 'self'; font-src 'self'; img-src data:; "
    f"style-src {build_hash_sources(STYLES)}; script-src {build_hash_sources(SCRIPTS)}"
)


def include_style(path: str) -> Markup:
    return Markup(f"<style>{STYLES[path]}</style>")


def include_script(path: str) -> Markup:
    return Markup(f"<script>{SCRIPTS[path]}</script>")


def isolate_direction(text: str) -> str:
    """Keep a user's text from reordering the translated sentence around it."""
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
environment.globals.update(
    content_security_policy=CONTENT_SECURITY_POLICY,
    language_names=LANGUAGE_NAMES,
    get_current_time=get_current_time,
    include_style=include_style,
    include_script=include_script,
)
environment.filters.update(isolate_direction=isolate_direction)


def render_page(template_path: str, localizer: Localizer, /, **context: object) -> HTMLResponse:
    template = environment.get_template(template_path)
    return HTMLResponse(
        template.render(localizer=localizer, t=localizer.translate, **context),
        headers={
            # A <meta> element cannot carry frame-ancestors.
            "Content-Security-Policy": f"{CONTENT_SECURITY_POLICY}; frame-ancestors 'none'",
            "Content-Language": localizer.language,
            "Vary": "Accept-Language",
        },
    )
