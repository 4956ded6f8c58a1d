"""File names and directory paths are labels in the database. They never become disk paths."""

import re
import unicodedata
from collections.abc import Collection
from itertools import count
from pathlib import PurePosixPath
from urllib.parse import unquote

from convoca.core.text import build_comparison_key, build_natural_sort_key, is_blank_text

ROOT_PATH = "/"
MAX_DIRECTORY_DEPTH = 6
MAX_DIRECTORY_NAME_LENGTH = 60
# Leaves room for a copy number below the 255-byte limit of a phone's file system.
MAX_FILE_NAME_BYTES = 240
MAX_EXTENSION_LENGTH = 16
# Keeps an index entry with the longest directory path below PostgreSQL's limit of 2,704 bytes.
MAX_SORT_KEY_LENGTH = 300
FORBIDDEN_CHARACTERS = re.compile(r"[/\\\x00-\x1f\x7f]")
# Invisible. Right-to-left text is often copied with them, and they can disguise an extension.
DIRECTION_MARKS = re.compile(r"[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
# Windows ignores these at the end of a name, so "run.bat. " would run as "run.bat".
TRAILING_DOTS_AND_SPACES = re.compile(r"(?<![\s.])[\s.]+\Z")


def normalize_label(label: str) -> str:
    if is_blank_text(label):
        return ""
    return unicodedata.normalize("NFC", DIRECTION_MARKS.sub("", label)).strip()


def normalize_directory_path(path: str) -> str:
    names = [name for name in map(normalize_label, path.split("/")) if name]
    if len(names) > MAX_DIRECTORY_DEPTH:
        raise ValueError(f"must have at most {MAX_DIRECTORY_DEPTH} segments")
    for name in names:
        if len(name) > MAX_DIRECTORY_NAME_LENGTH:
            raise ValueError(f"a segment must have at most {MAX_DIRECTORY_NAME_LENGTH} characters")
        if name in {".", ".."} or FORBIDDEN_CHARACTERS.search(name):
            raise ValueError(
                "a segment must not be '.' or '..', or hold '\\' or control characters"
            )
    return ROOT_PATH + "/".join(names)


def list_path_lineage(path: str) -> list[str]:
    """Return `path` and its ancestors, without the root."""
    lineage = [PurePosixPath(path), *PurePosixPath(path).parents]
    return [str(ancestor) for ancestor in lineage if str(ancestor) != ROOT_PATH]


def adopt_existing_spelling(path: str, existing_paths: Collection[str]) -> str:
    """Return `path` with the letter case of its deepest ancestor in `existing_paths`."""
    paths_by_key = {build_comparison_key(existing): existing for existing in existing_paths}
    for ancestor in list_path_lineage(path):
        if ancestor in existing_paths:
            return path
        if existing_path := paths_by_key.get(build_comparison_key(ancestor)):
            return existing_path + path.removeprefix(ancestor)
    return path


def split_extension(name: str) -> tuple[str, str]:
    extension = PurePosixPath(name).suffix
    if len(extension) > MAX_EXTENSION_LENGTH:
        return name, ""
    return name.removesuffix(extension), extension


def build_file_sort_key(name: str) -> str:
    # A tab sorts before every printable character, so "Lease.pdf" precedes "Lease (2).pdf".
    return "\t".join(map(build_natural_sort_key, split_extension(name)))[:MAX_SORT_KEY_LENGTH]


def sanitize_file_name(name: str) -> str:
    safe_name = FORBIDDEN_CHARACTERS.sub("_", normalize_label(name))
    stem, extension = split_extension(TRAILING_DOTS_AND_SPACES.sub("", safe_name))
    stem_bytes = stem.encode()[: MAX_FILE_NAME_BYTES - len(extension.encode())]
    truncated_name = stem_bytes.decode(errors="ignore") + extension
    return TRAILING_DOTS_AND_SPACES.sub("", truncated_name) or "_"


def decode_multipart_file_name(name: str) -> str:
    """React Native percent-encodes the file name of a form part; other clients send it as is."""
    try:
        return unquote(name, errors="strict")
    except UnicodeDecodeError:
        return name


def choose_unused_name(name: str, used_names: Collection[str]) -> str:
    if name not in used_names:
        return name
    stem, extension = split_extension(name)
    candidates = (f"{stem} ({number}){extension}" for number in count(2))
    return next(candidate for candidate in candidates if candidate not in used_names)
