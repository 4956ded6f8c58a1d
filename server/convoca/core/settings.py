import sys
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AfterValidator,
    DirectoryPath,
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from convoca.core.setting_validators import (
    validate_database_url,
    validate_mailbox,
    validate_writable_directory,
)
from convoca.core.text import normalize_email

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12

WritableDirectory = Annotated[Path, AfterValidator(validate_writable_directory)]


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_loopback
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
    forwarded_allow_ips: str = "127.0.0.1,::1"


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1)


class BallotKeySettings(EnvironmentSettings):
    ballot_key_directory: WritableDirectory


class StorageSettings(BallotKeySettings, DatabaseSettings):
    file_storage_directory: WritableDirectory

    @field_validator("file_storage_directory")
    @classmethod
    def reject_nested_key_directory(cls, directory: Path, info: ValidationInfo) -> Path:
        key_directory = info.data.get("ballot_key_directory")
        if key_directory and key_directory.resolve().is_relative_to(directory.resolve()):
            raise ValueError(
                "must not contain BALLOT_KEY_DIRECTORY, which backups must not archive"
            )
        return directory


class CommunityCreationSettings(EnvironmentSettings):
    max_communities_per_user: int = Field(default=20, ge=0)
    # If empty, every user can create root communities.
    community_creators: Annotated[frozenset[EmailStr], NoDecode] = frozenset()

    @field_validator("community_creators", mode="before")
    @classmethod
    def split_addresses(cls, addresses: object) -> object:
        if isinstance(addresses, str):
            return [normalize_email(address) for address in addresses.replace(",", " ").split()]
        return addresses


class Settings(CommunityCreationSettings, DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl
    smtp_max_connections: int = Field(default=4, ge=1)
    server_name: str | None = Field(default=None, max_length=100)
    contact_email: EmailStr | None = None
    ios_app_url: HttpUrl | None = None
    android_app_url: HttpUrl | None = None
    page_directory: DirectoryPath | None = None

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -base64 48`"
            )
        return secret_key

    @property
    def public_host(self) -> str:
        """`public_url` as a member types it into the app."""
        return self.build_public_url("").partition("://")[2]

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


class ProductionSettings(StorageSettings, Settings):
    min_free_disk_mb: int = Field(default=1024, ge=0)
    push_gateway_url: HttpUrl | None = None
    push_ios_bundle_id: str = "org.convoca.app"

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https":
            raise ValueError("must start with https://")
        return public_url

    @field_validator("push_gateway_url")
    @classmethod
    def require_https_for_remote_host(cls, url: HttpUrl | None) -> HttpUrl | None:
        if url and url.scheme != "https" and not is_loopback_host(str(url.host)):
            raise ValueError(f"must start with https:// for remote host={url.host}")
        return url


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    from_address: Annotated[str, Field(pattern=r"^.*\S@\S.*$"), AfterValidator(validate_mailbox)]

    @field_validator("password")
    @classmethod
    def require_complete_login(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if (password is None) != (info.data.get("username") is None):
            raise ValueError("must be set together with SMTP_USERNAME")
        return password

    @field_validator("security")
    @classmethod
    def require_tls_for_remote_host(cls, security: str, info: ValidationInfo) -> str:
        host = info.data.get("host")
        if security == "none" and host and not is_loopback_host(host):
            raise ValueError(f"none is not allowed for remote SMTP_HOST={host}")
        return security


def list_settings_errors(settings_class: type[EnvironmentSettings]) -> list[str]:
    """Return one message for each missing or invalid environment variable."""
    try:
        settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        return [
            f"{prefix}{str(field_error['loc'][0]).upper()}: {field_error['msg']}"
            for field_error in error.errors()
        ]
    return []


def exit_on_invalid_settings(*settings_classes: type[EnvironmentSettings]) -> None:
    error_messages = [
        message
        for settings_class in settings_classes
        for message in list_settings_errors(settings_class)
    ]
    if error_messages:
        sys.exit("\n".join(error_messages))


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
