"""App Store signed transactions: a JWS whose `x5c` header holds the certificate chain."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from jwt import Key, PyJWS, PyJWTError
from pydantic import Base64Bytes, TypeAdapter

from hereabouts.core.schemas import ApiModel, Timestamp
from hereabouts.gateways.receipts import PurchaseKey, ReceiptRejectedError, VerifiedPurchase

# The root also issues developers' certificates. Only the App Store's carry these extensions.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

CHAIN_ADAPTER = TypeAdapter(tuple[Base64Bytes, Base64Bytes, Base64Bytes])
DECODING_ERRORS = (
    InvalidSignature,
    PyJWTError,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class Transaction(ApiModel):
    bundle_id: str
    product_id: str
    type: Literal["Non-Consumable"]
    # App Review buys in the sandbox, against the production server.
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: PurchaseKey
    signed_date: Timestamp
    revocation_date: int | None = None
    app_account_token: str | None = None


def is_valid_at(certificate: x509.Certificate, time: datetime) -> bool:
    return certificate.not_valid_before_utc <= time <= certificate.not_valid_after_utc


@dataclass(frozen=True)
class AppleReceiptVerifier:
    root_certificate_der: bytes
    bundle_id: str
    product_id: str

    def verify_receipt(self, signed_data: str, signature: str | None) -> VerifiedPurchase:
        try:
            transaction = self.decode_transaction(signed_data)
        except DECODING_ERRORS as error:
            raise ReceiptRejectedError("signedData is not an App Store transaction") from error
        if (transaction.bundle_id, transaction.product_id) != (self.bundle_id, self.product_id):
            raise ReceiptRejectedError("bundleId or productId differs from the configured value")
        if transaction.revocation_date is not None:
            raise ReceiptRejectedError("the transaction has a revocationDate")
        return VerifiedPurchase(
            purchase_key=transaction.original_transaction_id,
            account_token=transaction.app_account_token,
            is_sandbox=transaction.environment == "Sandbox",
        )

    def decode_transaction(self, signed_data: str) -> Transaction:
        jws = PyJWS()
        chain = self.load_trusted_chain(jws.get_unverified_header(signed_data).get("x5c"))
        public_key = chain[0].public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise ReceiptRejectedError("the leaf certificate has no elliptic curve key")
        payload = jws.decode(signed_data, Key.load(public_key, "ES256"))
        transaction = Transaction.model_validate_json(payload)
        if not all(is_valid_at(certificate, transaction.signed_date) for certificate in chain):
            raise ReceiptRejectedError("a certificate is not valid at signedDate")
        return transaction

    def load_trusted_chain(self, x5c: object) -> list[x509.Certificate]:
        """Returns leaf, intermediate and root. The configured root replaces the receipt's own."""
        leaf_der, intermediate_der, _ = CHAIN_ADAPTER.validate_python(x5c)
        leaf = x509.load_der_x509_certificate(leaf_der)
        intermediate = x509.load_der_x509_certificate(intermediate_der)
        root = x509.load_der_x509_certificate(self.root_certificate_der)
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise ReceiptRejectedError("the intermediate certificate is not a CA")
        return [leaf, intermediate, root]
