from pathlib import Path
from typing import Annotated, Literal, Self

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.serialization import load_der_public_key
from pydantic import (
    AfterValidator,
    Base64Bytes,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    SecretStr,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from hereabouts.core.database_url import validate_database_url
from hereabouts.core.mail_address import validate_sender


def validate_certificate(der: bytes) -> bytes:
    x509.load_der_x509_certificate(der)
    return der


def validate_rsa_public_key(der: bytes) -> bytes:
    if not isinstance(load_der_public_key(der), RSAPublicKey):
        raise ValueError("the public key is not an RSA key")
    return der


def split_emails(value: object) -> object:
    return value.lower().replace(",", " ").split() if isinstance(value, str) else value


def split_fingerprints(value: object) -> object:
    return value.upper().replace(",", " ").split() if isinstance(value, str) else value


def validate_base_url(url: HttpUrl) -> HttpUrl:
    if url.query or url.fragment or url.username:
        raise ValueError("the URL must have no query, fragment or user name")
    return url


Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    database_pool_size: int = Field(default=10, ge=1)


class PhotoS3Settings(BaseSettings):
    model_config = DatabaseSettings.model_config

    photo_s3_endpoint: HttpUrl | None = None
    photo_s3_bucket: str | None = None
    photo_s3_access_key_id: str | None = None
    photo_s3_secret_access_key: SecretStr | None = None
    photo_s3_region: str = "us-east-1"
    photo_s3_prefix: str | None = Field(default=None, pattern=r"^[\w-]+(/[\w-]+)*$")

    @model_validator(mode="after")
    def validate_bucket(self) -> Self:
        credentials = (self.photo_s3_access_key_id, self.photo_s3_secret_access_key)
        values = (self.photo_s3_endpoint, self.photo_s3_bucket, *credentials)
        if any(values) and not all(values):
            raise ValueError(
                "PHOTO_S3_ENDPOINT, PHOTO_S3_BUCKET, PHOTO_S3_ACCESS_KEY_ID and"
                " PHOTO_S3_SECRET_ACCESS_KEY must be set together"
            )
        return self


class PhotoStoreSettings(PhotoS3Settings):
    photo_directory: Path | None = None


class Settings(DatabaseSettings, PhotoStoreSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int
    smtp_sender: Annotated[str, AfterValidator(validate_sender)]
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # Gets a mail while reports are open.
    moderation_email: EmailStr | None = None

    # The address of share links and web pages. Without it, the address of the request.
    public_url: Annotated[HttpUrl, AfterValidator(validate_base_url)] | None = None
    contact_email: EmailStr | None = None
    app_store_url: HttpUrl | None = None
    play_store_url: HttpUrl | None = None
    # The team id, a dot and the bundle id.
    apple_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[\w.-]+$")
    android_package_name: str = "app.hereabouts"
    android_certificate_fingerprints: Annotated[
        tuple[Sha256Fingerprint, ...], NoDecode, BeforeValidator(split_fingerprints)
    ] = ()

    # The id of the save-limit unlock, the same in both stores.
    store_product_id: str = "unlimited_saves"
    # The accounts that may redeem an App Store Sandbox receipt.
    store_review_emails: Annotated[frozenset[str], NoDecode, BeforeValidator(split_emails)] = (
        frozenset()
    )
    # Apple Root CA - G3, as base64 DER.
    apple_root_certificate: Annotated[Base64Bytes, AfterValidator(validate_certificate)] | None = (
        None
    )
    apple_bundle_id: str | None = None
    # The Play Console's license key: an RSA public key, as base64 DER.
    google_license_key: Annotated[Base64Bytes, AfterValidator(validate_rsa_public_key)] | None = (
        None
    )
    google_package_name: str | None = None

    @field_validator("photo_directory")
    @classmethod
    def validate_photo_store(cls, directory: Path | None, info: ValidationInfo) -> Path | None:
        if (directory is None) == (info.data.get("photo_s3_bucket") is None):
            raise ValueError("set either this variable or PHOTO_S3_BUCKET")
        return directory

    @model_validator(mode="after")
    def validate_stores(self) -> Self:
        if (self.apple_root_certificate is None) != (self.apple_bundle_id is None):
            raise ValueError("APPLE_ROOT_CERTIFICATE and APPLE_BUNDLE_ID must be set together")
        if (self.google_license_key is None) != (self.google_package_name is None):
            raise ValueError("GOOGLE_LICENSE_KEY and GOOGLE_PACKAGE_NAME must be set together")
        return self
