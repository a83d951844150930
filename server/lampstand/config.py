from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Server configuration, read from the environment variables of the same names."""

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    # 0 disables the periodic job in this process.
    job_interval_seconds: int = Field(default=300, ge=0)
    # The domain that serves the `.well-known` files. Passkeys are off while it is empty.
    passkey_domain: str = ""
    passkey_origins: list[str] = []
    apple_app_id: str = ""
    android_certificate_fingerprints: list[str] = []
