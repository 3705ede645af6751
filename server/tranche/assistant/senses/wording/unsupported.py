"""Marks words as unknown where their usual meaning would give a wrong answer."""

from tranche.assistant.language.rules import Rule

UNRECORDED_NOUNS = (
    "team|teams|boss|manager|managers|meeting|meetings|report|reports|office|offices|event|events"
    "|category|categories|question|questions|kinds|minutes|department|departments|records|items"
)

RULES = (
    Rule("COMPARE [RELATIVE] ... COMPARE", "UNKNOWN"),
    Rule("asking the [assistant|ai]", "UNKNOWN"),
    # Conditions that no query can state
    Rule("SUBJECT .. [both] in? PERIOD AND PERIOD", "UNKNOWN", unless="AGGREGATION"),
    Rule(
        "[both] .. VALUE|DECLINES .. AND .. VALUE|DECLINES&!PLURAL",
        "UNKNOWN",
        unless="AGGREGATION|FIGURE|OFFERS",
    ),
    Rule("[same] +BROKER|ASSIGNEE|REASON|FIGURE", "UNKNOWN"),
    Rule("[gap] between .. FIGURE", "UNKNOWN"),
    Rule("FIGURE AND FIGURE [both] COMPARATOR", "UNKNOWN"),
    Rule("whose [first PAYMENTS]", "UNKNOWN"),
    Rule("[fully|entirely|completely] SYNDICATIONS", "UNKNOWN"),
    Rule("[stretch] PERIOD", "UNKNOWN"),
    Rule("[grew|grow|increased|decreased] QUANTITY", "UNKNOWN"),
    Rule("WHO [first PAYMENTS]", "UNKNOWN"),
    Rule("[same_deal]", "UNKNOWN", when="NAME ... NAME"),
    Rule("HOW_MUCH of .. due .. [came_in|come_in]", "UNKNOWN"),
    Rule("[ALL AMOUNT] .. AMOUNT_REQUESTED", "UNKNOWN"),
    Rule("PAYMENTS .. [left|remaining] PERIOD", "UNKNOWN", when="@merchant"),
    Rule("in their|the +[name]", "UNKNOWN", unless="NAME in their|the name"),
    Rule("out of [COUNT] END", "UNKNOWN"),
    Rule("BALANCE [is_ours]", "UNKNOWN"),
    Rule("FLAG [or not] $|COUNT", "UNKNOWN", unless="NAME&@merchant"),
    Rule("COLLECTIONS +[late]", "UNKNOWN", when="PAYMENTS"),
    Rule("COLLECTIONS [high] END", "UNKNOWN"),
    Rule("[stayed|stay|kept|left out]", "UNKNOWN", when="@syndicator"),
    Rule("got there [first]", "UNKNOWN"),
    Rule("START WHO our [QUALITY] END", "UNKNOWN", unless="FOLLOW_UP"),
    # Recurring days
    Rule("on +a +[weekend]", "UNKNOWN"),
    Rule("[on_the_day]", "UNKNOWN"),
    Rule("on +a +[ONE_DAY]", "UNKNOWN"),
    Rule("on +[ONE_DAY&PLURAL] $", "UNKNOWN"),
    # Things that are not recorded
    Rule("[opened]", "UNKNOWN", unless="THREADS|FOLLOW_UP"),
    Rule("[tagged]", "UNKNOWN"),
    Rule("SUBJECT +[behind] +NAME|the", "UNKNOWN"),
    Rule("COUNT|AVERAGE [employees]", "UNKNOWN"),
    Rule("[asking] +you", "UNKNOWN"),
    Rule(f"what|which|COUNT|RANK|any +[{UNRECORDED_NOUNS}] +!SUBJECT|FIELD", "UNKNOWN"),
    Rule("[limit|limits&ONLY] $", "UNKNOWN"),
    Rule("[underwriting +team|staff|department]", "UNKNOWN"),
    Rule("[exclusive]", "UNKNOWN"),
    Rule("@assignee [make|makes|earn|earns] a|PER DATE_UNIT", "UNKNOWN"),
    Rule("SIZE [file] .. DOCUMENTS&PARTICIPLE", "UNKNOWN"),
    Rule("BROKER|@broker [opened|read] our THREADS", "UNKNOWN"),
    Rule("did @funder [FUNDINGS]", "UNKNOWN", when="PERIOD"),
    Rule("BY DEALS [bank]", "UNKNOWN"),
    Rule("we .. [wire|wired|pay|paid] @syndicator", "UNKNOWN", when="WHEN"),
    Rule("OFFERS [run out]", "UNKNOWN"),
    Rule("can we [run] @merchant PAYMENTS", "UNKNOWN"),
    Rule("what [account] .. PAYMENTS .. from", "UNKNOWN"),
    Rule("we [do] with return_code=", "UNKNOWN"),
    Rule("[cash] +DEPOSITS", "UNKNOWN"),
    Rule("OFFERS did DEALS [open]", "UNKNOWN"),
    Rule("[SENT] to FUNDER", "UNKNOWN", when="SUBMISSIONS|DEALS"),
    Rule("[~holdback] .. OFFERS", "UNKNOWN"),
    Rule("FUNDER on this [app|platform]", "UNKNOWN"),
    Rule("[on_deck] POSITIONS", "UNKNOWN"),
    Rule("with [day] +@merchant", "UNKNOWN"),
    Rule("[happy] .. BROKER|DEALS|NAME", "UNKNOWN", when="how happy"),
    Rule("FUNDER .. @broker [SENT] .. to $", "UNKNOWN"),
    # Adverbs that change their verb
    Rule("[off|away]", "UNKNOWN", unless="AFTER_WHAT_IF"),
)
