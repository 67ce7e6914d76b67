import pytest

from app.auth.errors import InvalidIdentifierError
from app.auth.identifiers import normalize_identifier


@pytest.mark.parametrize(
    ("identifier", "expected"),
    [
        ("+66812345678", "+66812345678"),
        ("+819012345678", "+819012345678"),
        ("Hana.S+piano@Example.COM", "hana.s+piano@example.com"),
        ("hana@ตัวอย่าง.ไทย", "hana@xn--72c1a1bt4awk9o.xn--o3cw4h"),
    ],
)
def test_valid_identifier_is_normalized(identifier, expected):
    assert normalize_identifier(identifier) == expected


@pytest.mark.parametrize(
    "identifier",
    [
        "",
        "0812345678",
        "+660812345678",
        "+66 81 234 5678",
        "+66๘๑๒๓๔๕๖๗๘",
        "+6681234567890123",
        "hana@example",
        "hana@example.com, leo@example.com",
        "hana@example.com\nBcc: leo@example.com",
    ],
)
def test_invalid_identifier_is_refused(identifier):
    with pytest.raises(InvalidIdentifierError):
        normalize_identifier(identifier)
