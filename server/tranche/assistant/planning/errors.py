"""The ways in which planning ends without a query."""

from collections.abc import Sequence

from tranche.assistant.query import Query


class PlanningError(Exception):
    """`message` and `suggestions` are shown to the user."""

    def __init__(self, message: str, suggestions: Sequence[str] = ()) -> None:
        super().__init__(message)
        self.message = message
        self.suggestions = tuple(suggestions)


class UnreadableError(PlanningError):
    """A word is unknown, or the words do not combine into a query."""

    def __init__(self, words: str = "", suggestions: Sequence[str] = ()) -> None:
        problem = f"what “{words}” means here" if words else "how to answer that"
        super().__init__(f"I couldn’t work out {problem}, and I’d rather not guess.", suggestions)


class RefusalError(PlanningError):
    """The question was understood, and has no answer in the data."""


class AmbiguityError(PlanningError):
    """The question has several readings, which are the suggestions."""


class DoubtfulReadingError(Exception):
    """The question has a query, which the user must confirm before it runs."""

    def __init__(self, query: Query) -> None:
        super().__init__("The query needs confirmation.")
        self.query = query


class FundingAccessError(Exception):
    """The question is about funding data, which the user may not read."""
