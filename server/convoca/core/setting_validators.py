"""Refuses values that would otherwise fail later, with an error that does not name the setting."""

import os
import re
from email import policy
from email.errors import InvalidHeaderDefect
from email.utils import getaddresses
from pathlib import Path

HOST_PATTERN = r"(\[[^]]+\]|[^][/?#@:,]*)(:\d+)?"
DATABASE_URL_PATTERN = re.compile(
    r"postgres(ql)?://(?P<credentials>[^][/?#@]*@)?"
    rf"{HOST_PATTERN}(,{HOST_PATTERN})*"
    r"(?P<database>/[^?#@]*)?(?P<query>\?\w+=[^#]*)?"
)


def validate_database_url(url: str) -> str:
    if not DATABASE_URL_PATTERN.fullmatch(url):
        raise ValueError(
            "must have the form postgresql://user:password@host:5432/database; "
            "percent-encode the password (/ as %2F, # as %23, @ as %40, ? as %3F, % as %25)"
        )
    return url


def validate_mailbox(mailbox: str) -> str:
    header = policy.default.header_factory("From", mailbox)
    is_malformed = any(isinstance(defect, InvalidHeaderDefect) for defect in header.defects)
    if is_malformed or len(getaddresses([mailbox])) != 1:
        raise ValueError(
            "must be one address; put a name with punctuation in double quotes, as in "
            "'\"Tenants Union, Inc.\" <no-reply@example.org>'"
        )
    return mailbox


def validate_writable_directory(directory: Path) -> Path:
    # The server creates a missing directory, in the nearest one that exists.
    existing_path = next(filter(os.path.exists, [directory, *directory.absolute().parents]))
    if not existing_path.is_dir() or not os.access(existing_path, os.W_OK | os.X_OK):
        raise ValueError(f"{existing_path} is not a directory that this user can write to")
    return directory
