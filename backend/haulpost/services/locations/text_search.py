"""Turns what a driver typed into a tsquery over Location.search_vector."""

import re
from difflib import SequenceMatcher

from sqlalchemy import text

from haulpost.extensions import db
from haulpost.services.geocoding import ABBREVIATIONS
from haulpost.utils.text import normalize_search_text

MAX_WORD_COUNT = 8
MIN_CORRECTED_WORD_LENGTH = 4
MIN_CORRECTION_RATIO = 0.7
SYNONYMS = {**ABBREVIATIONS, **{word: short for short, word in ABBREVIATIONS.items()}}
ZIP_CODE_EXTENSION = re.compile(r"(?<=\d{5})-\d{4}\b")

# Trigrams miss two swapped letters in a short word, so those spellings are looked up as they are.
SIMILAR_TERMS = text("""
    SELECT term FROM location_search_terms
    WHERE term % :word OR term = ANY(:swapped_words)
    ORDER BY term = ANY(:swapped_words) DESC, similarity(term, :word) DESC
    LIMIT 10
""")


def split_words(query: str) -> list[str]:
    return normalize_search_text(ZIP_CODE_EXTENSION.sub("", query)).split()[:MAX_WORD_COUNT]


def build_text_query(words: list[str]) -> str:
    """Every word must begin a word of the location."""
    return " & ".join(_match_word(word) for word in words)


def build_corrected_text_query(words: list[str]) -> str | None:
    """Replace each word that no location has by its closest terms; None if nothing changes."""
    corrections = {word: _find_corrections(word) for word in words}
    if not any(corrections.values()):
        return None
    return " & ".join(
        f"({' | '.join(corrections[word])})" if corrections[word] else _match_word(word)
        for word in words
    )


def _match_word(word: str) -> str:
    return f"({word}:* | {SYNONYMS[word]})" if word in SYNONYMS else f"{word}:*"


def _find_corrections(word: str) -> list[str]:
    if len(word) < MIN_CORRECTED_WORD_LENGTH or not word.isalpha():
        return []
    swapped_words = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
    terms = db.session.scalars(SIMILAR_TERMS, {"word": word, "swapped_words": swapped_words}).all()
    if any(term.startswith(word) for term in terms):
        return []
    ratios = {term: SequenceMatcher(None, word, term).ratio() for term in terms}
    best_ratio = max([MIN_CORRECTION_RATIO, *ratios.values()])
    return [term for term in terms if ratios[term] == best_ratio or term in swapped_words]
