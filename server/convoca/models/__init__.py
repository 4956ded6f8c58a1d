"""Imports every model module, so that `Base.metadata` holds all tables and foreign keys."""

from convoca.models import (
    announcements,
    auth,
    communities,
    discussions,
    events,
    files,
    moderation,
    notifications,
    polls,
    roster,
    users,
)

__all__ = [
    "announcements",
    "auth",
    "communities",
    "discussions",
    "events",
    "files",
    "moderation",
    "notifications",
    "polls",
    "roster",
    "users",
]
