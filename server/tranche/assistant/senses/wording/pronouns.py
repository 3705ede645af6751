"""Removes a pronoun that refers to a word of its own question."""

from tranche.assistant.language.rules import Rule

REFERENCE = "SET_REFERENCE|FOCUS_REFERENCE"
PRONOUN = "they|their|theyre|theyve|them|em|it|its|he|she|his|her|him"
NOUN = "SUBJECT|WHO|DIMENSION|VALUE|EVERYONE|FLAG|ARREARS"

RULES = (
    Rule(
        "[that_merchants|that_deals|that_files|that_the_merchant|that_the_deal]",
        "DEALS",
        unless="FOLLOW_UP",
    ),
    Rule("[that_brokers|that_isos|that_shops|that_the_broker]", "BROKER"),
    Rule("SUBJECT|DIMENSION +[who]", ""),
    Rule("[it] take|takes|took|taking|typically|usually", ""),
    Rule("BROKER|ASSIGNEE&PLURAL ... [their]", ""),
    Rule(
        "DEALS|EVENT|#payment&PLURAL ... [their|them|they]",
        "",
        unless="of them, they have|got, do|did|does|are|were +they"
        ", what|which|COUNT SUBJECT .. for|from|with them",
    ),
    Rule("WHO SUBJECT|NAME|VALUE&!SENT .. [their|them]", "", unless="of them"),
    Rule("START NAME ^ WHO|which|what|COUNT|HOW_MUCH .. [them|they]", "", unless="of them"),
    Rule("START NAME HOW [they] SUMMARY", ""),
    Rule("BY [WHO FOCUS_REFERENCE] ASSIGNEE END", ""),
    Rule("@assignee|@broker ... [their|his|her]", "", unless="COMPARE"),
    Rule("SUBJECT .. NOT|COMPARE .. [ones|those]", "", unless="START ONLY|NOT|AND|CONTINUATION"),
    Rule(
        "do|does|did +[they|he|she]",
        "FOCUS_REFERENCE",
        unless="DEALS|WHO|DIMENSION|NAME|EVENT|EVERYONE|BALANCE, SUBJECT ... AND",
    ),
    Rule(f"NAME ... [{REFERENCE}]", "", unless="FOLLOW_UP"),
    Rule("@merchant ... [FOCUS_REFERENCE]", "", unless="COMPARE"),
    Rule("[FOCUS_REFERENCE] ... @merchant", "", unless="COMPARE"),
    Rule("[its] ... NAME", ""),
    Rule(f"{NOUN} ... [{PRONOUN}]", "", unless="FOLLOW_UP"),
    Rule("SUBJECT|VALUE ... [SET_REFERENCE]", "", unless="FOLLOW_UP"),
    Rule(
        f"{NOUN} ... AND|with|because|^ .. [{PRONOUN}]",
        "",
        unless=f"{REFERENCE} ... {NOUN} ... AND",
    ),
    Rule("[ones|one|those&SET_REFERENCE]", "DEALS", unless="FOLLOW_UP, SUBJECT, those $, of those"),
    Rule("[ones|one|in_there|is_that&SET_REFERENCE|FOCUS_REFERENCE]", "", unless="FOLLOW_UP"),
    Rule(
        "[it]",
        "",
        unless="FOLLOW_UP, WHY|WHO|WHEN|on|for|with it"
        ", START did|is|was|has it SUBJECT|FLAG|SUMMARY END",
    ),
    Rule(f"[{REFERENCE}]", "", when="MONEY, FACTOR", unless="FOLLOW_UP"),
)
