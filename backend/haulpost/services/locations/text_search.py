"""Turns what a driver typed into keys of Location.search_keys."""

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

# For each word that begins no term. Trigrams miss two swapped letters in a short word, so those
# spellings are looked up as they are.
SIMILAR_TERMS = text("""
    SELECT word, ARRAY(
        SELECT term FROM location_search_terms
        WHERE term % word OR term = ANY(CAST(:swapped_words AS text[]))
        ORDER BY term = ANY(CAST(:swapped_words AS text[])) DESC, similarity(term, word) DESC
        LIMIT 10
    )
    FROM unnest(CAST(:words AS text[])) AS word
    WHERE (
        SELECT starts_with(min(term), word) FROM location_search_terms WHERE term >= word
    ) IS NOT TRUE
""")


def split_words(query: str) -> list[str]:
    return normalize_search_text(ZIP_CODE_EXTENSION.sub("", query)).split()[:MAX_WORD_COUNT]


def list_word_keys(words: list[str]) -> list[list[str]]:
    """For each word, the keys of the words that it begins, abbreviates or misspells."""
    substitutes = _find_corrections(list(filter(_is_correctable, words)))
    substitutes |= {word: [SYNONYMS[word]] for word in words if word in SYNONYMS}
    return [[word, f"{word}-", *substitutes.get(word, [])] for word in words]


def _is_correctable(word: str) -> bool:
    return len(word) >= MIN_CORRECTED_WORD_LENGTH and word.isascii() and word.isalpha()


def _find_corrections(words: list[str]) -> dict[str, list[str]]:
    if not words:
        return {}
    swapped_words = [swapped for word in words for swapped in _swap_letters(word)]
    rows = db.session.execute(SIMILAR_TERMS, {"words": words, "swapped_words": swapped_words})
    return {word: _select_closest_terms(word, terms) for word, terms in rows}


def _swap_letters(word: str) -> list[str]:
    return [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]


def _select_closest_terms(word: str, terms: list[str]) -> list[str]:
    ratios = {term: SequenceMatcher(None, word, term).ratio() for term in terms}
    best_ratio = max([MIN_CORRECTION_RATIO, *ratios.values()])
    swapped_words = _swap_letters(word)
    return [term for term in terms if ratios[term] == best_ratio or term in swapped_words]
