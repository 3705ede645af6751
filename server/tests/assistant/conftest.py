import pytest

from tests.assistant.evaluation.storage import open_book


@pytest.fixture(scope="session")
def book(database_url):
    """The evaluation's book, which no test changes."""
    with open_book(database_url) as stored_book:
        yield stored_book
