"""Chooses a page's language and time zone from its request."""

from typing import Annotated

from fastapi import Depends, Header, Query

from convoca.authorization.accept_language import parse_accept_language
from convoca.authorization.actor import CurrentUser
from convoca.core.schemas import TimeZoneName
from convoca.models.users import Language
from convoca.rendering.localizer import Localizer


async def get_requested_language(
    language: Language | None = None,
    accept_language: Annotated[str, Header(include_in_schema=False)] = "",
) -> Language | None:
    return language or parse_accept_language(accept_language)


RequestedLanguage = Annotated[Language | None, Depends(get_requested_language)]


async def build_public_localizer(requested_language: RequestedLanguage) -> Localizer:
    return Localizer(requested_language or Language.EN)


async def build_print_localizer(
    user: CurrentUser,
    requested_language: RequestedLanguage,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
) -> Localizer:
    return Localizer(requested_language or user.locale, time_zone)


PublicLocalizer = Annotated[Localizer, Depends(build_public_localizer)]
PrintLocalizer = Annotated[Localizer, Depends(build_print_localizer)]
