"""The rules that apply before a follow-up is linked to the previous query, in order."""

from tranche.assistant.senses.wording import (
    continuations,
    jargon,
    negations,
    orders,
    pronouns,
    quantities,
    redundancies,
    requests,
    sorting,
    speakers,
    unsupported,
    verbs,
)

RULES = (
    *orders.RULES,
    *speakers.RULES,
    *continuations.RULES,
    *unsupported.RULES,
    *verbs.RULES,
    *quantities.RULES,
    *sorting.RULES,
    *jargon.RULES,
    *redundancies.RULES,
    *negations.RULES,
    *pronouns.RULES,
    *requests.RULES,
)
