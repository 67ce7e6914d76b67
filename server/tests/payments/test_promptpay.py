from io import StringIO

import pytest

from app.integrations.promptpay import PromptPayProvider

provider = PromptPayProvider(biller_id="012345678901200")


def parse_fields(payload):
    """A field is a two-digit tag, a two-digit length and a value of that length."""
    fields = {}
    stream = StringIO(payload)
    while tag := stream.read(2):
        length = int(stream.read(2))
        fields[tag] = stream.read(length)
    return fields


def test_bill_payment_keeps_the_leading_zero_of_the_biller_id():
    fields = parse_fields(provider.create_qr("REF1", 60_050))

    expected_fields = {"00": "A000000677010112", "01": "012345678901200", "02": "REF1"}
    assert parse_fields(fields["30"]) == expected_fields


@pytest.mark.parametrize(("amount_satang", "expected_text"), [(60_050, "600.50"), (5, "0.05")])
def test_amount_has_two_decimals(amount_satang, expected_text):
    assert parse_fields(provider.create_qr("REF1", amount_satang))["54"] == expected_text


def test_checksum_keeps_its_leading_zero():
    assert provider.create_qr("REF8562", 60_050).endswith("63040CBD")
