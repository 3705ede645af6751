"""The pattern syntax, and how a rule rewrites a question."""

import pytest

from tests.assistant.evaluation.book import TODAY
from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.rules import Rule, apply_rules
from tranche.assistant.language.tagger import tag_question
from tranche.assistant.language.terms import Cue, SubjectTerm


def build_matcher(question, facts=()):
    return Matcher(tag_question(question, (), TODAY).tags, frozenset(facts), TODAY)


def rewrite_question(question, *rules):
    sentence = tag_question(question, (), TODAY)
    apply_rules(sentence, rules, frozenset(), TODAY)
    return [tag.term for tag in sentence.tags]


@pytest.mark.parametrize(
    ("pattern", "matching_question", "other_question"),
    [
        ("offers", "offers", "deals"),
        ("~many", "how many", "how much"),
        ("SUBJECT", "offers", "broker"),
        ("OFFERS|DEALS", "deals", "threads"),
        ("OFFERS&PLURAL", "offers", "offer"),
        ("SUBJECT&!OFFERS", "deals", "offers"),
        ("LIST OFFERS", "list the offers", "list, offers"),
        ("LIST +OFFERS", "list offers", "list the offers"),
        ("LIST PERIOD? OFFERS", "list offers", "list deals offers"),
        ("OFFERS $", "offers, deals", "offers deals"),
        ("OFFERS END", "deals, offers", "offers, deals"),
        ("START OFFERS", "the offers", "list offers"),
        ("LIST .. OFFERS", "list deals with offers", "list deals, with offers"),
        ("LIST ... OFFERS", "list deals, with offers", "offers, list deals"),
        ("decline&IMPERATIVE", "please decline it", "did we decline it"),
    ],
)
def test_a_pattern_matches_only_what_its_syntax_says(pattern, matching_question, other_question):
    assert build_matcher(matching_question).has_match(pattern)
    assert not build_matcher(other_question).has_match(pattern)


def test_a_fact_about_the_question_matches_like_a_symbol():
    assert build_matcher("offers", ["FOLLOW_UP"]).has_match("FOLLOW_UP OFFERS")


def test_a_rule_replaces_only_its_target():
    terms = rewrite_question("list offers", Rule("LIST [OFFERS]", "DEALS"))

    assert terms == [Cue.LIST, SubjectTerm("deals")]


def test_a_rule_can_reorder_its_targets():
    terms = rewrite_question("list offers", Rule("[LIST OFFERS]", "$2 $1"))

    assert terms == [SubjectTerm("offers"), Cue.LIST]


@pytest.mark.parametrize("condition", [{"when": "LIST, PERIOD"}, {"unless": "PERIOD, LIST"}])
def test_a_rule_whose_condition_fails_changes_nothing(condition):
    terms = rewrite_question("list offers", Rule("[OFFERS]", "", **condition))

    assert terms == [Cue.LIST, SubjectTerm("offers")]


def test_a_later_rule_does_not_read_the_words_of_a_rewritten_tag():
    terms = rewrite_question("offers", Rule("[offers]", "DEALS"), Rule("[offers]", "THREADS"))

    assert terms == [SubjectTerm("deals")]
