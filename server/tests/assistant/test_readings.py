"""Pins how wordings are read, so that a change to one rule shows which others it disturbs.

The questions of readings.tsv are model-written and model-labelled. Most need a rule of `senses`.
"""

import csv
from pathlib import Path

import pytest

with (Path(__file__).parent / "evaluation" / "readings.tsv").open(encoding="utf-8") as file:
    READINGS = list(csv.DictReader(file, delimiter="\t"))


@pytest.mark.parametrize("reading", READINGS, ids=lambda reading: reading["conversation"])
def test_a_wording_keeps_its_reading(book, reading):
    answer = book.ask(reading["conversation"], reading["role"])

    assert answer.outcome == reading["outcome"]
    assert (answer.interpretation or "-") == reading["interpretation"]
