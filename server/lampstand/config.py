from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration, read from the environment variables of the same names."""

    # A rejected value can be a secret.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    # 0 disables the periodic job in this process.
    job_interval_seconds: int = Field(default=300, ge=0)
    # Older apps get a 426 and ask their user to update.
    minimum_app_version: str = Field(default="1.0.0", pattern=r"^[0-9]+\.[0-9]+\.[0-9]+$")
    log_level: Literal["info", "warning", "error"] = "info"
    # The domain that serves the `.well-known` files. Passkeys are off while it is empty.
    passkey_domain: str = ""
    passkey_origins: list[str] = []
    apple_app_id: str = ""
    android_certificate_fingerprints: list[str] = []
