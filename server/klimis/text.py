import unicodedata


def remove_accents(text: str) -> str:
    if text.isascii():
        return text
    decomposed_text = unicodedata.normalize("NFKD", text)
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def normalize_name(name: str) -> str:
    """Return the key under which names match regardless of case, accents and spacing."""
    return " ".join(remove_accents(name.casefold()).split())
