"""The assistant's entry points: from a question or a typed query to an answer."""

from collections.abc import Awaitable, Callable
from dataclasses import replace

import structlog
from sqlalchemy.exc import DBAPIError

from tranche.assistant import reports, tabulation
from tranche.assistant.answers import Answer, Outcome
from tranche.assistant.catalog.definitions import FieldType
from tranche.assistant.catalog.registry import PRIMARY_FIELDS
from tranche.assistant.catalog.subjects import expand_scorecard, rename_subject
from tranche.assistant.catalog.validation import (
    InvalidQueryError,
    list_required_permissions,
    reads_offers,
    validate_query,
)
from tranche.assistant.execution.name_lookup import find_candidate_names
from tranche.assistant.execution.runner import begin_read_only
from tranche.assistant.language.names import find_whole_name
from tranche.assistant.language.refusals import STIPULATIONS, mentions_stipulations
from tranche.assistant.planning.draft import STAFF_FIELDS, Asker, History
from tranche.assistant.planning.errors import (
    AmbiguityError,
    DoubtfulReadingError,
    FundingAccessError,
    PlanningError,
    UnreadableError,
)
from tranche.assistant.planning.follow_ups import find_focus
from tranche.assistant.planning.planner import plan_question
from tranche.assistant.query import Filter, Operator, Query, QueryType
from tranche.assistant.suggestions import list_follow_ups, list_starter_questions
from tranche.assistant.wording import interpretation
from tranche.core.current_user import CurrentUser
from tranche.core.database import RequestContext
from tranche.core.permissions import Permission

logger = structlog.get_logger()

QUERY_CANCELED = "57014"
EXAMPLE_COUNT = 3
CONFIRMATION_REQUEST = "I’m not sure I read that right. Is this what you meant?"
TIMEOUT_MESSAGE = "That took too long to work out. Try a shorter period, or one broker or merchant."


async def answer_question(context: RequestContext, question: str, history: History) -> Answer:
    async def build_answer() -> Answer:
        answer = await execute_query(context, await plan_query(context, question, history))
        if answer.outcome == Outcome.ANSWERED and mentions_stipulations(question):
            return replace(answer, content=f"{STIPULATIONS.message} {answer.content}")
        return answer

    return await run_guarded(context, build_answer)


async def describe_query(context: RequestContext, query: Query) -> Answer:
    """Check a language model's query and resolve its names, for the user to confirm."""

    async def build_answer() -> Answer:
        if refusal := check_query(context.user, query):
            return refusal
        changes = {
            "filters": tuple([await resolve_names(context, item) for item in query.filters]),
            "share_filters": tuple(
                [await resolve_names(context, item) for item in query.share_filters]
            ),
            "focus": None,
        }
        return request_confirmation(context.user, query.model_copy(update=changes))

    return await run_guarded(context, build_answer)


def request_confirmation(user: CurrentUser, query: Query) -> Answer:
    return Answer(
        CONFIRMATION_REQUEST,
        Outcome.CLARIFICATION,
        interpretation.describe_query(expand_scorecard(query), user.permissions),
        query=query,
        used_permissions=list_required_permissions(query),
        needs_confirmation=True,
    )


async def run_query(context: RequestContext, query: Query) -> Answer:
    return await run_guarded(context, lambda: execute_query(context, query))


async def run_guarded(context: RequestContext, build: Callable[[], Awaitable[Answer]]) -> Answer:
    """Run `build` read-only and under the statement timeout, and word each way that it can fail."""
    try:
        async with begin_read_only(context):
            return await build()
    except DoubtfulReadingError as error:
        return check_query(context.user, error.query) or request_confirmation(
            context.user, error.query
        )
    except FundingAccessError:
        return refuse_permission(context.user, Permission.ACCESS_FUNDING)
    except PlanningError as error:
        return explain_error(context.user, error)
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) != QUERY_CANCELED:
            raise
        return Answer(TIMEOUT_MESSAGE, Outcome.REFUSED)


