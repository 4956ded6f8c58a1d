"""Imports every model module, so that `Base.metadata` holds all tables and foreign keys."""

from convoca.models import (
    announcements,
    auth,
    communities,
    conversation,
    deliveries,
    discussions,
    events,
    files,
    images,
    moderation,
    notifications,
    polls,
    realtime,
    roster,
    users,
    voters,
)

__all__ = [
    "announcements",
    "auth",
    "communities",
    "conversation",
    "deliveries",
    "discussions",
    "events",
    "files",
    "images",
    "moderation",
    "notifications",
    "polls",
    "realtime",
    "roster",
    "users",
    "voters",
]
