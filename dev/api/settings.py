"""Development defaults, which environment variables and `.env` override."""

from pathlib import Path

from pydantic import SecretStr

from milstolpe.core.settings import DatabaseSettings, DatabaseUrl, Settings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "content"
DATA_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / ".data"

SIGNING_KEY = SecretStr("development-signing-key-that-is-not-secret")
MIN_BCRYPT_ROUNDS = 4


class DevelopmentSettings(DatabaseSettings, env_file=REPOSITORY_DIRECTORY / ".env"):
    database_url: DatabaseUrl = "postgresql://localhost/milstolpe_dev"
    database_pool_size: int = 8
    api_port: int = 8000


def build_app_settings(media_directory: Path) -> Settings:
    """Use the cheapest password hashing, which keeps seeding and tests fast."""
    return Settings(
        media_directory=media_directory, signing_key=SIGNING_KEY, bcrypt_rounds=MIN_BCRYPT_ROUNDS
    )
