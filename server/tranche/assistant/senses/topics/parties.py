"""Settles whom "who" asks for, and what a word such as "broker" says beside a name."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm, RefusalTerm

PARTY = "BROKER|ASSIGNEE|SYNDICATOR|FUNDER"
ACTION = "APPROVALS|DECLINES|DECISIONS|STATUS_CHANGES|COMMENTS|new_status="
DEAL_RATE = "APPROVAL_RATE|DECLINE_RATE|PULL_THROUGH|CONVERSION_RATE|ACCEPTANCE_RATE"
KINDS = ("assignee", "broker", "syndicator", "funder")

RULES = (
    Rule("[partner|partners]", "SYNDICATOR", when="INVESTED|SYNDICATIONS"),
    Rule("START [~where] ... from $", "BROKER", unless="BROKER|@merchant"),
    Rule("[put_in|put_up]", "SUBMISSIONS", when="@broker", unless="@syndicator|SYNDICATOR"),
    Rule("DEALS .. a|any|one +[SYNDICATOR] .. SHARE", "COLUMN $1"),
    Rule("[syndicated] +DEALS|FUNDINGS&!INHERITED", "IS_SYNDICATED"),
    Rule("[AMOUNT COLLECTIONS] BY|PER SYNDICATOR", "COLLECTED"),
    Rule("[NOT WHO ASSIGNEE] $", "IS_UNASSIGNED"),
    Rule("BY|PER [WHO] $", "ASSIGNEE", unless="@merchant"),
    Rule("the whole|entire [shop]", ""),
    Rule("SYNDICATIONS&PLURAL COMPARATOR [PERCENT]", "$1 SHARE", unless="SHARE|PERCENT_PAID"),
    Rule("BY|PER [SYNDICATIONS&!PLURAL] $", "SYNDICATOR"),
    Rule("[own|owns]", "SYNDICATIONS", when="@syndicator"),
    Rule("[due] to @syndicator|SYNDICATOR", "BALANCE"),
    Rule("DEALS|FUNDINGS .. QUANTITY [SYNDICATOR&PLURAL]", "SYNDICATOR_COUNT"),
    Rule("INTEGER POSTFIX? [SYNDICATOR]", "SYNDICATOR_COUNT", unless="RANK"),
    Rule(
        "DEALS|FUNDINGS .. have|has|with|NOT [SYNDICATOR]",
        "IS_SYNDICATED",
        unless="RANK|NAME, their SYNDICATOR",
    ),
    Rule(
        "[COLLECTIONS]",
        RefusalTerm("I have what a syndicator has collected to date, but not by period."),
        when="@syndicator|SYNDICATOR",
        unless="DEALS",
    ),
    # A word that only labels a name: "broker Summit", "from brokers other than Summit"
    *(
        rule
        for kind in ("broker", "syndicator", "funder")
        for rule in (
            Rule(f"[{kind.upper()}&!PLURAL] +@{kind}", ""),
            Rule(f"@{kind} [{kind.upper()}&!PLURAL]", "", unless="which|BY|PER"),
            Rule(
                f"!BY|PER|which|RANK|COUNT [{kind.upper()}] NOT @{kind}",
                "",
                unless=f"RANK|SORT, ALL {kind.upper()}",
            ),
        )
    ),
    Rule("is [@broker] NOW? our RANK BROKER", ""),
    Rule("COUNT of ME? [BROKER&PLURAL] +SUBJECT&PLURAL", ""),
    Rule("[BY] NOT? NAME|ME", "", unless="BY NAME .. BY"),
    Rule("[ME] RANK|VALUE? BROKER", ""),
    Rule("[ME] RANK|VALUE? ASSIGNEE&PLURAL", ""),
    Rule("[ME]", "", when="@merchant", unless=f"{ACTION}|ASSIGNEE|mine"),
    Rule("!did|has|have [@assignee|my] +VALUE|RANK? +DEALS", "ASSIGNEE $1", when=ACTION),
    Rule("@assignee|ME [ASSIGNEE]", "", unless=ACTION),
    Rule("[@assignee|ME +ASSIGNEE] !@assignee|ME", "$2 $1"),
    Rule("[ASSIGNEE] NOT? @assignee|ME", "", unless=f"{ACTION}, RATE, which|BY|PER ASSIGNEE"),
    Rule("[NOT ASSIGNEE ASSIGNEE|WHO?]", "IS_UNASSIGNED", unless="@assignee|ME"),
    Rule("COUNT .. [ASSIGNEE WHO]", "NOT IS_UNASSIGNED"),
    Rule("[STATUS] status=|offer_status=|payment_status=|new_status=", "", unless="BY|PER STATUS"),
    Rule("status=|offer_status=|payment_status=|new_status= [STATUS]", ""),
    Rule(
        "[RETURN_CODE|REASON] NOT? return_code=", "", unless="BY|PER|which|what RETURN_CODE|REASON"
    ),
    Rule("return_code= +[RETURN_CODE]", ""),
    # "Anyone" asks for names in "is anyone behind", and not in "how many did anyone approve".
    Rule("AGGREGATION|HOW_MUCH|PERCENTAGE|SIZE .. [WHO&!who&!whos]", ""),
    Rule(
        "[whose] DEALS|AMOUNT|INHERITED",
        "COLUMN ASSIGNEE COLUMN BROKER",
        when="AFTER_LIST|@merchant",
        unless="RANK",
    ),
    Rule("[WHO]", "", when="AFTER_GROUPS, RANK|ORDINAL", unless="SUBJECT&!INHERITED"),
    # Grouping also counts a broker that has sent nothing.
    Rule("START [COUNT] BROKER END", ""),
    Rule("START COUNT OPEN? [ASSIGNEE] END", "UNKNOWN"),
    Rule("[WHO] .. QUANTITY .. ASSIGNEE", ""),
    Rule("[WHO] at|from @broker", ""),
    Rule(f"[WHO] INHERITED? RANK? NUMBER? RANK? VALUE|NAME? {PARTY}", ""),
    Rule(
        "[WHO] INHERITED? RANK? NUMBER? RANK? DEALS",
        "LIST",
        unless="WHO has|have|got, WHO .. QUANTITY",
    ),
    *(
        Rule("[WHO]", kind.upper(), when=f"@{kind}|ME OR|COMPARE|AND @{kind}|ME", unless="both")
        for kind in KINDS
    ),
    Rule(
        "[WHO]",
        "BROKER",
        when="WHO NOT? NOW? SUBMISSIONS",
        unless="~came|~come|~applied|~arrived|new",
    ),
    Rule("[WHO&who|whos] .. from $", "BROKER", unless="#payment|POSITIONS|IS_DO_NOT_DEBIT"),
    Rule("[WHO] NOT FUNDINGS DEALS", "BROKER"),
    Rule(
        f"[WHO] @merchant? {ACTION}",
        "ASSIGNEE",
        unless="WHO we|weve|~got|was|were|been|ME|is|are, WHO .. ME|@assignee",
    ),
    Rule(f"[WHO] .. QUANTITY {ACTION}", "ASSIGNEE", unless="WHO we|got|gets"),
    Rule("[WHO]", "ASSIGNEE", when="DAYS_TO_DECISION|DAYS_TO_APPROVAL"),
    Rule("[WHO]", "BROKER", when=f"{DEAL_RATE}|THREADS|NEEDS_REPLY|IS_UNREAD"),
    Rule("[WHO] .. QUANTITY SUBMISSIONS", "BROKER"),
    Rule("[WHO]", "SYNDICATOR", when="SYNDICATIONS|INVESTED|SHARE", unless="@syndicator"),
    Rule("[WHO]", "", when="@merchant, POSITIONS"),
    Rule(
        "[WHO]",
        "COLUMN ASSIGNEE COLUMN BROKER",
        when="@merchant",
        unless="FIELD, SUBJECT&!DEALS&!INHERITED",
    ),
    Rule("[WHO] SIZE queue|workload|backlog|plate", "ASSIGNEE"),
    Rule("[WHO] .. QUANTITY DEALS|status=", "ASSIGNEE", when="status=", unless="FIGURE"),
    Rule(
        "[WHO] .. QUANTITY DEALS&PLURAL",
        AmbiguousTerm(("which broker", "which assignee")),
        unless="FUNDINGS",
    ),
    Rule("[WHO] .. QUANTITY EVENT? DEALS|FUNDINGS&PLURAL", "BROKER"),
    Rule("[WHO]", "LIST DEALS"),
    Rule("[WHY]", "UNKNOWN"),
    Rule(f"{PARTY} [SUBMISSIONS NOT DEALS|SUBMISSIONS]", "NOT SUBMISSIONS"),
    Rule(f"{PARTY} [nothing|none] VALUE", "exactly 0 DEALS"),
    Rule(f"{PARTY} [NOT DEALS EVENT&PARTICIPLE]", "exactly 0 $3", unless="@merchant"),
    # "Brokers with no submissions" have a count of zero, and "gone quiet" is about lately.
    Rule(f"{PARTY} [NOT] VALUE? SUBJECT", "exactly 0", unless="@merchant"),
    Rule(f"{PARTY} .. SUBJECT but [NOT SUBJECT&PLURAL]", "UNKNOWN"),
)
