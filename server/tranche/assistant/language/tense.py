"""The tense of a question, which decides whether "Friday" is the last or the next."""

import re
from collections.abc import Sequence

from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.tokens import Token

PAST_WORDS = frozenset(list_words("did was were went came returns bounces rejects since"))
# A modal of the speakers, as in "will you show" and "I should know", predicts nothing.
FUTURE_PATTERN = re.compile(
    r"(?<!\bi )(?<!\byou )(?<!\bim )(?<!\bam )(?<!\bwe not )"
    r"\b(will|should|supposed|gonna|we might|might we)\b(?! (i|you)\b)"
    r"|(?<!\bim )(?<!\bam )\bgoing to (be|get|go|do|have|make|take|see|come|bring|pay|owe|fund|hit"
    r"|clear|bounce|miss|default|collect|pull|debit|accept|sign|close|approve|decline|send|receive"
    r"|finish|end|renew|run)\b"
)
DEADLINE_PATTERN = re.compile(r"\b(payments|coming in) (by|through|up to) \w+day\b")
OBLIGATION_PATTERN = re.compile(
    r"\b(must|(has|have|needs?) to|would we|we would) (pay|collect|remit)\b"
)


def has_past_tense(tokens: Sequence[Token]) -> bool:
    return any(token.word.endswith("ed") or token.word in PAST_WORDS for token in tokens)


def has_future_tense(tokens: Sequence[Token]) -> bool:
    return FUTURE_PATTERN.search(" ".join(token.word for token in tokens)) is not None


def has_deadline(tokens: Sequence[Token]) -> bool:
    """Whether payments are asked for up to a day, as in "payments by Friday"."""
    return DEADLINE_PATTERN.search(" ".join(token.word for token in tokens)) is not None


def has_obligation(tokens: Sequence[Token]) -> bool:
    """Whether a payment is said to be owed, as in "who has to pay on Friday"."""
    return OBLIGATION_PATTERN.search(" ".join(token.word for token in tokens)) is not None
