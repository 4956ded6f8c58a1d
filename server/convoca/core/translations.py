import tomllib
from functools import cache
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent.parent


@cache
def load_catalog(language: str) -> dict[str, dict[str, str]]:
    """Join the packages' `locales` files into one document, which refuses a repeated section."""
    paths = PACKAGE_DIRECTORY.glob(f"**/locales/{language}.toml")
    return tomllib.loads("\n".join(path.read_text(encoding="utf-8") for path in paths))


def get_translation(language: str, section: str, key: str) -> str:
    return load_catalog(language)[section][key]
