import unicodedata


def normalize_name(name: str) -> str:
    """Return the key under which names match regardless of case, accents and spacing."""
    decomposed_name = unicodedata.normalize("NFKD", name.casefold())
    unaccented_name = "".join(char for char in decomposed_name if not unicodedata.combining(char))
    return " ".join(unaccented_name.split())
