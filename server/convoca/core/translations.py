import tomllib
from functools import cache
from pathlib import Path

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_catalog(language: str) -> dict[str, dict[str, str]]:
    return tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def get_translation(language: str, section: str, key: str) -> str:
    return load_catalog(language)[section][key]
