"""Tells what happens to an offer from what happens to a deal, in words such as "sent"."""

from tranche.assistant.language.rules import Rule

OFFER = "#offer|FACTOR_RATE|offer_status=accepted|offer_status=draft"

RULES = (
    # A merchant accepts or rejects an offer, and we approve or decline a deal.
    Rule("DEALS +[said_no]", "offer_status=rejected"),
    Rule("DEALS +[DECLINES] us", "offer_status=rejected"),
    Rule(
        "OFFERS .. [DECLINES&!PLURAL]",
        "offer_status=rejected",
        unless="DEALS that|which DECLINES, we DECLINES, DECLINES +DEALS, AND|COMPARE DECLINES",
    ),
    Rule("[DECLINES] OFFERS", "offer_status=rejected"),
    Rule(
        "[DECLINES&!INHERITED]",
        "offer_status=rejected",
        when=OFFER,
        unless="DEALS .. DECLINES, DECLINES +DEALS, AND|COMPARE DECLINES&PLURAL"
        ", DECLINES&PLURAL AND|COMPARE|^",
    ),
    Rule("[~yes&APPROVALS]", "offer_status=accepted", when="OFFERS", unless="we"),
    Rule(
        "we|weve +[accept|accepted]",
        "APPROVALS",
        unless=OFFER.removesuffix("|offer_status=accepted|offer_status=draft"),
    ),
    Rule(
        "[accept|accepted]", "APPROVALS", when="app|apps|application|applications", unless="OFFERS"
    ),
    Rule(
        "[CONVERSION_RATE]", "offer_status=accepted", when="OFFERS, COUNT|which", unless="FUNDINGS"
    ),
    Rule("[CONVERSION_RATE]", "ACCEPTANCE_RATE", when="OFFERS", unless="FUNDINGS"),
    Rule("START [drafts] COMPARATOR", "$1 OFFERS"),
    # "Sent" is a submission for a deal, and for an offer either its status or "not a draft".
    Rule("[OPEN|PENDING]", "", when="offer_status=draft"),
    Rule("status=contracts_out to be [offer_status=accepted]", ""),
    Rule("[NOT SENT]", "", when="offer_status=draft"),
    Rule("[~out&FUNDINGS]", "ISSUED", when="OFFERS"),
    Rule("[~out&FUNDINGS]", "", when="DECLINES|APPROVALS&PLURAL"),
    Rule(
        "APPROVALS|DECLINES|DECISIONS&PLURAL .."
        " [issued|extended|delivered|receive|received|went_out|go_out]",
        "",
    ),
    Rule(
        "[outstanding|out_there|on_the_street|left|remaining]", "offer_status=sent", when="OFFERS"
    ),
    Rule("NOT [OFFERS +VALUE]", "$2 $1"),
    Rule("OFFERS .. [NOT SENT] !BY", "offer_status=draft"),
    Rule("NOT [SENT] .. OFFERS", "offer_status=sent,accepted,rejected"),
    Rule("to|be +[SENT&~send|~sent]", "offer_status=draft", when="OFFERS"),
    Rule("@broker +[SENT&!out|REWRITTEN]", "SUBMISSIONS", unless="SENT +OFFERS"),
    Rule("any|the|ALL +[sent] +OFFERS", "offer_status=sent", unless="PERIOD"),
    Rule("START|for|on|of [sent] +OFFERS", "offer_status=sent", unless="COUNT"),
    Rule("[offer_status=draft] on VALUE|NAME? DEALS", "$1 OFFERS", unless="OFFERS"),
    Rule(
        "[SENT&!out|REWRITTEN]",
        "ISSUED",
        when=f"{OFFER}|TERM_DAYS, PERIOD|we|weve|did|were|been",
        unless="NOW|WAITING_DAYS, COMPARE VALUE, VALUE COMPARE, SENT AND|OR VALUE",
    ),
    Rule("[SENT]", "offer_status=sent", when=OFFER),
    Rule("still [out]", "BALANCE", when="#syndication|#funding|@syndicator|SYNDICATOR"),
    Rule(
        "[out]",
        "BALANCE",
        when="HOW_MUCH|SUM",
        unless="SUBJECT&!DEALS, VALUE&!SENT, FIGURE&!AMOUNT",
    ),
    Rule("have|NOW +[out]", "offer_status=sent OFFERS", when="TERM_DAYS|FACTOR_RATE"),
    Rule("have|NOW +[out]", "BALANCE", when="FUNDINGS|AMOUNT", unless="VALUE&!SENT"),
    Rule(
        "[out]",
        "",
        when="status=|FUNDINGS|BALANCE|POSITIONS|WHAT_IF|work|out&SENT, SUBJECT|FIELD|VALUE&!SENT",
        unless="COMPANY_AMOUNT",
    ),
    Rule("we|weve +RANK? +[SENT&~send|~sent]", "UNKNOWN", unless="FUNDINGS"),
    Rule(
        "[SENT&!ISSUED&~send|~sent|~sends|~sending|~issued|~delivered|~forwarded|~shipped|~floated"
        "|~presented]",
        "SUBMISSIONS",
    ),
    Rule("[SENT&~out]", "", when="FUNDINGS"),
    Rule("[SENT&~out]", "UNKNOWN", unless="FOLLOW_UP"),
    Rule(
        "DEALS|NAME [received|receive] .. FUNDINGS|OFFERS",
        "",
        unless="received PERIOD, received from",
    ),
    Rule(
        "APPROVALS|DECLINES|DECISIONS|OFFERS&PLURAL NAME? [SUBMISSIONS&!PLURAL]",
        "",
        unless="DEALS|AND|COMPARE",
    ),
    Rule("OFFERS .. DEALS [took_in|took|take|takes]", "offer_status=accepted"),
    Rule("what|whats|anything [landed|land|hit]", "SUBMISSIONS", unless="SUBJECT|VALUE"),
    Rule("need|have|ME to [look_at|review]", "UNDECIDED", when="ME", unless="SUBJECT&!DEALS"),
    Rule("NOT [SUBMISSIONS|originate|originated&!PLURAL] BY? @broker", ""),
    Rule("[DEALS +PERIOD] NOT EVENT|OFFERS", "SUBMISSIONS $2"),
    Rule("!EVENT|OFFERS PERIOD +[DEALS] .. EVENT|OFFERS", "SUBMISSIONS"),
    Rule("[DEALS] +from PERIOD .. EVENT|OFFERS", "SUBMISSIONS"),
    Rule("[DEALS] VALUE in OFFERS", ""),
    Rule("[offer_status=accepted|offer_status=rejected] PERIOD", "$1 OFFERS", unless="OFFERS"),
    Rule(
        "[created|added|received|receive|got_in&SUBMISSIONS]",
        "",
        when="OFFERS",
        unless="DEALS +SUBMISSIONS PERIOD",
    ),
)