async def plan_query(context: RequestContext, question: str, history: History) -> Query:
    user = context.user
    asker = Asker(user.name, user.permissions, user.get_current_date())
    if choice := history.find_choice(question):
        question, history = choice, History(history.query)
    if history.query and check_query(user, history.query):
        history = History()
    focus = history.query and find_focus(history.query)
    names = await find_candidate_names(context, f"{question} {focus.values[0] if focus else ''}")
    try:
        return plan_question(question, names, asker, history)
    except (ArithmeticError, LookupError, ValueError) as error:
        # Wordings are unbounded, so a pass that fails on one is logged and read as not understood.
        logger.exception("question_planning_failed")
        raise UnreadableError from error


async def resolve_names(context: RequestContext, item: Filter) -> Filter:
    if PRIMARY_FIELDS[item.field].type != FieldType.NAME or item.operator == Operator.CONTAINS:
        return item
    field_name = "assignee" if item.field in STAFF_FIELDS else item.field
    values = []
    for text in item.values:
        candidates = await find_candidate_names(context, text)
        names = find_whole_name([name for name in candidates if name.field == field_name], text)
        if not names:
            raise UnreadableError(text)
        if len(names) > 1:
            choices = ", ".join(name.name for name in names[:5])
            raise AmbiguityError(f"Which “{text}” do you mean: {choices}? Ask again with the name.")
        values.append(names[0].name)
    return item.model_copy(update={"values": tuple(values)})


def check_query(user: CurrentUser, query: Query) -> Answer | None:
    """Return the refusal of a query that is invalid, or that `user` may not run."""
    try:
        missing_permissions = list_required_permissions(query) - user.permissions
        if missing_permissions:
            return refuse_permission(user, min(missing_permissions))
        validate_query(query)
    except InvalidQueryError:
        return explain_error(user, UnreadableError())
    return None


async def execute_query(context: RequestContext, query: Query) -> Answer:
    permissions = context.user.permissions
    if refusal := check_query(context.user, query):
        return refusal
    if query.type in (QueryType.DEAL_SUMMARY, QueryType.OFFER_WHAT_IF):
        answer = await reports.run_deal_report(context, query)
        if answer.outcome != Outcome.ANSWERED:
            return answer
        answer = replace(answer, query=query, suggestions=list_follow_ups(query))
    else:
        query = expand_scorecard(query)
        if Permission.ACCESS_FUNDING not in permissions:
            query = rename_subject(query, "fundings", "funded_deals")
        run = tabulation.run_list if query.type == QueryType.LIST else tabulation.run_aggregate
        answer = await run(context, query)
        if (query.type, query.subject) == (QueryType.LIST, "maturities"):
            answer = await reports.add_projected_payoff(context, answer)
    draft_permissions = (
        permissions & {Permission.UNDERWRITE} if reads_offers(query) else frozenset()
    )
    return replace(
        answer,
        interpretation=interpretation.describe_query(query, permissions),
        used_permissions=answer.used_permissions
        | draft_permissions
        | list_required_permissions(query),
    )


def list_examples(user: CurrentUser) -> tuple[str, ...]:
    return tuple(list_starter_questions(user.permissions)[:EXAMPLE_COUNT])


def refuse_permission(user: CurrentUser, permission: Permission) -> Answer:
    if permission == Permission.UNDERWRITE:
        message = (
            "Your role doesn’t include draft offers. I can tell you about offers that were sent."
        )
    elif user.funding_enabled:
        message = "That needs funding data, which your role doesn’t include."
    else:
        message = "That needs funding data, and funding is turned off for your company."
    return Answer(message, Outcome.NOT_PERMITTED, suggestions=list_examples(user))


def explain_error(user: CurrentUser, error: PlanningError) -> Answer:
    is_ambiguous = isinstance(error, AmbiguityError)
    return Answer(
        error.message.replace("*", ""),
        Outcome.CLARIFICATION if is_ambiguous else Outcome.REFUSED,
        suggestions=error.suggestions
        if is_ambiguous and error.suggestions
        else (*error.suggestions, *list_examples(user))[:EXAMPLE_COUNT],
        is_unreadable=isinstance(error, UnreadableError),
        # The choices can name syndicators.
        used_permissions=user.permissions & {Permission.ACCESS_FUNDING}
        if is_ambiguous
        else frozenset(),
    )
