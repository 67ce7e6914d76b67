def extract_digits(text: str) -> str:
    """Return the digits of `text` in ASCII, whichever script they were typed in."""
    return "".join(str(int(character)) for character in text if character.isdecimal())
