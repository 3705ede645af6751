"""Tells whose rows a question is about from who is asking it."""

from tranche.assistant.language.rules import Rule

RELAY = "asking|asked|wants|wondering|chasing|bugging"

RULES = (
    # "I" selects the user's rows in "what did I approve", and not in "I'd like to know".
    Rule("do|did|have|had|am|was +[i&ME]", "ME"),
    Rule(
        "[i|ive&ME] +SUBJECT|FIELD|VALUE|NOT|NOW|MOVED|ALL_TIME|made|did|gotta|must|have|had|got|am"
        "|was|already",
        "ME",
        unless="i have|gotta|must to? tell|ask|call|know|see|check|explain|answer",
    ),
    Rule("[i|ive&ME]", ""),
    Rule("ASSIGNEE|NOT|belong|belongs [to_me]", "ME"),
    Rule("[to_me]", ""),
    Rule("[my] +way|end|side|question|understanding|boss", ""),
    Rule("[2] +me", "ME", when="ASSIGNEE"),
    Rule("[left for me]", "ME"),
    Rule("CONTINUATION|AND for? [me] END", "ME", when="FOLLOW_UP"),
    Rule(
        "VALUE|DEALS|EVENT|DATE_UNIT +for +[me] $|PERIOD",
        "ME",
        unless="NAME, you, LIST|SUMMARY|pull",
    ),
    # A name that only says who wants to know: "Summit is asking why we declined Tony's"
    Rule(f"[@broker|@assignee] is|was|just|keeps? +{RELAY} ... @merchant", ""),
    Rule(
        f"[@assignee] is|was|just|keeps? +{RELAY}",
        "",
        unless="FOCUS_REFERENCE, ASSIGNEE @assignee, asking COMPARATOR|NUMBER",
    ),
    Rule("tell +[@broker] ... @merchant", ""),
    Rule(f"[BROKER&!PLURAL] is|was|just|keeps? +{RELAY}", ""),
    Rule("START [@assignee here] ^", ""),
)
