"""Mail and chat apps do not open custom schemes, so each link is a page that leads to the app."""

from enum import StrEnum, auto
from urllib.parse import urlencode

from convoca.core.settings import Settings


class SharedContentType(StrEnum):
    ANNOUNCEMENT = auto()
    POLL = auto()
    EVENT = auto()


def build_app_link(settings: Settings, action: str, **parameters: str) -> str:
    query = urlencode({**parameters, "server": settings.build_public_url("")})
    return f"convoca://{action}?{query}"
