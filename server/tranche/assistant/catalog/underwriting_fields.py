"""Fields of bank statements, by row and summarized for each deal, and the risk flags."""

from collections.abc import Callable
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Subquery, false, func, or_, select
from sqlalchemy.orm import aliased

from tranche.assistant.catalog.deal_fields import deal_field
from tranche.assistant.catalog.definitions import Entity, Field, FieldType, Scope
from tranche.assistant.catalog.subqueries import has_row, select_for_deal
from tranche.assistant.query import Aggregation
from tranche.underwriting.averages import AVERAGE_MONTH_COUNT
from tranche.underwriting.models import BankAnalysis
from tranche.underwriting.models import UnderwritingSummary as Summary
from tranche.underwriting.risk_flags import MAX_FALLING_MONTH_COUNT, RECENT_MONTH_COUNT
from tranche.workspaces.models import Workspace

AVERAGE_NOTE = "Averages use a deal’s latest {average_month_count} complete statements, at most."
RECENT_NOTE = (
    "NSFs and negative days cover a deal’s latest {recent_month_count} complete statements."
)

REVENUE = "deposits|revenue|sales|rev|income"
FALLING = "falling|declining|dropping|decreasing|shrinking|sliding|slipping|sinking|losing"
FELL = f"{FALLING}|fall|fell|fallen|drop|dropped|declined|down"
OVER = "over|above|past|exceed|exceeding|beyond|breach|breaching|break|breaking|fail|failing"
LIMIT = "limit|threshold|cap|max|maximum|guideline|policy|tolerance"

Builder = Callable[[Scope], SQLColumnExpression[Any]]

Statement = aliased(BankAnalysis, name="statement")


def select_latest_statements(month_count: int, column: SQLColumnExpression[Any]) -> Subquery:
    statement = select_for_deal(Statement, column).where(~Statement.is_partial)
    return statement.order_by(Statement.month.desc()).limit(month_count).subquery()


def select_total(column: SQLColumnExpression[Any], month_count: int) -> ColumnElement[Any]:
    return select(func.sum(select_latest_statements(month_count, column).c[0])).scalar_subquery()


def build_average(stored: SQLColumnExpression[Any], column: SQLColumnExpression[Any]) -> Builder:
    def select_average(scope: Scope) -> SQLColumnExpression[Any]:
        if scope.statement_month_count in (None, AVERAGE_MONTH_COUNT):
            return stored
        rows = select_latest_statements(scope.statement_month_count, column)
        return select(func.round(func.avg(rows.c[0]), 2)).scalar_subquery()

    return select_average


def build_total(stored: SQLColumnExpression[Any], column: SQLColumnExpression[Any]) -> Builder:
    def select_recent_total(scope: Scope) -> SQLColumnExpression[Any]:
        if scope.statement_month_count in (None, RECENT_MONTH_COUNT):
            return stored
        return select_total(column, scope.statement_month_count)

    return select_recent_total


HAS_FALLING_DEPOSITS = func.coalesce(Summary.falling_month_count, 0) > MAX_FALLING_MONTH_COUNT


def build_excess(value: SQLColumnExpression[Any], limit: SQLColumnExpression[Any]) -> Builder:
    def compare_with_limit(scope: Scope) -> ColumnElement[bool]:
        workspace_limit = select(limit).where(Workspace.id == scope.workspace_id).scalar_subquery()
        return func.coalesce(value > workspace_limit, false())

    return compare_with_limit


def build_limit_flag(figure: str, noun: str, words: str, synonyms: str = "") -> Field:
    """Declare the flag for `figure` being over its limit. `words` are the synonyms of `figure`."""
    return deal_field(
        f"has_excess_{figure}",
        type=FieldType.FLAG,
        label=f"over your limit for {noun}",
        negated_label=f"within your limit for {noun}",
        expression=EXCESSES[figure],
        companions=(figure,),
        synonyms=f"{OVER} {words} {LIMIT}, {OVER} {LIMIT} for|on|of {words},"
        f" {words} {OVER} {LIMIT}, {words} flag, flagged for {words},"
        f" too many|much|high {words}, excessive {words}, {synonyms}",
    )


