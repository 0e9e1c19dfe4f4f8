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

HAS_PREFIX = text("""
    SELECT starts_with(min(term), :word) FROM location_search_terms WHERE term >= :word
""")
# Trigrams miss two swapped letters in a short word, so those spellings are looked up as they are.
SIMILAR_TERMS = text("""
    SELECT term FROM location_search_terms
    WHERE term % :word OR term = ANY(:swapped_words)
    ORDER BY term = ANY(:swapped_words) DESC, similarity(term, :word) DESC
    LIMIT 10
""")

# Terms are never removed, so a prefix that was found once needs no second lookup.
_known_prefixes: set[str] = set()


def split_words(query: str) -> list[str]:
    return normalize_search_text(ZIP_CODE_EXTENSION.sub("", query)).split()[:MAX_WORD_COUNT]


def build_text_query(words: list[str]) -> str:
    """Every word must begin a word of the location, or be a misspelling of one."""
    return " & ".join(f"({' | '.join(_list_alternatives(word))})" for word in words)


def _list_alternatives(word: str) -> list[str]:
    if word in SYNONYMS:
        return [f"{word}:*", SYNONYMS[word]]
    is_plain_word = word.isascii() and word.isalpha()
    if len(word) < MIN_CORRECTED_WORD_LENGTH or not is_plain_word or _is_known_prefix(word):
        return [f"{word}:*"]
    return [word, *_find_corrections(word)]


def _is_known_prefix(word: str) -> bool:
    if word not in _known_prefixes and db.session.scalar(HAS_PREFIX, {"word": word}):
        _known_prefixes.add(word)
    return word in _known_prefixes


def _find_corrections(word: str) -> list[str]:
    swapped_words = [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
    terms = db.session.scalars(SIMILAR_TERMS, {"word": word, "swapped_words": swapped_words}).all()
    ratios = {term: SequenceMatcher(None, word, term).ratio() for term in terms}
    best_ratio = max([MIN_CORRECTION_RATIO, *ratios.values()])
    return [term for term in terms if ratios[term] == best_ratio or term in swapped_words]
