"""Thai QR bill-payment payloads, in the EMVCo tag-length-value format."""

import binascii

from app.currency import SATANG_PER_BAHT

BILL_PAYMENT_APPLICATION_ID = "A000000677010112"
CHECKSUM_FIELD_HEADER = "6304"
CHECKSUM_INITIAL_VALUE = 0xFFFF


def encode_field(tag: str, value: str) -> str:
    return f"{tag}{len(value):02d}{value}"


def build_promptpay_payload(biller_id: str, reference: str, amount_satang: int) -> str:
    baht, satang = divmod(amount_satang, SATANG_PER_BAHT)
    # A bill payment (tag 30) carries a reference. A plain transfer (tag 29) does not, so two
    # payments of one amount could not be told apart.
    bill_payment = (
        encode_field("00", BILL_PAYMENT_APPLICATION_ID)
        + encode_field("01", biller_id)
        + encode_field("02", reference)
    )
    payload = (
        encode_field("00", "01")  # Payload format version.
        + encode_field("01", "12")  # Single-use QR.
        + encode_field("30", bill_payment)
        + encode_field("53", "764")  # ISO 4217 code of the baht.
        + encode_field("54", f"{baht}.{satang:02d}")
        + encode_field("58", "TH")
        + CHECKSUM_FIELD_HEADER
    )
    return f"{payload}{binascii.crc_hqx(payload.encode(), CHECKSUM_INITIAL_VALUE):04X}"


class PromptPayProvider:
    """Issues QR codes that pay the operator's biller ID.

    PromptPay has no status query. Transfers arrive by signed webhook or from staff.
    """

    def __init__(self, biller_id: str) -> None:
        self._biller_id = biller_id

    def create_qr(self, reference: str, amount_satang: int) -> str:
        return build_promptpay_payload(self._biller_id, reference, amount_satang)
