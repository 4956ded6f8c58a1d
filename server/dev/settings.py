from pathlib import Path

from pydantic import HttpUrl, SecretStr

from convoca.core.settings import EnvironmentSettings, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEV_SECRET_KEY = SecretStr("development-only-key-0123456789-abcdefgh")


class DevDatabaseSettings(EnvironmentSettings):
    database_url: str = "postgresql://postgres@127.0.0.1:5432/convoca_dev"


def build_dev_settings(database_url: str, public_url: str = "http://127.0.0.1:8000") -> Settings:
    return Settings(
        database_url=database_url, secret_key=DEV_SECRET_KEY, public_url=HttpUrl(public_url)
    )