EXCESSES = {
    "nsf_count": build_excess(Summary.recent_nsf_count, Workspace.max_nsf_count),
    "negative_days": build_excess(Summary.recent_negative_days, Workspace.max_negative_days),
    "position_count": build_excess(Summary.position_count, Workspace.max_position_count),
    "payment_load": build_excess(Summary.payment_load_pct, Workspace.max_payment_load_pct),
}


def build_has_risk_flag(scope: Scope) -> ColumnElement[bool]:
    return or_(*(build(scope) for build in EXCESSES.values()), HAS_FALLING_DEPOSITS)


statement_field = partial(Field, entity=Entity.STATEMENT)

UNDERWRITING_FIELDS = (
    deal_field(
        "deposits",
        type=FieldType.MONEY,
        label="Avg monthly deposits",
        expression=build_average(Summary.avg_monthly_deposits, Statement.deposits),
        note=AVERAGE_NOTE,
        synonyms="monthly|gross? deposits|revenue|rev|gross, deposit|depositing volume|amount?,"
        " monthly sales, bring|bringing in a|per month, revenues, turnover, top line, topline,"
        " income, monthly income, gross sales|receipts, bank deposits,"
        " sales volume|figures|numbers, grossing, earn, earned, earning, sell, sells, sales,"
        " gross monthly, come|comes|goes|go into their? bank? account",
    ),
    deal_field(
        "daily_balance",
        type=FieldType.MONEY,
        label="Avg daily balance",
        expression=build_average(Summary.avg_daily_balance, Statement.avg_daily_balance),
        note=AVERAGE_NOTE,
        synonyms="adb, daily|bank|ledger balance, daily bank|ledger balance,"
        " keep|keeps|keeping|have|has|hold|holds|sitting|money|cash in their? bank account?,"
        " keep|keeps|keeping|hold|holds|money|cash in their? account, cash on hand,"
        " cash balance|cushion, liquidity, balance in bank, bank account balance,"
        " have|has in its|their account",
    ),
    deal_field(
        "nsf_count",
        type=FieldType.COUNT,
        label="NSFs",
        expression=build_total(Summary.recent_nsf_count, Statement.nsf_count),
        aggregation=Aggregation.SUM,
        note=RECENT_NOTE,
        is_adverse=True,
        companions=("nsf_count_on_file",),
        synonyms="nsf count?, bounced checks, non sufficient funds?, nonsufficient funds?,"
        " bad|returned|bounce|bouncing checks, nsf item|incident|occurrence|event",
    ),
    deal_field(
        "negative_days",
        type=FieldType.COUNT,
        label="Negative days",
        expression=build_total(Summary.recent_negative_days, Statement.negative_days),
        aggregation=Aggregation.SUM,
        note=RECENT_NOTE,
        is_adverse=True,
        companions=("negative_days_on_file",),
        synonyms="negative|overdrawn|overdraft balance? day, day negative|overdrawn, negative,"
        " day in negative|red, overdraw|overdrew|overdrawn|overdraft|overdrafted their? account?,"
        " od day?, day below|under zero|0, went|go|goes|going|gone negative, negative balance,"
        " day with|of|in negative balance, day in overdraft, account below|under 0|zero,"
        " account go|went|dip|dipped|drop|dropped|fall|fell below|under 0|zero,"
        " account negative|overdrawn, run|ran|runs out of money|cash",
    ),
    deal_field(
        "nsf_count_on_file",
        type=FieldType.COUNT,
        label=f"NSFs in up to {AVERAGE_MONTH_COUNT} months",
        expression=select_total(Statement.nsf_count, AVERAGE_MONTH_COUNT),
    ),
    deal_field(
        "negative_days_on_file",
        type=FieldType.COUNT,
        label=f"Negative days in up to {AVERAGE_MONTH_COUNT} months",
        expression=select_total(Statement.negative_days, AVERAGE_MONTH_COUNT),
    ),
    deal_field(
        "has_statements",
        type=FieldType.FLAG,
        label="with a bank analysis",
        negated_label="with no bank analysis",
        expression=has_row(BankAnalysis),
        synonyms="analyzed, analysed",
    ),
    deal_field(
        "statement_count",
        type=FieldType.COUNT,
        label="Complete statements",
        expression=select_for_deal(Statement, func.count())
        .where(~Statement.is_partial)
        .scalar_subquery(),
    ),
    deal_field(
        "has_falling_deposits",
        type=FieldType.FLAG,
        label="whose deposits fell three months in a row",
        negated_label="whose deposits did not fall three months in a row",
        expression=HAS_FALLING_DEPOSITS,
        companions=("deposits",),
        synonyms=f"{FALLING} monthly? {REVENUE}, {REVENUE} that? are|is|keeps? {FALLING},"
        f" {REVENUE} have|has? been? {FALLING}, {REVENUE} have|has? fallen|dropped|decreased|fell,"
        f" {REVENUE} are|is|have|has? been? going|trending|gone|heading? down|downward,"
        f" downward|declining|negative {REVENUE} trend, downward trend in {REVENUE}"
        f", drop|decline|decrease|dip in {REVENUE},"
        f" {REVENUE} have|has? {FELL} for? 3 months in a row,"
        f" {REVENUE} have|has? {FELL} for? 3 months running|straight,"
        " downtrend, tanking, making|bringing less and less money?",
    ),
    deal_field(
        "has_risk_flag",
        type=FieldType.FLAG,
        label="with a risk flag",
        negated_label="with no risk flag",
        expression=build_has_risk_flag,
        companions=("nsf_count", "position_count"),
        note="Risk flags use your workspace’s limits.",
        synonyms="risk|red? flag, break|breaks|trip|trips any? of? risk? limit|flag, flagged, risky"
        ", high risk, warning sign?, concern,"
        " risk factor|indicator|alert, risk, sketchy, shaky, dicey, iffy,"
        " policy exception|breach|violation, outside policy|guidelines|limits,"
        " out of policy|guidelines|box,"
        " over|exceed|exceeding|breach|breaching any? risk? limit|threshold",
    ),
    build_limit_flag("nsf_count", "NSFs", "nsf"),
    build_limit_flag("negative_days", "negative days", "negative day?"),
    build_limit_flag("position_count", "positions", "position", "overstacked, over stacked"),
    build_limit_flag(
        "payment_load",
        "payment load",
        "payment? load|leverage",
        "overleveraged, over leveraged|levered|extended, overextended",
    ),
    statement_field(
        "statement_month", type=FieldType.DATE, label="Month", expression=BankAnalysis.month
    ),
    statement_field(
        "is_partial",
        type=FieldType.FLAG,
        label="that are month to date",
        negated_label="that are complete",
        expression=BankAnalysis.is_partial,
    ),
    statement_field(
        "deposits",
        type=FieldType.MONEY,
        label="Deposits",
        expression=BankAnalysis.deposits,
        aggregation=Aggregation.SUM,
    ),
    statement_field(
        "daily_balance",
        type=FieldType.MONEY,
        label="Avg daily balance",
        expression=BankAnalysis.avg_daily_balance,
    ),
    statement_field(
        "nsf_count",
        type=FieldType.COUNT,
        label="NSFs",
        expression=BankAnalysis.nsf_count,
        aggregation=Aggregation.SUM,
        is_adverse=True,
    ),
    statement_field(
        "negative_days",
        type=FieldType.COUNT,
        label="Negative days",
        expression=BankAnalysis.negative_days,
        aggregation=Aggregation.SUM,
        is_adverse=True,
    ),
)
