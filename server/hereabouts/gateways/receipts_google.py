"""Google Play purchase data: JSON, with an RSA signature over its exact bytes."""

import base64
from dataclasses import dataclass

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import load_der_public_key

from hereabouts.core.schemas import ApiModel
from hereabouts.gateways.receipts import PurchaseKey, ReceiptRejectedError, VerifiedPurchase

# The signed JSON numbers its states differently from the Billing Library: pending is 4.
PURCHASED_STATE = 0


class PurchaseData(ApiModel):
    package_name: str
    product_id: str
    purchase_state: int
    purchase_token: PurchaseKey
    obfuscated_account_id: str | None = None


@dataclass(frozen=True)
class GoogleReceiptVerifier:
    license_key_der: bytes
    package_name: str
    product_id: str

    def verify_receipt(self, signed_data: str, signature: str | None) -> VerifiedPurchase:
        public_key = load_der_public_key(self.license_key_der)
        assert isinstance(public_key, RSAPublicKey), "Settings validates GOOGLE_LICENSE_KEY"
        try:
            signature_bytes = base64.b64decode(signature or "")
            public_key.verify(signature_bytes, signed_data.encode(), PKCS1v15(), SHA1())
            purchase = PurchaseData.model_validate_json(signed_data)
        except (InvalidSignature, ValueError) as error:
            raise ReceiptRejectedError("signedData is not signed Google Play data") from error
        if (purchase.package_name, purchase.product_id) != (self.package_name, self.product_id):
            raise ReceiptRejectedError("packageName or productId differs from the configured value")
        if purchase.purchase_state != PURCHASED_STATE:
            raise ReceiptRejectedError(f"purchaseState is {purchase.purchase_state}, expected 0")
        return VerifiedPurchase(
            purchase_key=purchase.purchase_token,
            account_token=purchase.obfuscated_account_id,
            # The signed data does not mark test purchases.
            is_sandbox=False,
        )
