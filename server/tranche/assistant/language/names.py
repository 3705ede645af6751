"""Finds the names of brokers, merchants, staff, funders and syndicators in a question."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache

from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.spelling import compute_typo_cost
from tranche.assistant.language.terms import KnownName, NameTerm
from tranche.assistant.language.tokens import Token, get_stem, normalize_question, split_tokens

LEGAL_WORDS = frozenset(list_words("the and of llc inc co corp corporation company ltd lp llp"))
TRADE_WORDS = frozenset(
    list_words(
        "advance advisor advisory associate broker brokerage business capital commercial finance"
        " financial fund funding group holding investment investor iso lending merchant partner"
        " service solution venture"
    )
)
SHORT_FORMS = {
    "st": "street",
    "ave": "avenue",
    "sq": "square",
    "rd": "road",
    "mt": "mount",
    "ctr": "center",
    "pt": "points",
    "cap": "capital",
    "adv": "advance",
    "grp": "group",
    "svc": "services",
    "intl": "international",
    "bro": "brothers",
    "n": "and",
}
MIN_PREFIX_LENGTH = 4
PREFIX_COST = 1.5


@dataclass(frozen=True, slots=True)
class NameMatch:
    name: KnownName
    start: int
    end: int
    cost: float
    """0 when every word is spelled as in the name."""
    is_complete: bool
    """Whether the match has every word that distinguishes the name."""
    is_certain: bool

    @property
    def rank(self) -> tuple[bool, int, float, bool]:
        return self.is_certain, self.end - self.start, -self.cost, self.is_complete


@lru_cache(maxsize=4096)
def split_name(name: str) -> tuple[str, ...]:
    tokens = split_tokens(normalize_question(name))
    return tuple("and" if token.text == "&" else token.text for token in tokens)


def compute_word_cost(token: Token, word: str, is_unknown: bool) -> float | None:
    """Only a word that the vocabulary lacks can be a misspelled or shortened name."""
    typed_stem, stem = get_stem(token.text), get_stem(word)
    if token.text == "fundings" and not token.has_apostrophe:
        # "Keystone fundings" are deals, and no part of Keystone Funding Group.
        return None
    if stem in (typed_stem, token.text, token.word) or word in (
        typed_stem,
        SHORT_FORMS.get(typed_stem),
    ):
        return 0
    if not is_unknown:
        return None
    cost = compute_typo_cost(token.text, word) or compute_typo_cost(typed_stem, stem)
    if cost is None and len(typed_stem) >= MIN_PREFIX_LENGTH and word.startswith(typed_stem):
        return PREFIX_COST
    return cost


def align_next(
    tokens: Sequence[Token], words: Sequence[str], is_unknown: bool
) -> tuple[int, int, float] | None:
    """Match the first of `tokens` and `words`. Return the counts used of each, and the cost."""
    if len(words) > 1 and get_stem(tokens[0].text) == get_stem(words[0] + words[1]):
        return 1, 2, 0
    if len(tokens) > 1 and get_stem(tokens[0].text + tokens[1].text) == get_stem(words[0]):
        return 2, 1, 0
    cost = compute_word_cost(tokens[0], words[0], is_unknown)
    return None if cost is None else (1, 1, cost)


def match_name(
    name: KnownName, tokens: Sequence[Token], start: int, unknown_indexes: frozenset[int]
) -> NameMatch | None:
    """Align the tokens from `start` with the words of `name`, in order, skipping words of it."""
    words = split_name(name.name)
    matched_indexes: list[int] = []
    end, content_end, word_index, total_cost = start, start, 0, 0.0
    while end < len(tokens) and word_index < len(words):
        alignment = align_next(tokens[end : end + 2], words[word_index:], end in unknown_indexes)
        if alignment is None:
            # After a gap, a word of the vocabulary is a part of the question, not of the name.
            is_skippable = end in unknown_indexes or words[word_index] in LEGAL_WORDS
            if matched_indexes and not is_skippable:
                break
            word_index += 1
            continue
        token_count, word_count, cost = alignment
        matched_indexes += range(word_index, word_index + word_count)
        end, word_index, total_cost = end + token_count, word_index + word_count, total_cost + cost
        if words[word_index - 1] not in ("the", "and", "of"):
            content_end = end
    generic_words = LEGAL_WORDS if name.field == "merchant" else LEGAL_WORDS | TRADE_WORDS
    core = [index for index, word in enumerate(words) if get_stem(word) not in generic_words]
    core = core or list(range(len(words)))
    matched_core = [index for index in core if index in matched_indexes]
    if not matched_core or (matched_indexes[0] not in core and words[matched_indexes[0]] != "the"):
        return None
    is_complete = matched_core == core
    has_unknown_word = not unknown_indexes.isdisjoint(range(start, content_end))
    if not has_unknown_word and not (is_complete and content_end - start > 1):
        return None
    is_certain = core[0] in matched_core or len(matched_core) > 1 or name.field == "assignee"
    return NameMatch(
        name, start, content_end, total_cost, is_complete or name.field == "assignee", is_certain
    )


def list_possible_starts(
    name: KnownName, tokens: Sequence[Token], unknown_indexes: frozenset[int]
) -> list[int]:
    """A known word can begin only the start of a name, and an unknown one any of its words."""
    words = split_name(name.name)
    initials = {word[0] for word in words}
    first_words = words[:2] if words[:1] == ("the",) else words[:1]
    return [
        index
        for index, token in enumerate(tokens)
        if any(word.startswith(get_stem(token.text)) for word in first_words)
        or (index in unknown_indexes and not initials.isdisjoint(token.text[:2]))
    ]


def find_names(
    names: Iterable[KnownName], tokens: Sequence[Token], unknown_indexes: frozenset[int]
) -> list[tuple[NameMatch, NameTerm]]:
    """Return the best match for each span of `tokens`, with every name that matches as well."""
    matches = [
        match
        for name in names
        for start in list_possible_starts(name, tokens, unknown_indexes)
        if (match := match_name(name, tokens, start, unknown_indexes))
    ]
    spans: list[tuple[NameMatch, NameTerm]] = []
    for best in sorted(matches, key=lambda match: match.rank, reverse=True):
        if all(best.end <= taken.start or taken.end <= best.start for taken, _ in spans):
            ties = {
                match.name
                for match in matches
                if (match.start, match.rank) == (best.start, best.rank)
            }
            spans.append((best, NameTerm(tuple(sorted(ties)), best.is_certain)))
    return spans


def find_whole_name(names: Iterable[KnownName], text: str) -> tuple[KnownName, ...]:
    """Return the names that fit all of `text`, which is known to be a name."""
    tokens = split_tokens(normalize_question(text))
    spans = find_names(names, tokens, frozenset(range(len(tokens))))
    whole = (term for match, term in spans if (match.start, match.end) == (0, len(tokens)))
    return next(whole, NameTerm(())).candidates
