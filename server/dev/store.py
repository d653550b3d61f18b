"""Signs receipts in both stores' formats with generated keys, so that the real verifiers run."""

import base64
import json
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from fastapi import APIRouter

from hereabouts.core.schemas import ApiModel
from hereabouts.core.settings import Settings
from hereabouts.features.purchases.schemas import Receipt
from hereabouts.gateways.receipts_apple import INTERMEDIATE_OID, LEAF_OID
from hereabouts.models.purchases import Store

APP_ID = "com.example.hereabouts"
PRODUCT_ID = "unlimited_saves"
DER_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    private_key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(
    common_name: str,
    *,
    issuer: Signer | None = None,
    is_ca: bool,
    marker_oid: x509.ObjectIdentifier | None = None,
) -> Signer:
    private_key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=private_key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2100, 1, 1, tzinfo=UTC),
    ).add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(marker_oid, DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    signing_key = issuer.private_key if issuer else private_key
    return Signer(private_key, builder.sign(signing_key, hashes.SHA256()))


class FakeStore:
    def __init__(self) -> None:
        self.root = create_signer("Fake root", is_ca=True)
        self.intermediate = create_signer(
            "Fake intermediate", issuer=self.root, is_ca=True, marker_oid=INTERMEDIATE_OID
        )
        self.leaf = create_signer(
            "Fake leaf", issuer=self.intermediate, is_ca=False, marker_oid=LEAF_OID
        )
        self.google_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def configure_settings(self, settings: Settings) -> Settings:
        """Returns a copy of `settings` that trusts this store's keys."""
        return settings.model_copy(
            update={
                "store_product_id": PRODUCT_ID,
                "apple_root_certificate": self.root.certificate.public_bytes(Encoding.DER),
                "apple_bundle_id": APP_ID,
                "google_license_key": self.google_key.public_key().public_bytes(
                    Encoding.DER, PublicFormat.SubjectPublicKeyInfo
                ),
                "google_package_name": APP_ID,
            }
        )

    def sign_receipt(
        self, store: Store, *, purchase_key: str, account_id: str | None = None, **overrides: Any
    ) -> Receipt:
        """`overrides` replaces fields of the signed payload."""
        if store == Store.APPLE:
            return self.sign_apple_transaction(
                {
                    "bundleId": APP_ID,
                    "productId": PRODUCT_ID,
                    "type": "Non-Consumable",
                    "environment": "Production",
                    "originalTransactionId": purchase_key,
                    "appAccountToken": account_id,
                    "signedDate": int(datetime.now(UTC).timestamp() * 1000),
                    **overrides,
                }
            )
        return self.sign_google_purchase(
            {
                "packageName": APP_ID,
                "productId": PRODUCT_ID,
                "purchaseState": 0,
                "purchaseToken": purchase_key,
                "obfuscatedAccountId": account_id,
                **overrides,
            }
        )

    def sign_apple_transaction(self, payload: dict[str, Any]) -> Receipt:
        chain = [
            base64.b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in (self.leaf, self.intermediate, self.root)
        ]
        key = jwt.Key.load(self.leaf.private_key, "ES256")
        token = jwt.encode(payload, key, headers={"x5c": chain})
        return Receipt(store=Store.APPLE, signed_data=token)

    def sign_google_purchase(self, payload: dict[str, Any]) -> Receipt:
        signed_data = json.dumps(payload)
        signature = self.google_key.sign(signed_data.encode(), padding.PKCS1v15(), hashes.SHA1())
        return Receipt(
            store=Store.GOOGLE,
            signed_data=signed_data,
            signature=base64.b64encode(signature).decode(),
        )


class ReceiptRequest(ApiModel):
    store: Store = Store.APPLE
    account_id: str
    purchase_key: str


def create_store_router(fake_store: FakeStore) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/receipts")
    async def create_receipt(body: ReceiptRequest) -> Receipt:
        return fake_store.sign_receipt(
            body.store, purchase_key=body.purchase_key, account_id=body.account_id
        )

    return router
