import unicodedata


def normalize_text(text: str) -> str:
    """Return `text` without case and accents, for searching and sorting."""
    decomposed = unicodedata.normalize("NFKD", text)
    return "".join(char for char in decomposed if not unicodedata.combining(char)).casefold()
