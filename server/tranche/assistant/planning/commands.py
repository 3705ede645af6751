"""Tells an order to change or send something from a request to read."""

from tranche.assistant.language.fillers import NEUTRAL_VERBS, NOUNS, VERBS
from tranche.assistant.language.phrases import list_words
from tranche.assistant.language.refusals import READ_ONLY
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import (
    Cue,
    NameTerm,
    NumberTerm,
    RankTerm,
    SubjectTerm,
    UnknownTerm,
)
from tranche.assistant.language.tokens import get_stem
from tranche.assistant.planning.draft import Draft
from tranche.assistant.planning.errors import RefusalError

# These also name data, as "decline" does in "decline count".
COMMAND_VERBS = frozenset(
    list_words(
        "approve decline deny reject fund send email message draft submit upload collect accept"
        " close kill renew debit comment note assign stop put make syndicate reply respond wire"
        " move update change flag increase set schedule mark lower pay clear answer turn refuse"
        " pass lend finance sign charge invest skip return disburse cut"
    )
)
# Before a name, these ask to pass something on.
RELAY_VERBS = frozenset(list_words("tell ask inform let"))
# A filler verb that opens a clause is an order, unless it is one of these.
READ_VERBS = NEUTRAL_VERBS - {"take", "hold"} | {"give", "go", "use", "keep", "generate", "produce"}
ORDER_FILLERS = frozenset(
    word
    for word in f"{VERBS} {NOUNS} record up".split()
    if word not in READ_VERBS and not word.endswith(("ed", "ing")) and get_stem(word) == word
)
DELEGATED_VERBS = COMMAND_VERBS | set(list_words("take look review check handle work"))
PHRASAL_COMMANDS = ("pass on", "sign off on", "green light", "get back to", "write back to")
OUTPUT_CUES = (Cue.LIST, Cue.PER, Cue.SUMMARY, Cue.COMPARE, Cue.TREND)
COMMAND_PARTICLES = ("", "out", "over", "to", "as", "down")
COMMAND_LEAD = frozenset(list_words("please pls plz can could would will you go lets hey ok to"))
QUESTION_LEAD = frozenset(list_words("did do does what how we have has any the our a an is are"))
INTENTION_LEAD = frozenset(list_words("we need want gotta just kindly"))
OBJECT_CUES = (Cue.ALL, Cue.ME, Cue.SET_REFERENCE, Cue.FOCUS_REFERENCE)
ARTICLES = ("a", "an", "the")


def is_command(sentence: Sentence, tag: AnyTag) -> bool:
    """Tell "decline Casa Verde" from "decline count"."""
    if tag.follows_word(*QUESTION_LEAD) and tag.lead != ("we", "need", "to"):
        return False
    if tag.term == Cue.ACTION:
        return True
    following = sentence.get_next(tag)
    is_offer = tag.text in ("offer", "quote", "advance")
    if is_offer and isinstance(following.term, NameTerm) and not following.lead:
        return len(sentence.find_all(NumberTerm)) == 1
    if tag.text in PHRASAL_COMMANDS and isinstance(following.term, NameTerm):
        return True
    if (
        tag.tokens[0].word not in COMMAND_VERBS
        or tag.text.partition(" ")[2] not in COMMAND_PARTICLES
    ):
        return False
    if tag.text == "skip":
        return sentence.has_word("payment", "pull", "debit", "ach")
    if tag.text in ("update", "change") and following.lead[:1] in [("on",), ("in",), ("for",)]:
        return False
    if tag.follows_word(*COMMAND_LEAD) or following.lead[:1] in [(word,) for word in ARTICLES]:
        return True
    if following.lead[:1] in [("from",), ("for",), ("on",), ("with",), ("of",)]:
        return False
    is_object = isinstance(following.term, NameTerm | UnknownTerm | NumberTerm)
    is_object |= following.term in OBJECT_CUES
    return is_object or (tag.text in ("approve", "send", "deny") and following.term is not None)


def is_filler_command(sentence: Sentence, tag: AnyTag) -> bool:
    """Whether the fillers before `tag`, which opens a clause, are an imperative: "put Tony's"."""
    words = [word for word in tag.lead if word not in COMMAND_LEAD | INTENTION_LEAD]
    if tag.lead == ("i", "want") and isinstance(tag.term, NameTerm):
        return sentence.get_next(tag).term is Cue.MOVED
    if not words or not set(words[1:]) <= set(ARTICLES):
        return False
    verb = words[0]
    is_name = isinstance(tag.term, NameTerm)
    later_tags = sentence.tags[sentence.tags.index(tag) + 1 :]
    if tag.term in OUTPUT_CUES or isinstance(tag.term, RankTerm) or sentence.has_cue(Cue.SORT):
        # "Make a list" and "put the biggest first" shape the answer.
        return False
    if verb in ORDER_FILLERS:
        has_object = is_name or tag.term in OBJECT_CUES or bool(words[1:])
        return has_object or any(isinstance(item.term, NameTerm) for item in later_tags)
    if verb == "have" and is_name and later_tags:
        # "Have Dana review it" has a bare verb, where "have Dana's deals funded" has none.
        words = [token.word for token in sentence.tokens if token.start >= tag.end]
        return not DELEGATED_VERBS.isdisjoint(words[:1])
    if verb in ("give", "keep", "get") and is_name and later_tags:
        # "Give Tony's to Dana", "keep Tony's in review" and "get Tony's approved"
        following = later_tags[0]
        has_recipient = isinstance(following.term, NameTerm) and following.follows_word("to", "the")
        is_merchant = tag.term.candidates[0].field == "merchant"
        is_amount = isinstance(following.term, NumberTerm) and verb == "give"
        is_event = following.is_participle and isinstance(following.term, SubjectTerm)
        has_result = (is_event or is_amount) and len(later_tags) == 1
        return has_recipient or (is_merchant and (verb == "keep" or has_result))
    return False


def reject_commands(draft: Draft) -> None:
    sentence = draft.sentence
    is_what_if = draft.previous and draft.previous.terms and sentence.has_type(NumberTerm)
    for tag in sentence.tags:
        if is_what_if and tag.text in ("change", "lower", "increase"):
            # "Lower the factor to 1.3" varies the supposed offer.
            tag.replace_term(Cue.WHAT_IF)
        previous = sentence.get_previous(tag)
        is_first = tag.starts_clause or previous.term in (Cue.AND, Cue.NOW)
        is_relay = isinstance(tag.term, NameTerm) and (
            not RELAY_VERBS.isdisjoint(tag.lead[-1:])
            or (previous.text == "ask" and previous.starts_clause and not tag.lead)
        )
        if (
            is_relay
            and not tag.follows_word("i", "do", "should", "can")
            and not sentence.has_word("what", "how", "why")
        ):
            raise RefusalError(READ_ONLY)
        if is_first and is_command(sentence, tag):
            raise RefusalError(READ_ONLY)
        if tag.starts_clause and is_filler_command(sentence, tag):
            raise RefusalError(READ_ONLY)
