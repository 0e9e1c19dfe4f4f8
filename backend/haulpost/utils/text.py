import re
import unicodedata


def normalize_search_text(text: str) -> str:
    """Lower-case `text` and drop accents and punctuation: "Love’s #12" becomes "loves 12"."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    without_marks = re.sub(r"[\u0300-\u036f'’‘ʻ`.]", "", decomposed)
    return " ".join(re.findall(r"[^\W_]+", without_marks))
