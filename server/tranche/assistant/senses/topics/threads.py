"""Settles words about email."""

from tranche.assistant.language.refusals import EMAIL_ADDRESS
from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import RefusalTerm

REPLY = "~replied|~responded|~answered|~reply|~respond|~back"
THREAD = "THREADS|NEEDS_REPLY|IS_UNREAD|IS_UNLINKED"

RULES = (
    Rule(f"supposed|should|must|gotta i|we|to? [{REPLY}|answering&THREADS|UNKNOWN]", "NEEDS_REPLY"),
    Rule(
        "THREADS [waiting]",
        "NEEDS_REPLY",
        unless="DURATION|LENGTH|ELAPSED_TIME|AVERAGE, we waiting",
    ),
    Rule("[backlog|queue]", "NEEDS_REPLY", when="THREADS"),
    Rule("[active]", "", when="THREADS, PERIOD"),
    Rule("[HOW_MUCH|volume]", "COUNT", when=THREAD, unless="DEALS, FIGURE&!AMOUNT"),
    Rule("WHO|BROKER|@broker [wrote|written|write] +in|about|to|PERIOD|$", "THREADS"),
    Rule("from the [BROKER]", "", when="@merchant, THREADS"),
    Rule("[OPEN NOT ARREARS]", "NEEDS_REPLY", when="THREADS"),
    Rule("[owe] .. THREADS|NEEDS_REPLY", "NEEDS_REPLY", when="we|ME owe"),
    Rule("[most overdue] THREADS", "longest NEEDS_REPLY"),
    Rule(
        "[outstanding|overdue|behind_on|late|left|remaining|waiting]",
        "NEEDS_REPLY",
        when="THREADS",
        unless="DEALS|WHO|DURATION|LENGTH|ELAPSED_TIME, we waiting",
    ),
    Rule(
        "NAME +[email] END",
        EMAIL_ADDRESS,
        unless="SUBJECT|FIELD|RANK|COUNT|any|the|did|has ... NAME",
    ),
    Rule("what|whats is? the +[email] for|of NAME END", EMAIL_ADDRESS),
    Rule("what +[email] do we have for|on NAME", EMAIL_ADDRESS),
    Rule(
        f"we|weve|ME NAME? [{REPLY}&THREADS]",
        RefusalTerm("I can tell which threads need a reply, but not when we replied."),
        when="PERIOD|WHEN",
        unless="~hear|~heard",
    ),
    Rule(
        f"we|weve|ME [{REPLY}&THREADS]",
        "$1 COLUMN NEEDS_REPLY",
        when="NAME|INHERITED, did|have we|i",
        unless="~hear|~heard|NEEDS_REPLY",
    ),
    Rule(
        f"we|weve|ME [{REPLY}&THREADS]", "$1 needs_reply=false", unless="~hear|~heard|NEEDS_REPLY"
    ),
    Rule("[answered]", "$1 needs_reply=false", unless="NEEDS_REPLY|needs_reply=, START is|was|has"),
    Rule("[answered]", "$1 COLUMN NEEDS_REPLY", unless="NEEDS_REPLY|needs_reply="),
    Rule("we|were are? +[waiting]", "UNKNOWN", when=THREAD),
    Rule("[new] THREADS", "IS_UNREAD", unless="PERIOD"),
    Rule("[NEEDS_REPLY]", "offer_status=sent", when="OFFERS&!offered"),
    # A deal that is "waiting on us" needs a decision, and a broker needs a reply.
    Rule("[waiting_on_me|waiting_for_me]", "UNDECIDED ME", unless="THREADS|WHO|BROKER|@broker"),
    Rule("[waiting_on_us|waiting_for_us]", "UNDECIDED", unless="THREADS|WHO|BROKER|@broker"),
    Rule("[ME]", "", when=THREAD, unless="ME DEALS|VALUE"),
    # In "emails that came in", the verb is not about a deal's submission.
    Rule(
        "[SUBMISSIONS|SENT&!PLURAL&!INHERITED]",
        "",
        when=f"{THREAD}|DOCUMENTS|STATEMENTS|COMMENTS",
        unless="we|weve SENT, DEALS&PLURAL",
    ),
)
