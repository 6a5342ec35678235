"""Configuration, read from environment variables and from `.env` in the working directory."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl
    database_pool_size: int = Field(default=10, ge=1)


class MediaSettings(EnvironmentSettings):
    media_directory: Path


class PasswordSettings(EnvironmentSettings):
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)


class Settings(MediaSettings, PasswordSettings):
    """The settings that `create_app` takes."""

    signing_key: SecretStr = Field(min_length=32)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender: EmailStr


class ProxySettings(EnvironmentSettings):
    forwarded_allow_ips: str = "127.0.0.1,::1"


class ProductionSettings(Settings, DatabaseSettings, SmtpSettings):
    """All that `milstolpe serve` requires."""


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
