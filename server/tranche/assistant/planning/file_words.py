"""Settles words about the contents of a deal's file: positions, documents and email."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.language import values
from tranche.assistant.language.refusals import EMAIL_ADDRESS
from tranche.assistant.language.terms import (
    AggregationTerm,
    Cue,
    FieldTerm,
    NameTerm,
    NumberTerm,
    SubjectTerm,
)
from tranche.assistant.language.values import AMOUNT, build_value
from tranche.assistant.planning.draft import Draft, get_tag_subject
from tranche.assistant.planning.errors import RefusalError, UnreadableError
from tranche.assistant.planning.topics import DEALS, has_period, is_about
from tranche.assistant.query import Aggregation

REPLY_VERBS = ("replied", "responded", "answered", "reply", "respond", "answer", "back")


def resolve_positions(draft: Draft) -> None:
    sentence, merchant = draft.sentence, draft.find_name("merchant")
    has_funder = bool(sentence.find_fields("funder") or draft.find_name("funder"))
    for tag in sentence.find_fields("is_stacked"):
        if merchant or sentence.find_fields("funder"):
            tag.replace_term(SubjectTerm("positions"))
    for tag in sentence.find_subjects("positions") if merchant else []:
        # "Who is in first position" is one of the merchant's positions, and no condition on it.
        for part in [item for item in sentence.tags if item.start == tag.start and item is not tag]:
            sentence.remove_tag(part)
    for tag in sentence.find_subjects("fundings"):
        is_advance = tag.tokens[0].stem in ("advance", "mca", "loan")
        is_elsewhere = has_funder or sentence.has_word("else", "elsewhere")
        if (merchant and is_advance and not merchant.has_funding) or (
            is_elsewhere and (merchant or is_advance)
        ):
            tag.replace_term(SubjectTerm("positions"))
    for tag in sentence.find_subjects("fundings") if not merchant else []:
        is_counted = isinstance(sentence.get_previous(tag).term, NumberTerm) and sentence.has_word(
            "have", "has", "with"
        )
        if tag.tokens[0].stem in ("advance", "mca", "loan") and (
            is_counted or sentence.has_word("already")
        ):
            tag.replace_term(SubjectTerm("positions"))
    for tag in (
        sentence.find_subjects("payments", "collections")
        if merchant and sentence.has_word("else")
        else []
    ):
        tag.replace_term(SubjectTerm("positions"))
    if (
        merchant
        and sentence.has_cue(Cue.WHO)
        and len(sentence.find_all(NameTerm)) == 1
        and any(tag.text.startswith("owe") for tag in sentence.tags)
    ):
        sentence.insert_term(sentence.tags[-1], SubjectTerm("positions"))
    if sentence.has_word("reply", "response", "answer") and sentence.find_subjects("threads"):
        for tag in sentence.find_fields("balance"):
            if tag.text == "owe" and tag.follows_word("we", "i"):
                tag.replace_term(FieldTerm("needs_reply"))
    is_unfunded = merchant and not merchant.has_funding and sentence.has_cue(Cue.WHO)
    for tag in sentence.find_subjects("collections") if is_unfunded else []:
        tag.replace_term(SubjectTerm("positions"))
    for tag in sentence.find_fields("position_count") if sentence.find_fields("funder") else []:
        tag.replace_term(SubjectTerm("positions"))
        sentence.insert_term(tag, AggregationTerm(Aggregation.COUNT))
    has_figure = sentence.find_fields("balance", "day") or sentence.find_subjects(
        "payments", "collections"
    )
    if has_funder and has_figure and not sentence.find_subjects("positions"):
        sentence.insert_term(sentence.tags[-1], SubjectTerm("positions"))
    if sentence.find_subjects("positions") and (months := sentence.find_fields("month")):
        months[0].replace_term(FieldTerm("monthly_cost"))
        sentence.consume_terms(Cue.PER)
        for tag in sentence.find_subjects("positions", "payments", "collections"):
            sentence.remove_tag(tag)
    for tag in sentence.find_fields("has_falling_deposits") if merchant else []:
        tag.replace_term(FieldTerm("deposits"))
        sentence.insert_term(tag, Cue.TREND)


def resolve_replies(draft: Draft) -> None:
    """ "Emails we answered" need no reply, and "did we answer Atlas" asks whether they do."""
    sentence = draft.sentence
    for tag in (
        sentence.find_fields("balance", "arrears") if sentence.find_subjects("threads") else []
    ):
        if tag.text in ("outstanding", "overdue", "behind on", "late") and not sentence.find_terms(
            DEALS, Cue.WHO
        ):
            tag.replace_term(FieldTerm("needs_reply"))
    for tag in sentence.find_subjects("threads"):
        is_owned = isinstance(sentence.get_previous(tag).term, NameTerm) and not tag.lead
        if tag.text == "email" and is_owned and len(sentence.tags) == 2:
            raise RefusalError(EMAIL_ADDRESS.message)
        if set(tag.text.split()).isdisjoint(REPLY_VERBS) or tag.text.startswith("hear"):
            continue
        is_ours = tag.follows_word("we", "weve") or sentence.get_previous(tag).term == Cue.ME
        if not (is_ours or tag.text == "answered"):
            continue
        if has_period(sentence):
            raise RefusalError("I can tell which threads need a reply, but not when we replied.")
        if sentence.has_type(NameTerm):
            draft.columns.append("needs_reply")
        else:
            sentence.insert_term(tag, build_value(needs_reply="false"))


def resolve_arrivals(draft: Draft) -> None:
    """In "emails that came in", the verb is not about a deal's submission."""
    sentence = draft.sentence
    nouns = [tag for tag in sentence.find_subjects("deals", "submissions") if tag.is_plural]
    if is_about(draft, Entity.THREAD, Entity.DOCUMENT, Entity.STATEMENT) and not nouns:
        for tag in sentence.find_subjects("submissions"):
            sentence.remove_tag(tag)
    for tag in sentence.find_subjects("fundings") if sentence.find_subjects("declines") else []:
        if tag.text.endswith(" out"):
            # "Declines that she handed out"
            sentence.remove_tag(tag)
    for tag in sentence.find_subjects("submissions"):
        noun = get_tag_subject(sentence.get_previous(tag))
        is_child = noun is not None and noun.name in ("collections", "returns", "comments")
        if is_child and not tag.is_plural:
            sentence.remove_tag(tag)


