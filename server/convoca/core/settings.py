from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


class EnvironmentSettings(BaseSettings):
    """Base of the settings classes. Each field reads the upper-case environment variable."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class ListenSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=2, ge=1)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -base64 48`"
            )
        return secret_key

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(Settings):
    file_storage_directory: Path
    push_gateway_url: HttpUrl | None = None
    push_ios_bundle_id: str = "org.convoca.app"

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https":
            raise ValueError("PUBLIC_URL must start with https://")
        return public_url


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    from_address: str

    @model_validator(mode="after")
    def require_tls_for_remote_host(self) -> Self:
        if self.security == "none" and not is_loopback_host(self.host):
            raise ValueError(f"SMTP_SECURITY=none is not allowed for remote SMTP_HOST={self.host}")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
