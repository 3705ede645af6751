"""Reads a participle such as "approved" as a status where it stands among statuses."""

from tranche.assistant.language.rules import Rule

STATUSES = {
    "APPROVALS": "approved",
    "DECLINES": "declined",
    "FUNDINGS": "funded",
    "OFFERS": "offered",
}

RULES = tuple(
    rule
    for event, status in STATUSES.items()
    for value in (f"status={status}",)
    for rule in (
        Rule(f"MOVED .. to|into? [{event}&!PLURAL&!INHERITED]", value, unless=f"{event} .. MOVED"),
        Rule(f"from [{event}&PARTICIPLE] +to", value, when="MOVED|went|go|STATUS_CHANGES"),
        Rule(f"from status= +to [{event}&PARTICIPLE]", value, unless="DAY_FIGURE"),
        Rule(
            f"[{event}&!PLURAL&!INHERITED] +status|stage", value, unless="@merchant, offer status"
        ),
        Rule(f"STATUS [{event}&PARTICIPLE]", value, unless="BY|PER STATUS"),
        Rule(
            f"status= AND|OR|COMPARE|^ COUNT|NOT? [{event}&PARTICIPLE]",
            value,
            unless=f"status= ^ {event} PERIOD|BY",
        ),
        Rule(f"[{event}&PARTICIPLE] AND|OR|COMPARE|^ COUNT? status=", value),
        Rule(
            f"[{event}&PARTICIPLE] OR PARTICIPLE&EVENT|OFFERS", value, unless="PERIOD, we|COMPARE"
        ),
        Rule(f"status= OR [{event}&PARTICIPLE]", value),
        Rule(f"in|at +[{event}&PARTICIPLE]", value, unless=f"{event} +FIELD|SUBJECT"),
        Rule(
            f"[{event}&PARTICIPLE&!INHERITED] $|ONLY|CONTINUATION",
            value,
            when="AFTER_STATUS, CONTINUATION|AND|LIST",
            unless="any|COUNT|which|have",
        ),
    )
)