def resolve_documents(draft: Draft) -> None:
    """A merchant's contract is a document, and deals at "contracts" are in that status."""
    sentence, merchant = draft.sentence, draft.find_name("merchant")
    for tag in sentence.find_terms(build_value(document_kind="contract")):
        if not merchant and not is_about(draft, Entity.DOCUMENT):
            is_absent = sentence.get_previous(tag).text in ("no", "without")
            statuses = "contracts_out funded closed" if is_absent else "contracts_out"
            tag.replace_term(build_value(status=statuses))
    if sentence.find_terms(build_value(status="contracts_out")) and not merchant:
        for tag in sentence.find_subjects("documents"):
            sentence.remove_tag(tag)
    for tag in sentence.find_subjects("documents") if is_about(draft, Entity.THREAD) else []:
        if tag.text.startswith("attach"):
            tag.replace_term(FieldTerm("has_attachments"))
    for tag in sentence.find_fields("document_kind"):
        if tag.text in ("type", "types") and not is_about(draft, Entity.DOCUMENT):
            raise UnreadableError(tag.text)
    for tag in sentence.find_terms(DEALS) if merchant else []:
        if tag.text == "files":
            tag.replace_term(SubjectTerm("documents"))
    for tag in sentence.find_fields("term_days"):
        if tag.text == "terms" and merchant:
            for name in ("payment", "factor_rate", AMOUNT):
                sentence.insert_term(tag, FieldTerm(name))
    for tag in sentence.find_fields("needs_reply"):
        is_mail = is_about(draft, Entity.THREAD) or sentence.has_cue(Cue.WHO)
        is_mail |= bool(sentence.find_fields("broker") or draft.find_name("broker"))
        for verb in sentence.find_subjects("decisions", "approvals"):
            if verb is sentence.get_next(tag) and verb.follows_word("to"):
                sentence.remove_tag(verb)
                is_mail = False
        is_about_deals = bool(sentence.find_terms(DEALS)) and sentence.has_word("waiting")
        is_about_deals &= not is_about(draft, Entity.OFFER)
        if (tag.text.endswith((" me", " us")) or is_about_deals) and not is_mail:
            tag.replace_term(values.UNDECIDED)
            if tag.text.endswith("me"):
                sentence.insert_term(tag, Cue.ME)
